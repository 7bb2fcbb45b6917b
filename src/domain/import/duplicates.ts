import type { Logbook } from '@/domain/log/logbook';
import { clockTimeOf } from '@/domain/time/calendar';
import type { FillUpData, RecordData } from '@contract/rows';
import type { ReadLog } from './readSource';

function fillUpKey({ at, odometerKm, liters }: FillUpData): string {
  return `${clockTimeOf(at)} ${odometerKm === null ? `${Math.round(liters * 100)} cl` : Math.round(odometerKm)}`;
}

function withQuantity(key: string, { liters }: FillUpData): string {
  return `${key} ${liters}`;
}

function recordKey({ at, odometerKm, type, cost, category, notes }: RecordData): string {
  return JSON.stringify([at, odometerKm && Math.round(odometerKm), type, cost, category, notes]);
}

/** Gives a function that says, for each log in turn, whether the vehicle has it already or an earlier row gave it. */
export function duplicateCheck(stored: Logbook | null): (log: ReadLog) => boolean {
  const known = new Set<string>();
  for (const { fillUp } of stored?.history.entries ?? []) {
    const key = fillUpKey(fillUp);
    known.add(fillUp.id).add(key).add(withQuantity(key, fillUp));
  }
  for (const record of stored?.records ?? []) known.add(record.id).add(recordKey(record));

  return (log) => {
    const key = log.kind === 'fillUp' ? fillUpKey(log.data) : recordKey(log.data);
    // Within the files, two rows at one stop with different quantities are two purchases.
    const purchase = log.kind === 'fillUp' ? withQuantity(key, log.data) : `${key} ${log.when}`;
    const identity = log.id ?? purchase;
    // Our own export is exact, so its top-off is not mistaken for the fill-up that it followed.
    const isDuplicate = known.has(log.id && log.kind === 'fillUp' ? purchase : key) || known.has(identity);
    known.add(identity);
    return isDuplicate;
  };
}
