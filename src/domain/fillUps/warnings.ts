import { recordedSince } from '@/domain/economy/odometer';
import type { Vehicle } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { dayOf } from '@/domain/time/calendar';
import type { FillUpData } from '@contract/rows';

export interface NearbyReading {
  km: number;
  /** Null for the vehicle's starting odometer. */
  day: string | null;
}

export type OdometerWarning =
  { kind: 'belowPrevious' | 'aboveNext'; reading: NearbyReading } | { kind: 'longJump'; stepKm: number };

type TimedReading = Pick<FillUpData, 'at' | 'odometerKm'>;

interface ReadingsAround {
  previous: NearbyReading | null;
  next: NearbyReading | null;
  /** A record's reading since the last fill-up. It is a floor only: a tank's distance still counts from `previous`. */
  recorded?: NearbyReading;
  /** How far beyond the previous reading a new one is still plausible. */
  limitKm: number;
}

/** The trusted readings on either side of a moment. One taken at that very moment counts as previous. */
export function readingsAround({ vehicle, history: others, records }: Logbook, at: string): ReadingsAround {
  const time = Date.parse(at);
  const { startOdometerKm } = vehicle;
  let previous: NearbyReading | null = startOdometerKm === null ? null : { km: startOdometerKm, day: null };
  let limitKm = others.stepLimitKm;

  for (const entry of others.entries) {
    const isLater = entry.time > time;
    if (entry.odometerKm === null) {
      if (!isLater) limitKm += others.stepLimitKm;
      continue;
    }
    const reading = { km: entry.odometerKm, day: entry.day };
    if (isLater) return { previous, next: reading, limitKm };
    previous = reading;
    limitKm = others.stepLimitKm;
  }
  const recorded = recordedSince(previous, records).findLast(({ day }) => day < dayOf(at));
  return { previous, next: null, recorded, limitKm };
}

/** A reading that was saved before is not questioned again unless it, or its time, changes. */
export function odometerWarning(
  { at, odometerKm }: TimedReading,
  original: TimedReading | undefined,
  { previous, next, recorded, limitKm }: ReadingsAround,
): OdometerWarning | null {
  if (odometerKm === null || (original?.odometerKm === odometerKm && original.at === at)) return null;
  const highest = recorded ?? previous;
  if (highest && odometerKm < highest.km) return { kind: 'belowPrevious', reading: highest };

  const rollsOver = previous && next && next.km < previous.km;
  if (next && !rollsOver && odometerKm > next.km) return { kind: 'aboveNext', reading: next };
  if (previous && odometerKm - previous.km > limitKm) return { kind: 'longJump', stepKm: odometerKm - previous.km };
  return null;
}

/** The size of the tank, when the fill-up is more than it holds. */
export function overfilledTankLiters({ liters }: FillUpData, { tankLiters }: Vehicle): number | null {
  return tankLiters !== null && liters > tankLiters ? tankLiters : null;
}
