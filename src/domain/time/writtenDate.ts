import { fold } from '@/domain/text/search';
import type { VolumeUnit } from '@contract/rows';
import { addToDay, hasLikelyYear } from './calendar';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** How months begin in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTH_NAMES = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(maa?r|mrz|mrt)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jui?n|giu)/,
  /^(jui?l|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d[ei][cz]/,
];

const TIME =
  /(?:^|[\s,t])(\d{1,2})[:h](\d{2})(?::(\d{2})(?:\.\d+)?)?(?:\s*([ap])\.?m\b\.?)?\s*(z\b|[+-]\d{2}:?\d{2})?/i;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const LAST_SHORT_YEAR = 68;

function twoDigits(value: number | string): string {
  return String(value).padStart(2, '0');
}

function realDay(yearText = '', month: string | number = '', day = ''): string | null {
  const short = Number(yearText);
  const year = yearText.length === 2 ? short + (short <= LAST_SHORT_YEAR ? 2000 : 1900) : short;
  const date = new Date(Date.UTC(year, Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  const text = `${year}-${twoDigits(Number(month))}-${twoDigits(Number(day))}`;
  return exists && hasLikelyYear(text) ? text : null;
}

function fromOneNumber(digits: string): string | null {
  if (digits.length === 8) return realDay(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  return /^[2-5]\d{4}$/.test(digits) ? addToDay(SPREADSHEET_DAY_ZERO, Number(digits), 'day') : null;
}

/** Where fuel is sold in US gallons, the month comes first. */
export function usualDateOrder(volumeUnit: VolumeUnit | null | undefined): DateOrder {
  return volumeUnit === 'gal' ? 'mdy' : 'dmy';
}

/** Reads a day however it is spelt. `order` decides only what the text itself leaves open. */
export function readDay(text: string, order: DateOrder): string | null {
  const date = fold(text).replace(TIME, ' ');
  const numbers = date.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  if (numbers.length === 1) return fromOneNumber(first);

  if (numbers.length === 2) {
    const words = date.match(/[a-z]{3,}/g) ?? [];
    const month = words.map((word) => MONTH_NAMES.findIndex((name) => name.test(word)) + 1).findLast(Boolean);
    return first.length === 4 ? realDay(first, month, second) : realDay(second, month, first);
  }

  if (numbers.length !== 3) return null;
  if (first.length === 4 || order === 'ymd') return realDay(first, second, third);
  return order === 'dmy' ? realDay(third, second, first) : realDay(third, first, second);
}

/** The time of day in a text, as "21:30:00", with its UTC offset if it gives one. */
export function readTime(text: string): { time: string; offset: string | null } | null {
  const [, hours, minutes = '', seconds = '00', half, zone] = TIME.exec(text) ?? [];
  if (hours === undefined) return null;

  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;
  return { time: `${twoDigits(hour)}:${minutes}:${seconds}`, offset: zone ? readOffset(zone) : null };
}

export function readOffset(text: string): string | null {
  const [, hours, minutes] = /([+-]\d{2}):?(\d{2})$/.exec(text) ?? [];
  if (hours) return `${hours}:${minutes}`;
  return /z$/i.test(text) ? '+00:00' : null;
}
