import type { FuelPurchase } from '@/domain/money/purchase';
import { fold } from '@/domain/text/search';

/** One way to read one printed number. */
export interface Candidate {
  value: number;
  decimals: number;
  row: number;
  /** Tells printed numbers apart, since one cannot be two of the figures. */
  place: string;
  /** How strongly its surroundings speak for this reading. From `LABELLED` up, a label or a unit does. */
  evidence: number;
}

export type Candidates = Record<keyof FuelPurchase, Candidate[]>;

export const LABELLED = 2;

const RANGES = { quantity: [0.5, 500], pricePerUnit: [0.3, 40], totalCost: [0.5, 5000] } as const;

const DATE_OR_TIME = /\d{1,4}([./-])\d{1,2}\1\d{2,4}|\d{1,2}[:;]\d{2}([:;]\d{2})?/g;
/** Readers put spaces around a decimal mark, and before a unit may leave only the space. */
const NUMBER = /(-?)(\d+)(?:(?: ?[.,] ?| (?=\d{2,3} ?(?:l|eur|€)(?![a-z])))(\d+))?/g;

const DISCOUNT = /disc|reward|sav(e|ing)|\boff\b|rabatt|remise|coupon|points|rollback/;
const ADBLUE = /ad ?blue/i;
const TAX = /\b(vat|mwst|ust|tva|tax|gst|hst|net|netto|ht|change|ruckgeld|rendu)\b/;
const TOTAL_LABEL = /\btot|betrag|summe|gesamt|brutto|sale|amount|montant|ttc|payer|zahlen/;
const QUANTITY_LABEL = /gallons|\bgals?\b|lit(er|re)s?\b|\bltrs?\b|vol|menge|abgabe|quantit|\bq(n?ty|te)\b/;
const PRICE_LABEL = /price|preis|prix|\bpp[glu]\b|\bp\.? ?u\b|\/ ?(g|l)|@|\b[ax] ?\W?$/;
const UNIT_AFTER = /^ ?(g|gals?|gallons?|l|ltrs?|lit(er|re)s?)\b/;
const PER_UNIT_AFTER = /^ ?(eur|gbp|usd|[€£$pc])? ?(\/|per\b)|^ ?(p|ppl)\b/;

interface Printed {
  digits: string;
  decimals: number;
  row: number;
  place: string;
  /** Its label, on its own row or alone on the one above, and the rest of its row. */
  before: string;
  after: string;
}

function labelAbove(rows: string[], row: number): string {
  const above = fold(rows[row - 1] ?? '');
  return /\d/.test(above) ? '' : above;
}

function printedNumbers(rows: string[]): Printed[] {
  return rows.flatMap((rawText, row) => {
    const text = fold(rawText).replace(DATE_OR_TIME, ' ');
    // AdBlue is pumped by the liter too, with its figures on its own row or the next.
    if (DISCOUNT.test(text) || ADBLUE.test(text) || (ADBLUE.test(rows[row - 1] ?? '') && !TOTAL_LABEL.test(text)))
      return [];

    const printed: Printed[] = [];
    let previousEnd = 0;
    for (const match of text.matchAll(NUMBER)) {
      const [all, sign, whole = '', fraction = ''] = match;
      const beside = text.slice(previousEnd, match.index);
      const before = previousEnd === 0 && !/[a-z]{3}/.test(beside) ? labelAbove(rows, row) : beside;
      previousEnd = match.index + all.length;
      const after = text.slice(previousEnd);
      if (!sign && !/^ ?(%|kg|lb)/.test(after))
        printed.push({
          digits: whole + fraction,
          decimals: fraction.length,
          row,
          place: `${row}:${match.index}`,
          before,
          after,
        });
    }
    return printed;
  });
}

export function candidatesIn(rows: string[]): Candidates {
  const printed = printedNumbers(rows);
  // A pump's display is a few bare numbers, whose decimal points are too small to be read.
  const mayLackPoints = printed.filter(({ decimals }) => decimals > 0).length < 3;
  const found: Candidates = { quantity: [], pricePerUnit: [], totalCost: [] };

  for (const { digits, decimals, row, place, before, after } of printed) {
    function offer(figure: keyof Candidates, places: number, evidence: number, text = digits) {
      const value = Number(text) / 10 ** places;
      const [least, most] = RANGES[figure];
      if (value >= least && value <= most) found[figure].push({ value, decimals: places, row, place, evidence });
    }

    const isPerUnit = PER_UNIT_AFTER.test(after) || PRICE_LABEL.test(before);
    const asQuantity = UNIT_AFTER.test(after) || (!isPerUnit && QUANTITY_LABEL.test(before)) ? LABELLED : 0;
    const asPrice = (isPerUnit ? LABELLED : 0) + (digits.endsWith('9') ? 0.5 : 0);
    const repeats = printed.filter((other) => other.digits === digits && other.decimals === decimals).length - 1;
    const asTotal = (TOTAL_LABEL.test(before) && !TAX.test(before) ? LABELLED : 0) + Math.min(repeats, 3) / 2;

    if (decimals >= 1 && decimals <= 3) offer('quantity', decimals, asQuantity);
    // "19.122G" is read as "19.1226".
    if (decimals === 4 && digits.endsWith('6')) offer('quantity', 3, LABELLED, digits.slice(0, -1));
    if (decimals === 3) offer('pricePerUnit', 3, asPrice + 1);
    if (decimals === 4 && digits.endsWith('0')) offer('pricePerUnit', 3, asPrice + 1, digits.slice(0, -1));
    if (decimals === 2) offer('pricePerUnit', 2, asPrice);
    // In pence or cents, as "139.9".
    if (decimals === 1) offer('pricePerUnit', 3, asPrice);
    if (decimals === 2) offer('totalCost', 2, asTotal);

    if (decimals === 0 && mayLackPoints && digits.length >= 3) {
      offer('totalCost', 2, asTotal / 2);
      offer('quantity', 2, asQuantity / 2);
      offer('quantity', 3, asQuantity / 2);
      offer('pricePerUnit', 3, asPrice / 2 + 0.5);
    }
  }
  return found;
}
