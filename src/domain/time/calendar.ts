import dayjs from 'dayjs';
import { LIMITS } from '@contract/limits';

// Days ("2026-01-31"), months ("2026-01") and clock times ("2026-01-31T21:30") are text with no time zone, so they
// sort and compare as text and read the same everywhere. Only a timestamp carries an offset.

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A fill-up with a date alone is put here, where no change of clocks moves it to another day. */
export const MIDDAY = '12:00';

export function dayOf(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function clockTimeOf(timestamp: string): string {
  return timestamp.slice(0, 16);
}

/** A browser takes "26" as the year 0026, which would be thousands of months to chart. */
export function hasLikelyYear(day: string): boolean {
  const year = parseInt(day, 10);
  return year >= LIMITS.firstYear && year <= LIMITS.lastYear;
}

/** What this device's clock shows at a moment. */
export function localClockTime(moment: Date | number = Date.now()): string {
  return dayjs(moment).format('YYYY-MM-DDTHH:mm');
}

export function localDay(moment: Date | number): string {
  return dayOf(localClockTime(moment));
}

export function today(): string {
  return localDay(Date.now());
}

/** The moment at which this device's clock shows a day or a clock time. */
export function localMoment(clockTime: string): Date {
  return dayjs(clockTime).toDate();
}

/** A clock time with the offset that this device's zone had then. */
export function localTimestamp(clockTime: string): string {
  return dayjs(clockTime).format('YYYY-MM-DDTHH:mm:ssZ');
}

export function addToDay(day: string, count: number, unit: 'day' | 'month'): string {
  return dayjs(day).add(count, unit).format('YYYY-MM-DD');
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** With a fraction for the days left over. */
export function monthsBetween(from: string, to: string): number {
  return dayjs(to).diff(from, 'month', true);
}

export function earliestDay(...days: (string | null | undefined)[]): string | null {
  return days.filter(Boolean).sort()[0] ?? null;
}

/** Months since year 0, so that months can be counted by subtraction. */
export function monthNumber(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

export function monthsFrom(first: string, last: string): string[] {
  const months: string[] = [];
  for (let number = monthNumber(first); number <= monthNumber(last); number++) {
    months.push(`${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`.padStart(7, '0'));
  }
  return months;
}
