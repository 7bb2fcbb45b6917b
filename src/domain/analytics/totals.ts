import { fuelSpend } from '@/domain/economy/fuelHistory';
import { drivenKm, trustedReadings } from '@/domain/economy/odometer';
import { groupedBy } from '@/domain/log/groups';
import { type Logbook, recordSpend } from '@/domain/log/logbook';
import { sumOf } from '@/domain/numbers/arithmetic';
import { monthOf, monthsFrom } from '@/domain/time/calendar';
import { entriesIn, isWithin, type Period, recordsIn } from './period';

export interface Totals {
  fuelCost: number;
  recordCost: number;
  liters: number;
  distanceKm: number;
}

/** Unlike currencies are never added, so every sum of money is over one of these groups. */
export function byCurrency(logbooks: Logbook[]): Map<string, Logbook[]> {
  return groupedBy(logbooks, ({ vehicle }) => vehicle.currency);
}

export function totalsIn(logbooks: Logbook[], period: Period): Totals {
  const entries = logbooks.flatMap((logbook) => entriesIn(logbook, period));
  return {
    fuelCost: fuelSpend(entries),
    recordCost: sumOf(logbooks, (logbook) => recordSpend(recordsIn(logbook, period))),
    liters: sumOf(entries, ({ fillUp }) => fillUp.liters),
    distanceKm: sumOf(logbooks, (logbook) =>
      drivenKm(trustedReadings(logbook).filter(({ day }) => isWithin(day, period))),
    ),
  };
}

/** What the vehicle itself was bought and sold for is no part of this. */
export function runningCost({ fuelCost, recordCost }: Totals | MonthSpend): number {
  return fuelCost + recordCost;
}

export function costPerKm(cost: number, totals: Totals): number | null {
  return totals.distanceKm > 0 ? cost / totals.distanceKm : null;
}

export interface MonthSpend {
  month: string;
  fuelCost: number;
  recordCost: number;
}

/** Every month of the period, with zeros for those in which nothing was spent. */
export function monthlySpend(logbooks: Logbook[], period: Period): MonthSpend[] {
  const entries = groupedBy(
    logbooks.flatMap((logbook) => entriesIn(logbook, period)),
    ({ day }) => monthOf(day),
  );
  const records = groupedBy(
    logbooks.flatMap((logbook) => recordsIn(logbook, period)),
    ({ at }) => monthOf(at),
  );
  return monthsFrom(period.from, period.to).map((month) => ({
    month,
    fuelCost: fuelSpend(entries.get(month) ?? []),
    recordCost: recordSpend(records.get(month) ?? []),
  }));
}
