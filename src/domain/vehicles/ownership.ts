import { fuelSpend } from '@/domain/economy/fuelHistory';
import { drivenKm, trustedReadings } from '@/domain/economy/odometer';
import { type Logbook, recordSpend } from '@/domain/log/logbook';
import { monthsBetween } from '@/domain/time/calendar';

export interface Ownership {
  monthsOwned: number | null;
  distanceKm: number | null;
  fuelCost: number;
  recordCost: number;
  /** Purchase and running costs, less what it sold for. */
  totalCost: number;
}

export function ownershipOf(logbook: Logbook, today: string): Ownership {
  const { boughtOn, boughtPrice, soldOn, soldPrice } = logbook.vehicle;
  const fuelCost = fuelSpend(logbook.history.entries);
  const recordCost = recordSpend(logbook.records);
  return {
    monthsOwned: boughtOn ? Math.max(0, Math.floor(monthsBetween(boughtOn, soldOn ?? today))) : null,
    distanceKm: drivenKm(trustedReadings(logbook)) || null,
    fuelCost,
    recordCost,
    totalCost: (boughtPrice ?? 0) + fuelCost + recordCost - (soldPrice ?? 0),
  };
}
