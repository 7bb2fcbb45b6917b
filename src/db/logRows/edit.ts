import { DATA_SCHEMAS, type RowKind } from '@contract/rows';
import type { Sql } from '../database';

/** A change made on this device. Null data deletes the row. */
export interface Edit {
  kind: RowKind;
  id: string;
  vehicleId: string;
  data: object | null;
}

/**
 * Stores edits as pending, each stamped later than the version it replaces even if the clock went back. The data goes
 * through its schema here, so whatever is read from the table can be trusted.
 */
export async function writeEdits(sql: Sql, edits: Edit[]): Promise<void> {
  const checked = edits.map((edit) => ({ ...edit, data: edit.data && DATA_SCHEMAS[edit.kind].parse(edit.data) }));
  await sql.query(
    `INSERT INTO log_rows (vehicle_id, id, kind, updated_at, pending, deleted, data)
     SELECT value ->> 'vehicleId', value ->> 'id', value ->> 'kind', ?, 1, value ->> 'data' IS NULL, value ->> 'data'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       updated_at = max(excluded.updated_at, updated_at + 1),
       pending = 1,
       deleted = excluded.deleted,
       data = excluded.data`,
    [Date.now(), JSON.stringify(checked)],
  );
}

/** Leaves a tombstone for the vehicle and for each of its logs. */
export async function deleteVehicleRows(sql: Sql, vehicleId: string): Promise<void> {
  const deletions = await sql.query<Edit>(
    'SELECT kind, id, vehicle_id AS vehicleId, NULL AS data FROM log_rows WHERE vehicle_id = ? AND NOT deleted',
    [vehicleId],
  );
  await writeEdits(sql, deletions);
}
