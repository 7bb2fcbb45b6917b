import { averageEconomy } from '@/domain/economy/fuelHistory';
import { groupedBy } from '@/domain/log/groups';
import type { Logbook } from '@/domain/log/logbook';
import { median } from '@/domain/numbers/arithmetic';
import { monthOf } from '@/domain/time/calendar';
import { entriesIn, type Period } from './period';

/** More tanks than this are a scribble on a phone, and are shown by month. */
const MOST_POINTS = 120;

export interface EconomyTrend {
  /** In L/100 km. */
  points: { day: string; economy: number }[];
  isByMonth: boolean;
  average: number | null;
  /** Half to twice the median. A figure outside is pinned at the edge, so that it cannot flatten the rest. */
  bounds: [number, number];
}

export function economyTrend(logbook: Logbook, period: Period): EconomyTrend {
  const closing = entriesIn(logbook, period).filter(({ segment }) => segment);
  const isByMonth = closing.length > MOST_POINTS;
  const groups = groupedBy(closing, ({ day, fillUp }) => (isByMonth ? monthOf(day) : fillUp.id));
  const points = [...groups.values()].map((entries) => ({
    day: entries[0]?.day ?? '',
    economy: averageEconomy(entries) ?? 0,
  }));
  const middle = median(points.map(({ economy }) => economy));
  return { points, isByMonth, average: averageEconomy(closing), bounds: [middle / 2, middle * 2] };
}
