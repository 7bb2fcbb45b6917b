import type { Fault } from '@/domain/import/cells';
import { Refusal } from '@/domain/log/refusal';
import { t } from '.';

/** A sentence for the driver about why something did not happen. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return t(`refusals.${error.reason}`);
  const cause = error instanceof Error ? error.message : String(error);
  return /full|quota/i.test(cause) ? t('common.deviceFull') : t('common.failed');
}

export function describeSkip({ cause, value = '' }: Fault): string {
  return t(`transfer.causes.${cause}`, { value: value.slice(0, 40) });
}
