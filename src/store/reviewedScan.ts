import { create } from 'zustand';
import type { FillUpFormValues } from '@/domain/fillUps/fillUpForm';

/** Carries "Use values" from Scan Review to the Fill-up Editor that is open under it. */
export const useReviewedScan = create<{ values: Partial<FillUpFormValues> }>(() => ({ values: {} }));
