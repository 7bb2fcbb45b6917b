import { z } from 'zod';
import {
  dateField,
  type FieldProblem,
  isQuantityInRange,
  measureText,
  notesField,
  odometerField,
  problem,
  shortTextField,
  typedToMetric,
} from '@/domain/forms/fields';
import type { FillUp, Vehicle } from '@/domain/log/entities';
import { completePurchase, type FuelPurchase } from '@/domain/money/purchase';
import { clockTimeOf, localClockTime, localTimestamp } from '@/domain/time/calendar';
import { fromMetric } from '@/domain/units/units';
import { LIMITS } from '@contract/limits';
import { type FillUpData, fillUpSchema, type FuelType, type Grade, type VolumeUnit } from '@contract/rows';
import { type AmountField, amountFields, amountTexts } from './amounts';
import { joinTags, splitTags } from './tags';

const tagsField = z
  .string()
  .transform(splitTags)
  .refine((tags) => tags.length <= LIMITS.tags, problem('tagsTooMany'))
  .refine((tags) => tags.every((tag) => tag.length <= LIMITS.tag), problem('tagTooLong'));

/** A time that was left alone keeps the offset of the place where it was logged. */
export function timestampFor(clockTime: string, original: FillUp | undefined): string {
  return original && clockTimeOf(original.at) === clockTime ? original.at : localTimestamp(clockTime);
}

/** Reads the form into the fill-up to save. */
export function fillUpFormSchema(vehicle: Vehicle, original: FillUp | undefined) {
  return fillUpSchema
    .pick({
      quantityUnit: true,
      grade: true,
      lat: true,
      lng: true,
      filledTank: true,
      missedPrevious: true,
      source: true,
    })
    .extend({
      ...amountFields(vehicle.currency).shape,
      clockTime: dateField,
      odometer: odometerField(vehicle.distanceUnit, original?.odometerKm ?? null),
      stationName: shortTextField,
      tags: tagsField,
      notes: notesField,
    })
    .transform(({ clockTime, odometer, quantity, ...fields }, context): FillUpData => {
      function refuse(field: AmountField, message: FieldProblem): never {
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      }

      const purchase = completePurchase({ ...fields, quantity }, vehicle.currency);
      if (!purchase) return quantity ? refuse('totalCost', 'totalMissing') : refuse('quantity', 'quantityMissing');
      if (!isQuantityInRange(purchase.quantity)) return refuse('quantity', 'quantityOutOfRange');

      return {
        ...fields,
        at: timestampFor(clockTime, original),
        odometerKm: odometer,
        liters: typedToMetric(purchase.quantity, fields.quantityUnit, original?.liters ?? null),
        currency: vehicle.currency,
        totalCost: purchase.totalCost,
        pricePerUnit: purchase.pricePerUnit,
      };
    });
}

export type FillUpFormValues = z.input<ReturnType<typeof fillUpFormSchema>>;

export function usualGrade(fuelType: FuelType): Grade {
  if (fuelType === 'diesel') return 'diesel';
  return fuelType === 'gasoline' || fuelType === 'hybrid' ? 'regular' : 'other';
}

export function blankFillUpValues(grade: Grade, quantityUnit: VolumeUnit): FillUpFormValues {
  return {
    clockTime: localClockTime(),
    odometer: '',
    quantity: '',
    quantityUnit,
    totalCost: '',
    pricePerUnit: '',
    grade,
    stationName: '',
    lat: null,
    lng: null,
    tags: '',
    notes: '',
    filledTank: true,
    missedPrevious: false,
    source: 'manual',
  };
}

/** A fill-up's figures as the pump showed them. */
export function purchaseOf({ liters, quantityUnit, totalCost, pricePerUnit }: FillUpData): FuelPurchase {
  return { quantity: fromMetric(liters, quantityUnit), totalCost, pricePerUnit };
}

export function fillUpFormValues(fillUp: FillUpData, vehicle: Vehicle): FillUpFormValues {
  return {
    ...amountTexts(purchaseOf(fillUp), vehicle.currency),
    clockTime: clockTimeOf(fillUp.at),
    odometer: measureText(fillUp.odometerKm, vehicle.distanceUnit),
    quantityUnit: fillUp.quantityUnit,
    grade: fillUp.grade,
    stationName: fillUp.stationName ?? '',
    lat: fillUp.lat,
    lng: fillUp.lng,
    tags: joinTags(fillUp.tags),
    notes: fillUp.notes ?? '',
    filledTank: fillUp.filledTank,
    missedPrevious: fillUp.missedPrevious,
    source: fillUp.source,
  };
}
