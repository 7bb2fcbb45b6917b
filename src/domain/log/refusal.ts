import type { Lock } from '@/domain/tier/access';

export type RefusalReason =
  | Lock
  | 'vehicleGone'
  | 'notOwner'
  | 'freeLimit'
  | 'storeUnavailable'
  | 'purchaseFailed'
  | 'csvTooLarge'
  | 'tooManyRows'
  | 'tooManyVehicles'
  | 'questionOpen'
  | 'nothingToImport'
  | 'backupTooLarge'
  | 'backupTruncated'
  | 'backupForeign'
  | 'backupNewer'
  | 'backupDamaged';

/** Something that was not done, for a reason that the dictionary explains to the driver. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
