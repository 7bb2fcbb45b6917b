import type { Vehicle } from '@/domain/log/entities';
import type { FuelHistory } from './fuelHistory';

export function lastOdometerKm(vehicle: Vehicle, { entries }: FuelHistory): number | null {
  return entries.findLast((entry) => entry.odometerKm !== null)?.odometerKm ?? vehicle.startOdometerKm;
}
