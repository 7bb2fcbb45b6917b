import type { Lock } from '@/domain/tier/access';

export type RefusalReason = Lock | 'vehicleGone' | 'notOwner' | 'freeLimit' | 'storeUnavailable' | 'purchaseFailed';

/** Something that was not done, for a reason that the dictionary explains to the driver. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
