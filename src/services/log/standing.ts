import type { Sql } from '@/db/database';
import { readEntitlement } from '@/db/entitlements';
import { readVehicles } from '@/db/logRows/read';
import { readSettings } from '@/db/settings';
import type { Vehicle } from '@/domain/log/entities';
import { Refusal } from '@/domain/log/refusal';
import { type Standing, vehicleAccess, type VehicleAccess } from '@/domain/tier/access';
import { isPaidNow } from '@/domain/tier/entitlement';

/** Writes read this inside their own transaction, so a screen that is out of date cannot slip one through. */
export async function readStanding(sql: Sql): Promise<Standing> {
  const [garage, entitlement, settings] = await Promise.all([
    readVehicles(sql),
    readEntitlement(sql),
    readSettings(sql),
  ]);
  return { garage, isPaid: isPaidNow(entitlement), editableVehicleId: settings?.editableVehicleId ?? null };
}

export function requireRight(
  standing: Standing,
  vehicleId: string,
  right: Exclude<keyof VehicleAccess, 'lock'>,
): Vehicle {
  const vehicle = standing.garage.find(({ id }) => id === vehicleId);
  if (!vehicle) throw new Refusal('vehicleGone');

  const access = vehicleAccess(vehicle, standing);
  if (!access[right]) throw new Refusal(access.lock ?? 'notOwner');
  return vehicle;
}
