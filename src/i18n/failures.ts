import { t } from '.';

/** A sentence for the driver about why something did not happen. */
export function describeFailure(error: unknown): string {
  const cause = error instanceof Error ? error.message : String(error);
  return /full|quota/i.test(cause) ? t('common.deviceFull') : t('common.failed');
}
