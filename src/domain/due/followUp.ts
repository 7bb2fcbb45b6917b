import type { VehicleRecord } from '@/domain/log/entities';
import { addToDay, daysBetween, monthsBetween } from '@/domain/time/calendar';
import type { RecordData } from '@contract/rows';
import { seriesOf } from './dueItems';

const USUAL_TERMS_IN_MONTHS = [6, 12, 24, 36];
const MONTHS_PAID_EARLY = 2;
const YEAR = 12;

function wholeMonthsBetween(from: string, to: string): number | null {
  const months = Math.round(monthsBetween(from, to));
  return months > 0 && addToDay(from, months, 'month') === to ? months : null;
}

function sameIntervalAfter(start: string, from: string, to: string): string {
  const months = wholeMonthsBetween(from, to);
  return months ? addToDay(start, months, 'month') : addToDay(start, daysBetween(from, to), 'day');
}

/** Cover is often paid for weeks early, so the record's own date tells the term only roughly. */
function termInMonths(paidOn: string, expiresOn: string, previousExpiry: string | null | undefined): number {
  const exact =
    (previousExpiry && wholeMonthsBetween(previousExpiry, expiresOn)) || wholeMonthsBetween(paidOn, expiresOn);
  const months = Math.round(monthsBetween(paidOn, expiresOn));
  return exact ?? USUAL_TERMS_IN_MONTHS.find((term) => months >= term && months <= term + MONTHS_PAID_EARLY) ?? YEAR;
}

type Done = Pick<RecordData, 'at' | 'odometerKm'>;
type NextDue = Pick<RecordData, 'expiresOn' | 'nextDueDate' | 'nextDueOdometerKm'>;

/** Carries a record's interval on. A service counts from when it was done, and a renewal from the old expiry. */
export function nextDueAfter(record: VehicleRecord, done: Done, records: VehicleRecord[]): NextDue {
  const { at, odometerKm, expiresOn, nextDueDate, nextDueOdometerKm } = record;
  const previous = records.findLast((other) => other.at < at && seriesOf(other) === seriesOf(record));
  const intervalKm = nextDueOdometerKm === null || odometerKm === null ? null : nextDueOdometerKm - odometerKm;
  return {
    expiresOn: expiresOn && addToDay(expiresOn, termInMonths(at, expiresOn, previous?.expiresOn), 'month'),
    nextDueDate: nextDueDate && sameIntervalAfter(done.at, at, nextDueDate),
    nextDueOdometerKm: intervalKm === null || done.odometerKm === null ? null : done.odometerKm + intervalKm,
  };
}
