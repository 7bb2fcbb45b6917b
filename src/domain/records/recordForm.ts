import { z } from 'zod';
import {
  dateField,
  measureText,
  moneyField,
  moneyText,
  notesField,
  odometerField,
  optionalDayField,
  problem,
  shortTextField,
} from '@/domain/forms/fields';
import type { Vehicle } from '@/domain/log/entities';
import { type RecordData, recordSchema, type RecordType } from '@contract/rows';

export function expires(type: RecordType): boolean {
  return type === 'registration' || type === 'insurance';
}

export function blankRecord(at: string, currency: string): RecordData {
  return {
    type: 'service',
    at,
    odometerKm: null,
    currency,
    cost: 0,
    vendor: null,
    notes: null,
    category: null,
    parts: null,
    expiresOn: null,
    nextDueOdometerKm: null,
    nextDueDate: null,
  };
}

export function recordFormValues(record: RecordData, { distanceUnit, currency }: Vehicle) {
  return {
    type: record.type,
    at: record.at,
    odometer: measureText(record.odometerKm, distanceUnit),
    cost: moneyText(record.cost || null, currency),
    vendor: record.vendor ?? '',
    notes: record.notes ?? '',
    category: record.category ?? '',
    parts: record.parts ?? '',
    expiresOn: record.expiresOn ?? '',
    nextDueOdometer: measureText(record.nextDueOdometerKm, distanceUnit),
    nextDueDate: record.nextDueDate ?? '',
  };
}

export type RecordFormValues = ReturnType<typeof recordFormValues>;

/** Reads the form into the record to save. An empty cost is no cost. */
export function recordFormSchema({ distanceUnit, currency }: Vehicle, original: RecordData) {
  return z
    .object({
      type: recordSchema.shape.type,
      at: dateField,
      odometer: odometerField(distanceUnit, original.odometerKm),
      cost: moneyField(currency).transform((cost) => cost ?? 0),
      vendor: shortTextField,
      notes: notesField,
      category: shortTextField,
      parts: notesField,
      expiresOn: optionalDayField,
      nextDueOdometer: odometerField(distanceUnit, original.nextDueOdometerKm),
      nextDueDate: optionalDayField,
    })
    .refine(({ odometer, nextDueOdometer }) => (nextDueOdometer ?? Infinity) > (odometer ?? 0), {
      path: ['nextDueOdometer'],
      ...problem('dueBelowOdometer'),
    })
    .transform(({ odometer, nextDueOdometer, ...fields }): RecordData => {
      const expiresOn = expires(fields.type) ? fields.expiresOn : null;
      return { ...fields, currency, expiresOn, odometerKm: odometer, nextDueOdometerKm: nextDueOdometer };
    });
}
