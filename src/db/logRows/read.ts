import type { FillUp, Vehicle, VehicleRecord } from '@/domain/log/entities';
import { type Logbook, logbookOf } from '@/domain/log/logbook';
import type { RowKind } from '@contract/rows';
import type { Sql } from '../database';

/** Oldest first. */
export async function readVehicles(sql: Sql): Promise<Vehicle[]> {
  const rows = await sql.query<{ vehicle: string }>(
    `SELECT json_set(
       data, '$.id', id, '$.role', coalesce(role, 'owner'), '$.participants', json(coalesce(participants, '[]'))
     ) AS vehicle
     FROM log_rows LEFT JOIN vehicle_sync USING (vehicle_id)
     WHERE kind = 'vehicle' AND NOT deleted
     ORDER BY data ->> 'createdAt', id`,
  );
  return rows.map(({ vehicle }) => JSON.parse(vehicle) as Vehicle);
}

/** SQLite gathers the rows into one JSON text, because a row costs far more to hand to JavaScript than to find. */
async function readLogs(sql: Sql, kind: RowKind, vehicleId: string): Promise<unknown> {
  const [row] = await sql.query<{ logs: string }>(
    `SELECT json_group_array(json_set(
       data, '$.id', id, '$.vehicleId', vehicle_id,
       '$.createdBy', created_by, '$.pending', json(iif(pending, 'true', 'false'))
     )) AS logs
     FROM log_rows WHERE kind = ? AND vehicle_id = ? AND NOT deleted`,
    [kind, vehicleId],
  );
  return JSON.parse(row?.logs ?? '[]');
}

export async function readFillUps(sql: Sql, vehicleId: string) {
  return (await readLogs(sql, 'fillUp', vehicleId)) as FillUp[];
}

export async function readRecords(sql: Sql, vehicleId: string) {
  return (await readLogs(sql, 'record', vehicleId)) as VehicleRecord[];
}

export async function readLogbook(sql: Sql, vehicleId: string): Promise<Logbook | null> {
  const vehicle = (await readVehicles(sql)).find(({ id }) => id === vehicleId);
  return vehicle ? logbookOf(vehicle, await readFillUps(sql, vehicleId), await readRecords(sql, vehicleId)) : null;
}
