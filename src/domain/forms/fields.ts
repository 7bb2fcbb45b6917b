import { z } from 'zod';
import { moneyDecimals, toMajorUnits, toMinorUnits } from '@/domain/money/money';
import { roundTo } from '@/domain/numbers/arithmetic';
import { parseTypedNumber } from '@/domain/numbers/typedNumber';
import { hasLikelyYear } from '@/domain/time/calendar';
import { fromMetric, toMetric, type Unit, unitDecimals } from '@/domain/units/units';
import { LIMITS } from '@contract/limits';
import type { DistanceUnit } from '@contract/rows';
import { emailSchema } from '@contract/wire';

// Each field reads the text that was typed into the value that is stored. Empty text is null.

/** What can be wrong with a field. The dictionary has a sentence for each. */
export type FieldProblem =
  | 'nameMissing'
  | 'nameTooLong'
  | 'textTooLong'
  | 'notesTooLong'
  | 'tagsTooMany'
  | 'tagTooLong'
  | 'notANumber'
  | 'notAnAmount'
  | 'notAnOdometer'
  | 'notAYear'
  | 'tooLarge'
  | 'quantityMissing'
  | 'quantityOutOfRange'
  | 'totalMissing'
  | 'notAnEmail'
  | 'notACode'
  | 'dateMissing'
  | 'dueBelowOdometer'
  | 'soldBeforeBought';

export function problem(message: FieldProblem) {
  return { message };
}

function textField(maxLength: number, tooLong: FieldProblem) {
  return z
    .string()
    .trim()
    .max(maxLength, problem(tooLong))
    .transform((text) => text || null);
}

export const shortTextField = textField(LIMITS.shortText, 'textTooLong');
export const notesField = textField(LIMITS.notes, 'notesTooLong');

const dateText = z.string().refine((date) => date === '' || hasLikelyYear(date), problem('notAYear'));
export const dateField = dateText.min(1, problem('dateMissing'));
export const optionalDayField = dateText.transform((day) => day || null);

export const emailField = z
  .string()
  .trim()
  .refine((email) => emailSchema.safeParse(email).success, problem('notAnEmail'));

export function numberField(maxDecimals: number, unreadable: FieldProblem = 'notANumber') {
  return z.string().transform((text, context) => {
    const value = parseTypedNumber(text, maxDecimals);
    if (value === null && text.trim() !== '') context.addIssue({ code: 'custom', ...problem(unreadable) });
    return value;
  });
}

export function moneyField(currency: string) {
  return numberField(moneyDecimals(currency), 'notAnAmount')
    .refine((amount) => (amount ?? 0) <= toMajorUnits(LIMITS.money, currency), problem('tooLarge'))
    .transform((amount) => (amount === null ? null : toMinorUnits(amount, currency)));
}

export function moneyText(minorUnits: number | null, currency: string): string {
  return minorUnits === null ? '' : toMajorUnits(minorUnits, currency).toFixed(moneyDecimals(currency));
}

export function measureText(metric: number | null, unit: Unit): string {
  return metric === null ? '' : String(roundTo(fromMetric(metric, unit), unitDecimals(unit)));
}

/** A field shows its stored value rounded. Left as shown, it keeps that value, so saving again never drifts. */
export function typedToMetric(typed: number, unit: Unit, stored: number | null): number {
  return stored !== null && measureText(stored, unit) === String(typed) ? stored : toMetric(typed, unit);
}

export function odometerField(unit: DistanceUnit, storedKm: number | null) {
  return numberField(unitDecimals(unit), 'notAnOdometer')
    .refine((reading) => (reading ?? 0) <= LIMITS.odometer, problem('tooLarge'))
    .transform((reading) => (reading === null ? null : typedToMetric(reading, unit, storedKm)));
}

export function isQuantityInRange(quantity: number): boolean {
  return quantity >= LIMITS.minQuantity && quantity <= LIMITS.maxQuantity;
}
