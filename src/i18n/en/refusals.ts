import type { RefusalReason } from '@/domain/log/refusal';

export const refusals: Record<RefusalReason, string> = {
  viewer: 'This vehicle is shared with you to view. Only its owner can let you edit.',
  removed: 'This vehicle is no longer shared with you. This is your last copy of it.',
  archived: 'This vehicle is archived. Unarchive it to change its log.',
  overLimit: 'The free plan keeps one vehicle editable. This one is read-only, and nothing in it is lost.',
  vehicleGone: 'That vehicle is no longer in your log.',
  notOwner: 'Only the vehicle’s owner can do that.',
  freeLimit: 'The free plan has one active vehicle. Archive it, or get Brimlog Plus for more.',
  csvTooLarge: 'That file is over the limit of 20 MB. Split it, and import the parts.',
  tooManyRows: 'That file is over the limit of 100,000 rows. Split it, and import the parts.',
  tooManyVehicles: 'These files name more than 200 vehicles. Check which column holds the vehicle.',
  questionOpen: 'Answer the question about the file first.',
  nothingToImport: 'There is nothing new to import.',
  backupTooLarge: 'That file is over the limit of 100 MB for a backup. Nothing has changed.',
  backupTruncated: 'That backup is cut short, perhaps by an unfinished download. Nothing has changed.',
  backupForeign: 'That file is not a Brimlog backup. Nothing has changed.',
  backupNewer: 'That backup was made by a newer Brimlog. Update the app to restore it. Nothing has changed.',
  backupDamaged: 'That backup is damaged. Nothing has changed.',
  storeUnavailable: 'The store cannot be reached. Check your connection and that you are signed in to the store.',
  purchaseFailed: 'The purchase did not go through. Check your payment method in the store, then try again.',
};
