import { median, sumOf } from '@/domain/numbers/arithmetic';
import { markInSmallNumber, provenMark, readNumber } from './numbers';
import type { Table } from './tables';

// What a column holds, told from its values where its header could mean several things.

const SAMPLE_LINES = 200;
const LONGEST_USUAL_TRIP = 1500;
const HIGHEST_USUAL_ECONOMY = 80;
const CURRENCIES_PRICED_IN_CENTS = ['AUD', 'CAD', 'EUR', 'GBP', 'NZD'];

export function sampleCells({ lines }: Table, column: number): string[] {
  return lines.slice(0, SAMPLE_LINES).map(({ cells }) => cells[column] ?? '');
}

/** Good enough to tell columns apart before the file's decimal mark is known. 0 stands for no number. */
export function sampleNumbers(table: Table, column: number, guessMark = markInSmallNumber): number[] {
  return sampleCells(table, column).map((cell) => readNumber(cell, provenMark(cell) ?? guessMark(cell) ?? '.') || 0);
}

function positive(values: number[]): number[] {
  return values.filter((value) => value > 0 && Number.isFinite(value));
}

function ratiosToPrevious(values: number[]): number[] {
  return values.slice(1).map((value, index) => value / (values[index] ?? value));
}

function unsteadiness(values: number[]): number {
  return sumOf(ratiosToPrevious(positive(values)), (ratio) => Math.abs(Math.log(ratio)));
}

/** Null for a column of economy figures. */
export function distanceFieldOf(sample: number[]): 'odometer' | 'trip' | null {
  const values = positive(sample);
  const ratios = ratiosToPrevious(values);
  const rising = ratios.filter((ratio) => ratio > 1).length / ratios.length;
  const runsOneWay = ratios.length >= 4 && (rising >= 0.9 || rising <= 0.1);
  if (runsOneWay || median(values) >= LONGEST_USUAL_TRIP || values.every((value) => value >= 1000)) return 'odometer';
  return median(values) > HIGHEST_USUAL_ECONOMY ? 'trip' : null;
}

/** A total rises and falls with the quantity, or is a round sum. A unit price does neither. */
export function moneyFieldOf(amounts: number[], quantities: number[]): 'total' | 'price' {
  const perUnit = positive(amounts.map((amount, row) => amount / (quantities[row] ?? 0)));
  if (perUnit.length === 0 || amounts.every((amount) => amount % 5 === 0)) return 'total';
  if (median(perUnit) < 0.6) return unsteadiness(perUnit) < unsteadiness(amounts) / 4 ? 'total' : 'price';
  return unsteadiness(amounts) < unsteadiness(perUnit) / 2 ? 'price' : 'total';
}

/** How many times the total quantity × price usually comes to, or 0 if no row has all three. */
function timesTotal(prices: number[], quantities: number[], totals: number[]): number {
  return median(positive(prices.map((price, row) => (price * (quantities[row] ?? 0)) / (totals[row] ?? 0))));
}

/** Whether quantity × price gives the total, with the price in whole units or in cents. */
export function multipliesOut(prices: number[], quantities: number[], totals: number[]): boolean {
  const times = timesTotal(prices, quantities, totals);
  return [1, 100].some((scale) => Math.abs(times / scale - 1) < 0.01);
}

/** Stricter than `distanceFieldOf`, for a column whose header says nothing: it must climb a tankful at a time. */
export function climbsLikeOdometer(sample: number[]): boolean {
  const values = positive(sample);
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? 0));
  const direction = Math.sign(median(steps));
  const tankfuls = steps.filter(
    (step) => step * direction > HIGHEST_USUAL_ECONOMY && step * direction < LONGEST_USUAL_TRIP,
  );
  return steps.length >= 2 && tankfuls.length >= 0.8 * steps.length;
}

export function isInCents(prices: number[], quantities: number[], totals: number[], currency: string): boolean {
  const times = timesTotal(prices, quantities, totals);
  if (times > 0) return Math.abs(times - 100) < 20;
  return CURRENCIES_PRICED_IN_CENTS.includes(currency) && median(positive(prices)) > 30;
}
