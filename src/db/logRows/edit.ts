import { inBatches, type OnProgress } from '@/domain/log/batches';
import { DATA_SCHEMAS, type RowKind } from '@contract/rows';
import type { Sql } from '../database';

/** A change made on this device. Null data deletes the row. */
export interface Edit {
  kind: RowKind;
  id: string;
  vehicleId: string;
  data: object | null;
  /** Marks the deletion of a vehicle by a restore, which the server declines if others share it. */
  byRestore?: boolean;
}

const WRITE_EDITS = `
  INSERT INTO log_rows (vehicle_id, id, kind, updated_at, pending, by_restore, deleted, data)
  SELECT value ->> 'vehicleId', value ->> 'id', value ->> 'kind', ? + coalesce((SELECT clock_offset FROM account), 0),
         1, value ->> 'byRestore' IS TRUE, value ->> 'data' IS NULL, value ->> 'data'
  FROM json_each(?) WHERE true
  ON CONFLICT DO UPDATE SET
    updated_at = max(excluded.updated_at, updated_at + 1),
    pending = 1,
    refused = NULL,
    by_restore = excluded.by_restore,
    deleted = excluded.deleted,
    data = excluded.data`;

/** Data goes through its schema on the way in, so whatever is read from the table can be trusted. */
function checked({ kind, id, vehicleId, byRestore, data }: Edit): Edit {
  return { kind, id, vehicleId, byRestore, data: data && DATA_SCHEMAS[kind].parse(data) };
}

/** Stores edits as pending, each stamped later than the version it replaces even if the clock went back. */
export async function writeEdits(sql: Sql, edits: Edit[], onProgress?: OnProgress): Promise<void> {
  await inBatches(
    edits,
    (batch) => sql.query(WRITE_EDITS, [Date.now(), JSON.stringify(batch.map(checked))]),
    onProgress,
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
