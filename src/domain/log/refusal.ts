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
  | 'backupDamaged'
  | 'noServer'
  | 'serverUnreachable'
  | 'serverFailed'
  | 'partialAnswer'
  | 'signedOut'
  | 'outdatedApp'
  | 'tooManyTries'
  | 'wrongCode'
  | 'cloudBackupTooLarge'
  | 'noCloudBackup'
  | 'notVerified'
  | 'purchaseClaimed'
  | 'notSynced'
  | 'tooManyPeople'
  | 'ownAddress'
  | 'ownerLapsed'
  | 'invitationGone';

/** Something that was not done, for a reason that the dictionary explains to the driver. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

export function isRefusal(error: unknown, ...reasons: RefusalReason[]): boolean {
  return error instanceof Refusal && reasons.includes(error.reason);
}
