import type { FillUpFormValues } from '@/domain/fillUps/fillUpForm';
import { dayOf, MIDDAY, today } from '@/domain/time/calendar';
import type { VolumeUnit } from '@contract/rows';
import type { ScanFields } from './readReceipt';

export function scanFormValues(fields: ScanFields, usualUnit: VolumeUnit) {
  return {
    /** A clock time if a time was read, and otherwise a day. */
    date: fields.date && fields.time ? `${fields.date.value}T${fields.time.value}` : (fields.date?.value ?? ''),
    quantity: fields.quantity?.value ?? '',
    unit: fields.unit?.value ?? usualUnit,
    pricePerUnit: fields.pricePerUnit?.value ?? '',
    totalCost: fields.totalCost?.value ?? '',
    grade: fields.grade?.value ?? null,
    station: fields.station?.value ?? '',
  };
}

export type ScanFormValues = ReturnType<typeof scanFormValues>;

/** What a reviewed scan changes in the Fill-up Editor. A field that was left empty changes nothing there. */
export function scannedIntoEditor(scan: ScanFormValues): Partial<FillUpFormValues> {
  const { date, quantity, pricePerUnit, totalCost, grade, station } = scan;
  const values: Partial<FillUpFormValues> = { source: 'scan' };
  // The three go together: one left over from earlier typing would not fit the other two.
  if (quantity || pricePerUnit || totalCost)
    Object.assign(values, { quantity, pricePerUnit, totalCost, quantityUnit: scan.unit });
  if (date && date !== today()) values.clockTime = date === dayOf(date) ? `${date}T${MIDDAY}` : date;
  if (grade) values.grade = grade;
  if (station) values.stationName = station;
  return values;
}
