import Big from 'big.js';
import { unitDecimals } from '@/domain/units/units';
import { priceDecimals, toMajorUnits, toMinorUnits } from './money';

const QUANTITY_DECIMALS = unitDecimals('L');
const MISMATCH_SHARE = 0.01;

/** The three figures on a pump. The total is in minor units and the price in major ones. */
export interface FuelPurchase {
  quantity: number;
  totalCost: number;
  pricePerUnit: number;
}

export type PartialPurchase = Record<keyof FuelPurchase, number | null>;

export function totalFor(quantity: number, pricePerUnit: number, currency: string): number {
  return toMinorUnits(Big(quantity).times(pricePerUnit), currency);
}

/** Works out whichever figure is missing. Null when the others are not enough. */
export function completePurchase(known: PartialPurchase, currency: string): FuelPurchase | null {
  const { quantity, totalCost, pricePerUnit } = known;
  if (quantity !== null && pricePerUnit !== null) {
    return { quantity, pricePerUnit, totalCost: totalCost ?? totalFor(quantity, pricePerUnit, currency) };
  }
  if (totalCost === null) return null;

  const total = Big(toMajorUnits(totalCost, currency));
  if (quantity) {
    return { quantity, totalCost, pricePerUnit: total.div(quantity).round(priceDecimals(currency)).toNumber() };
  }
  if (pricePerUnit) {
    return { pricePerUnit, totalCost, quantity: total.div(pricePerUnit).round(QUANTITY_DECIMALS).toNumber() };
  }
  return null;
}

/** What quantity × price comes to, when the total is more than 1% away from it. */
export function mismatchedTotal({ quantity, pricePerUnit, totalCost }: FuelPurchase, currency: string): number | null {
  const expected = totalFor(quantity, pricePerUnit, currency);
  return Math.abs(totalCost - expected) > expected * MISMATCH_SHARE ? expected : null;
}
