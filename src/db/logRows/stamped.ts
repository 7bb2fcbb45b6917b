import { inBatches, type OnProgress } from '@/domain/log/batches';
import type { StampedRow } from '@contract/rows';
import type { Sql } from '../database';

/** A row of `log_rows` as the JSON of a `StampedRow`. */
export const ROW_JSON = `json_object(
  'kind', kind, 'id', id, 'vehicleId', vehicle_id, 'updatedAt', updated_at,
  'deleted', json(iif(deleted, 'true', 'false')), 'createdBy', created_by, 'data', json(data)
)`;

/** Every live row of the driver's own vehicles, as one JSON array. */
export async function readOwnedRowsJson(sql: Sql): Promise<string> {
  const [result] = await sql.query<{ json: string }>(
    `SELECT json_group_array(${ROW_JSON}) AS json FROM log_rows
     WHERE NOT deleted AND vehicle_id IN (
       SELECT id FROM log_rows LEFT JOIN vehicle_sync USING (vehicle_id)
       WHERE kind = 'vehicle' AND NOT deleted AND coalesce(role, 'owner') = 'owner'
     )`,
  );
  return result?.json ?? '[]';
}

/** Stores rows as pending under the stamps that they came with. */
export async function insertStampedRows(sql: Sql, rows: StampedRow[], onProgress?: OnProgress): Promise<void> {
  const statement = `
    INSERT INTO log_rows (vehicle_id, id, kind, updated_at, created_by, pending, deleted, data)
    SELECT value ->> 'vehicleId', value ->> 'id', value ->> 'kind', value ->> 'updatedAt', value ->> 'createdBy', 1,
           value ->> 'deleted', value ->> 'data'
    FROM json_each(?)`;
  await inBatches(rows, (batch) => sql.query(statement, [JSON.stringify(batch)]), onProgress);
}

/** Leaves no tombstones. */
export async function eraseAllRows(sql: Sql): Promise<void> {
  await sql.script('DELETE FROM log_rows; DELETE FROM vehicle_sync');
}
