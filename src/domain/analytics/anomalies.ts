import { type FuelEntry, litersPer100Km } from '@/domain/economy/fuelHistory';
import type { Vehicle } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { median, roundTo } from '@/domain/numbers/arithmetic';
import { toMetric } from '@/domain/units/units';
import type { FillUpData } from '@contract/rows';
import { isWithin, type Period } from './period';

const LOOK_BACK = 10;
const FEWEST_TO_JUDGE = 3;

export interface Anomaly {
  kind: 'economy' | 'price';
  vehicle: Vehicle;
  entry: FuelEntry;
  /** L/100 km, or the price of a liter. */
  value: number;
  usual: number;
  /** 0.3 is 30% above the usual. */
  change: number;
}

export function pricePerLiter({ pricePerUnit, quantityUnit }: FillUpData): number {
  return pricePerUnit / toMetric(1, quantityUnit);
}

// Economy is judged in L/100 km whatever is displayed, so that the verdict does not depend on the driver's units.
const MEASURES = [
  { kind: 'economy', tolerance: 0.25, valueOf: ({ segment }: FuelEntry) => segment && litersPer100Km(segment) },
  {
    kind: 'price',
    tolerance: 0.3,
    valueOf: ({ fillUp }: FuelEntry) => (fillUp.totalCost > 0 ? pricePerLiter(fillUp) : null),
  },
] as const;

function anomaliesOf({ vehicle, history }: Logbook, period: Period): Anomaly[] {
  const anomalies: Anomaly[] = [];
  for (const { kind, tolerance, valueOf } of MEASURES) {
    const earlier: number[] = [];
    for (const entry of history.entries) {
      const value = valueOf(entry);
      if (!value) continue;
      if (earlier.length >= FEWEST_TO_JUDGE && isWithin(entry.day, period)) {
        const usual = median(earlier.slice(-LOOK_BACK));
        const change = roundTo(value / usual - 1, 9);
        if (Math.abs(change) > tolerance) anomalies.push({ kind, vehicle, entry, value, usual, change });
      }
      earlier.push(value);
    }
  }
  return anomalies;
}

/** Tanks and prices far from the median of their vehicle's previous ten, newest first. */
export function anomaliesIn(logbooks: Logbook[], period: Period): Anomaly[] {
  return logbooks.flatMap((logbook) => anomaliesOf(logbook, period)).sort((a, b) => b.entry.time - a.entry.time);
}
