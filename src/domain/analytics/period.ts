import type { FuelEntry } from '@/domain/economy/fuelHistory';
import type { VehicleRecord } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { addToDay, daysBetween, monthOf } from '@/domain/time/calendar';

/** Both days are inside it. */
export interface Period {
  from: string;
  to: string;
}

export const PERIOD_CHOICES = ['months3', 'months12', 'all', 'custom'] as const;
export type PeriodChoice = (typeof PERIOD_CHOICES)[number];

export function isWithin(day: string, { from, to }: Period): boolean {
  return day >= from && day <= to;
}

export function entriesIn({ history }: Logbook, period: Period): FuelEntry[] {
  return history.entries.filter(({ day }) => isWithin(day, period));
}

export function recordsIn({ records }: Logbook, period: Period): VehicleRecord[] {
  return records.filter(({ at }) => isWithin(at, period));
}

function allTime(logbooks: Logbook[], today: string): Period {
  const period = { from: today, to: today };
  for (const { history, records } of logbooks) {
    for (const day of [...history.entries.map((entry) => entry.day), ...records.map(({ at }) => at)]) {
      if (day < period.from) period.from = day;
      if (day > period.to) period.to = day;
    }
  }
  return period;
}

function shiftedBack({ from, to }: Period, count: number, unit: 'day' | 'month'): Period {
  return { from: addToDay(from, -count, unit), to: addToDay(to, -count, unit) };
}

/** The chosen period, and an equally long one before it to compare with. This month counts as one of the months. */
export function periodsFor(
  choice: PeriodChoice,
  custom: Period,
  logbooks: Logbook[],
  today: string,
): { period: Period; before: Period | null } {
  if (choice === 'all') return { period: allTime(logbooks, today), before: null };
  if (choice === 'custom')
    return { period: custom, before: shiftedBack(custom, daysBetween(custom.from, custom.to) + 1, 'day') };

  const months = choice === 'months3' ? 3 : 12;
  const period = { from: addToDay(`${monthOf(today)}-01`, 1 - months, 'month'), to: today };
  return { period, before: shiftedBack(period, months, 'month') };
}
