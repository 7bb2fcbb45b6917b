import type { RefusalReason } from '@/domain/log/refusal';

export const refusals: Record<RefusalReason, string> = {
  viewer: 'This vehicle is shared with you to view. Only its owner can let you edit.',
  removed: 'This vehicle is no longer shared with you. This is your last copy of it.',
  archived: 'This vehicle is archived. Unarchive it to change its log.',
  overLimit: 'The free plan keeps one vehicle editable. This one is read-only, and nothing in it is lost.',
  vehicleGone: 'That vehicle is no longer in your log.',
  notOwner: 'Only the vehicle’s owner can do that.',
  freeLimit: 'The free plan has one active vehicle. Archive it, or get Brimlog Plus for more.',
  storeUnavailable: 'The store cannot be reached. Check your connection and that you are signed in to the store.',
  purchaseFailed: 'The purchase did not go through. Check your payment method in the store, then try again.',
};
