import { create } from 'zustand';
import type { FillUpFormValues } from '@/domain/fillUps/fillUpForm';

interface ReviewedScan {
  /** The route key of the editor that it is for, since several can be open at once. */
  editorKey?: string;
  values: Partial<FillUpFormValues>;
}

/** Carries "Use values" from Scan Review to the Fill-up Editor that is open under it. */
export const useReviewedScan = create<ReviewedScan>(() => ({ values: {} }));
