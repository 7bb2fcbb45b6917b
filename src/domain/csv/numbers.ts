import { CURRENCIES, isCurrency } from '@/domain/money/money';

export type DecimalMark = '.' | ',';

const NOTHING = /^(|-+|–|—|\?|n\/?a|null|none|\W?\s*-)$/i;

/** A figure, with at most a currency before it and a currency or a unit after it. */
const FIGURE =
  /^(-?)(?:[A-Z]{3}|[A-Z]{0,2}\p{Sc}|Rs\.?|RM?|kr\.?)?\s*(-?)([\d.,][\d.,'’\s]*)([eE][+-]?\d+)?(\p{Sc}|[\p{L} ]{1,11}\.?)?(?:\/\p{L}+)?$/u;

const PATTERNS = {
  '.': { plain: /^-?\d+(\.\d+)?$/, grouped: /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/ },
  ',': { plain: /^-?\d+(,\d+)?$/, grouped: /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/ },
};

/** Null for a cell that says "nothing", and NaN for one that is not a number with this decimal mark. */
export function readNumber(cell: string, mark: DecimalMark): number | null {
  if (PATTERNS[mark].plain.test(cell)) return Number(cell.replace(',', '.'));
  if (NOTHING.test(cell)) return null;

  const [, outerSign, innerSign, digits = '', exponent = ''] = FIGURE.exec(cell.normalize('NFKC')) ?? [];
  const [, whole, fraction = ''] = PATTERNS[mark].grouped.exec(digits.trim().replace(/['’\s](?=\d{3})/g, '')) ?? [];
  if (whole === undefined) return NaN;
  return Number(`${outerSign || innerSign || ''}${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
}

/** The only mark with which a cell can be read. Null for "1,234", which both can read, and for "12". */
export function provenMark(cell: string): DecimalMark | null {
  const withPoint = Number.isFinite(readNumber(cell, '.'));
  if (withPoint === Number.isFinite(readNumber(cell, ','))) return null;
  return withPoint ? '.' : ',';
}

/** For a column that never reaches a thousand, any mark is the decimal one. */
export function markInSmallNumber(cell: string): DecimalMark | null {
  if (/\d,\d/.test(cell)) return ',';
  return /\d\.\d/.test(cell) ? '.' : null;
}

/** For a column that never has three decimals, a mark before three digits groups thousands. */
export function markInLargeNumber(cell: string): DecimalMark | null {
  if (/\d,\d{3}/.test(cell)) return '.';
  return /\d\.\d{3}/.test(cell) ? ',' : null;
}

const SIGNS = { '€': 'EUR', '£': 'GBP', '₹': 'INR', R$: 'BRL' };
const WRITTEN_WITH_DOLLAR_SIGN = CURRENCIES.filter(({ name }) => /dollar|peso|real/i.test(name)).map(
  ({ code }) => code,
);

/** The currency that a cell or a header names. A bare "$" is `expected`, if that is written so. */
export function currencyIn(text: string, expected: string): string | null {
  const code = /(?:^|[^A-Za-z])([A-Z]{3})(?![A-Za-z])/.exec(text)?.[1];
  if (code && isCurrency(code)) return code;

  const signed = Object.entries(SIGNS).find(([sign]) => text.includes(sign));
  if (signed) return signed[1];
  if (!text.includes('$')) return null;
  return WRITTEN_WITH_DOLLAR_SIGN.includes(expected) ? expected : 'USD';
}
