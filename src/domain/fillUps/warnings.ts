import type { FuelHistory } from '@/domain/economy/fuelHistory';
import type { Vehicle } from '@/domain/log/entities';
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
  /** How far beyond the previous reading a new one is still plausible. */
  limitKm: number;
}

/** The trusted readings on either side of a moment. One taken at that very moment counts as previous. */
export function readingsAround(vehicle: Vehicle, others: FuelHistory, at: string): ReadingsAround {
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
  return { previous, next: null, limitKm };
}

/** A reading that was saved before is not questioned again unless it, or its time, changes. */
export function odometerWarning(
  { at, odometerKm }: TimedReading,
  original: TimedReading | undefined,
  { previous, next, limitKm }: ReadingsAround,
): OdometerWarning | null {
  if (odometerKm === null || (original?.odometerKm === odometerKm && original.at === at)) return null;
  if (previous && odometerKm < previous.km) return { kind: 'belowPrevious', reading: previous };

  const rollsOver = previous && next && next.km < previous.km;
  if (next && !rollsOver && odometerKm > next.km) return { kind: 'aboveNext', reading: next };
  if (previous && odometerKm - previous.km > limitKm) return { kind: 'longJump', stepKm: odometerKm - previous.km };
  return null;
}

/** The size of the tank, when the fill-up is more than it holds. */
export function overfilledTankLiters({ liters }: FillUpData, { tankLiters }: Vehicle): number | null {
  return tankLiters !== null && liters > tankLiters ? tankLiters : null;
}
