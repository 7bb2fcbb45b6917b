/** Amounts are written so even in a currency that has no cents. */
const NO_CENTS = /^(\d+)[.,]00$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads a number typed with either decimal mark, since the keypad's mark depends on the phone's region. In a field
 * with fewer than three decimals, "48,210" and "48.210" can only be thousands.
 */
export function parseTypedNumber(text: string, maxDecimals: number): number | null {
  const compact = text.replace(/[\s']/g, '').replace(NO_CENTS, '$1');
  if (!/\d/.test(compact)) return null;

  const plain = PLAIN.exec(compact);
  if (plain && (plain[2] ?? '').length <= maxDecimals) return Number(compact.replace(',', '.'));

  const [, whole, , fraction = ''] = GROUPED.exec(compact) ?? [];
  if (whole === undefined || fraction.length > maxDecimals) return null;
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}
