import { create } from 'zustand';
import { describeFailure } from '@/i18n/failures';

export interface Action {
  label: string;
  onPress: () => unknown;
}

export const useToast = create<{ toast: { message: string; action?: Action } | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Action): void {
  useToast.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

/** For work that has no form to show its failure in. */
export function showFailure(error: unknown): void {
  showToast(describeFailure(error));
}
