import Big from 'big.js';
import { data as isoCurrencies } from 'currency-codes';

/** ISO 4217 also lists metals, funds and test codes, in which nobody buys fuel. */
const NOT_MONEY = /^X(?!AF|CD|CG|OF|PF)/;

export const CURRENCIES = isoCurrencies
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits }));

const DECIMALS = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export function isCurrency(code: string): boolean {
  return DECIMALS.has(code);
}

export function moneyDecimals(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}

/** The decimals that a pump shows in a price: 1.759 euros, 165.5 yen. */
export function priceDecimals(currency: string): number {
  return moneyDecimals(currency) === 0 ? 1 : 3;
}

/** Rounds half up in decimal, where floats would turn 15.045 into 15.04. */
export function toMinorUnits(amount: number | Big, currency: string): number {
  return Big(amount)
    .times(10 ** moneyDecimals(currency))
    .round()
    .toNumber();
}

export function toMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** moneyDecimals(currency);
}

/** The same figure under another currency's name: 60.00 dollars become 60 yen. */
export function relabel(minorUnits: number, from: string, to: string): number {
  return toMinorUnits(toMajorUnits(minorUnits, from), to);
}
