import type { FillUp, Vehicle } from '@/domain/log/entities';
import type { Sql } from '../database';

/** Oldest first. */
export async function readVehicles(sql: Sql): Promise<Vehicle[]> {
  const rows = await sql.query<{ vehicle: string }>(
    `SELECT json_set(data, '$.id', id, '$.role', coalesce(role, 'owner')) AS vehicle
     FROM log_rows LEFT JOIN vehicle_sync USING (vehicle_id)
     WHERE kind = 'vehicle' AND NOT deleted
     ORDER BY data ->> 'createdAt', id`,
  );
  return rows.map(({ vehicle }) => JSON.parse(vehicle) as Vehicle);
}

/** SQLite gathers the rows into one JSON text, because a row costs far more to hand to JavaScript than to find. */
export async function readFillUps(sql: Sql, vehicleId: string): Promise<FillUp[]> {
  const [row] = await sql.query<{ logs: string }>(
    `SELECT json_group_array(json_set(data, '$.id', id, '$.vehicleId', vehicle_id)) AS logs
     FROM log_rows WHERE kind = 'fillUp' AND vehicle_id = ? AND NOT deleted`,
    [vehicleId],
  );
  return JSON.parse(row?.logs ?? '[]') as FillUp[];
}
