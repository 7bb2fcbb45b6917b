import type { Sql } from '@/db/database';
import { deleteVehicleRows, type Edit, writeEdits } from '@/db/logRows/edit';
import { readVehicles } from '@/db/logRows/read';
import type { Vehicle } from '@/domain/log/entities';
import { Refusal } from '@/domain/log/refusal';
import { hasRoomForVehicle } from '@/domain/tier/access';
import { ownedInOtherUnit } from '@/domain/vehicles/garage';
import type { DistanceUnit, VehicleData } from '@contract/rows';
import { readStanding, requireRight } from './standing';

export function vehicleEdit(id: string, data: VehicleData | null): Edit {
  return { kind: 'vehicle', id, vehicleId: id, data };
}

export async function changeVehicle(sql: Sql, id: string, data: VehicleData): Promise<void> {
  const stored = requireRight(await readStanding(sql), id, 'canEditVehicle');
  await writeEdits(sql, [vehicleEdit(id, { ...data, status: stored.status })]);
}

export async function addVehicle(sql: Sql, id: string, data: VehicleData): Promise<void> {
  if (!hasRoomForVehicle(await readStanding(sql))) throw new Refusal('freeLimit');
  await writeEdits(sql, [vehicleEdit(id, data)]);
}

export type Sale = Pick<Vehicle, 'id' | 'soldOn' | 'soldPrice'>;

export async function archiveVehicle(sql: Sql, { id, soldOn, soldPrice }: Sale): Promise<void> {
  const vehicle = requireRight(await readStanding(sql), id, 'isOwner');
  await writeEdits(sql, [vehicleEdit(id, { ...vehicle, status: 'archived', soldOn, soldPrice })]);
}

export async function unarchiveVehicle(sql: Sql, id: string): Promise<void> {
  const standing = await readStanding(sql);
  const vehicle = requireRight(standing, id, 'isOwner');
  if (!hasRoomForVehicle(standing)) throw new Refusal('freeLimit');
  await writeEdits(sql, [vehicleEdit(id, { ...vehicle, status: 'active' })]);
}

export async function deleteVehicle(sql: Sql, id: string): Promise<void> {
  requireRight(await readStanding(sql), id, 'isOwner');
  await deleteVehicleRows(sql, id);
}

export async function switchDistanceUnit(sql: Sql, distanceUnit: DistanceUnit): Promise<void> {
  const vehicles = ownedInOtherUnit(await readVehicles(sql), distanceUnit);
  await writeEdits(
    sql,
    vehicles.map((vehicle) => vehicleEdit(vehicle.id, { ...vehicle, distanceUnit })),
  );
}
