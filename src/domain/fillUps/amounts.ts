import { z } from 'zod';
import { moneyField, moneyText, numberField, problem } from '@/domain/forms/fields';
import { moneyDecimals, priceDecimals, toMajorUnits } from '@/domain/money/money';
import { completePurchase, type FuelPurchase } from '@/domain/money/purchase';
import { roundTo } from '@/domain/numbers/arithmetic';
import { unitDecimals } from '@/domain/units/units';
import { LIMITS } from '@contract/limits';

export type AmountField = keyof FuelPurchase;
export type AmountTexts = Record<AmountField, string>;

/** How the three linked fields of the editor came to hold what they do. */
export interface AmountTyping {
  leastRecentFirst: readonly AmountField[];
  computed: AmountField | null;
  /** The computed field that the driver is typing over, as for a discount. The other two then stay as they are. */
  typedOver: AmountField | null;
}

export const NOTHING_TYPED: AmountTyping = {
  leastRecentFirst: ['pricePerUnit', 'totalCost', 'quantity'],
  computed: null,
  typedOver: null,
};

function mostPriceDecimals(currency: string): number {
  return moneyDecimals(currency) + 2;
}

export function amountFields(currency: string) {
  const highestPrice = toMajorUnits(LIMITS.money, currency) / LIMITS.maxQuantity;
  return z.object({
    quantity: numberField(unitDecimals('L')),
    totalCost: moneyField(currency),
    pricePerUnit: numberField(mostPriceDecimals(currency), 'notAnAmount').refine(
      (price) => (price ?? 0) <= highestPrice,
      problem('tooLarge'),
    ),
  });
}

function priceText(pricePerUnit: number, currency: string): string {
  const exact = roundTo(pricePerUnit, mostPriceDecimals(currency));
  const asOnThePump = exact.toFixed(priceDecimals(currency));
  return Number(asOnThePump) === exact ? asOnThePump : String(exact);
}

export function amountTexts({ quantity, totalCost, pricePerUnit }: FuelPurchase, currency: string): AmountTexts {
  return {
    quantity: String(roundTo(quantity, unitDecimals('L'))),
    totalCost: moneyText(totalCost, currency),
    pricePerUnit: priceText(pricePerUnit, currency),
  };
}

/** Follows a keystroke in one of the three fields: the one typed least recently is worked out from the other two. */
export function afterTyping(
  field: AmountField,
  texts: AmountTexts,
  typing: AmountTyping,
  currency: string,
): { texts: AmountTexts; typing: AmountTyping } {
  const leastRecentFirst = [...typing.leastRecentFirst.filter((other) => other !== field), field];
  if (field === typing.computed || field === typing.typedOver) {
    return { texts, typing: { leastRecentFirst, computed: null, typedOver: field } };
  }

  const [target = field] = leastRecentFirst;
  const known = amountFields(currency).safeParse({ ...texts, [target]: '' }).data;
  const purchase = known && completePurchase(known, currency);
  if (purchase) {
    return {
      texts: { ...texts, [target]: amountTexts(purchase, currency)[target] },
      typing: { leastRecentFirst, computed: target, typedOver: null },
    };
  }
  return {
    texts: typing.computed === target ? { ...texts, [target]: '' } : texts,
    typing: { leastRecentFirst, computed: null, typedOver: null },
  };
}
