import prices from '@/data/usFuelPrices.json';
import states from '@/data/usStates.json';
import { commonest, groupedBy } from '@/domain/log/groups';
import type { Logbook } from '@/domain/log/logbook';
import { sumOf } from '@/domain/numbers/arithmetic';
import { monthNumber, monthOf, monthsFrom } from '@/domain/time/calendar';
import { toMetric } from '@/domain/units/units';
import type { Grade } from '@contract/rows';
import { pricePerLiter } from './anomalies';
import { entriesIn, type Period } from './period';
import { byCurrency } from './totals';

export const US_STATES = states;
export const LAST_PRICED_MONTH = prices.lastMonth;

const REGIONS: Record<string, Partial<Record<Grade, (number | null)[]>>> = prices.regions;

/** In US dollars a liter. Null where the table has no figure. */
export function regionalPrice(state: string | null, grade: Grade, month: string): number | null {
  const region = states.find(({ code }) => code === state)?.region ?? 'US';
  const perGallon = REGIONS[region]?.[grade]?.[monthNumber(month) - monthNumber(prices.firstMonth)];
  return perGallon ? perGallon / toMetric(1, 'gal') : null;
}

/** What a liter of the grade bought most often cost each month, beside the regional average. US dollars only. */
export function pricesAgainstRegion(logbooks: Logbook[], period: Period, state: string | null) {
  const paidFor = (byCurrency(logbooks).get('USD') ?? [])
    .flatMap((logbook) => entriesIn(logbook, period))
    .map(({ fillUp }) => fillUp)
    .filter(({ totalCost }) => totalCost > 0);
  const grade = commonest(paidFor.map((fillUp) => fillUp.grade)) ?? 'regular';
  const byMonth = groupedBy(
    paidFor.filter((fillUp) => fillUp.grade === grade),
    ({ at }) => monthOf(at),
  );

  const months = monthsFrom(period.from, period.to).map((month) => {
    const fillUps = byMonth.get(month);
    const paid =
      fillUps &&
      sumOf(fillUps, (fillUp) => pricePerLiter(fillUp) * fillUp.liters) / sumOf(fillUps, ({ liters }) => liters);
    return { month, paid: paid ?? null, regional: regionalPrice(state, grade, month) };
  });
  return { grade, months };
}
