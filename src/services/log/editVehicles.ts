import type { Sql } from '@/db/database';
import { type Edit, writeEdits } from '@/db/logRows/edit';
import { readFillUps, readVehicles } from '@/db/logRows/read';
import type { Vehicle } from '@/domain/log/entities';
import { moneyDecimals, relabel } from '@/domain/money/money';
import type { DistanceUnit, VehicleData } from '@contract/rows';
import { logEdit } from './editLogs';

export function vehicleEdit(id: string, data: VehicleData): Edit {
  return { kind: 'vehicle', id, vehicleId: id, data };
}

/** Amounts are stored in minor units, so a currency with other decimals needs them rewritten to read the same. */
async function relabelLogs(sql: Sql, vehicle: Vehicle, currency: string): Promise<void> {
  if (moneyDecimals(vehicle.currency) === moneyDecimals(currency)) return;

  const fillUps = await readFillUps(sql, vehicle.id);
  await writeEdits(
    sql,
    fillUps.map((fillUp) =>
      logEdit('fillUp', { ...fillUp, totalCost: relabel(fillUp.totalCost, vehicle.currency, currency) }),
    ),
  );
}

export async function saveVehicle(sql: Sql, id: string, data: VehicleData): Promise<void> {
  const stored = (await readVehicles(sql)).find((vehicle) => vehicle.id === id);
  if (stored) await relabelLogs(sql, stored, data.currency);
  await writeEdits(sql, [vehicleEdit(id, data)]);
}

export async function switchDistanceUnit(sql: Sql, distanceUnit: DistanceUnit): Promise<void> {
  const vehicles = (await readVehicles(sql)).filter((vehicle) => vehicle.distanceUnit !== distanceUnit);
  await writeEdits(
    sql,
    vehicles.map((vehicle) => vehicleEdit(vehicle.id, { ...vehicle, distanceUnit })),
  );
}
