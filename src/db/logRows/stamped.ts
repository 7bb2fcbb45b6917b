import { inBatches, type OnProgress } from '@/domain/log/batches';
import type { StampedRow } from '@contract/rows';
import type { Sql, SqlValue } from '../database';

/** The rows that a query finds, as one JSON array of `StampedRow`s. */
async function readRowsJson(sql: Sql, query: string, parameters: SqlValue[] = []): Promise<string> {
  const [result] = await sql.query<{ json: string }>(
    `SELECT json_group_array(json_object(
       'kind', kind, 'id', id, 'vehicleId', vehicle_id, 'updatedAt', updated_at,
       'deleted', json(iif(deleted, 'true', 'false')), 'createdBy', created_by, 'data', json(data)
     )) AS json FROM (${query})`,
    parameters,
  );
  return result?.json ?? '[]';
}

export async function readStampedRows(sql: Sql, query: string, parameters?: SqlValue[]): Promise<StampedRow[]> {
  return JSON.parse(await readRowsJson(sql, query, parameters)) as StampedRow[];
}

/** Every live row of the driver's own vehicles. */
export function readOwnedRowsJson(sql: Sql): Promise<string> {
  return readRowsJson(
    sql,
    `SELECT * FROM log_rows WHERE NOT deleted AND vehicle_id IN (
       SELECT id FROM log_rows LEFT JOIN vehicle_sync USING (vehicle_id)
       WHERE kind = 'vehicle' AND NOT deleted AND coalesce(role, 'owner') = 'owner'
     )`,
  );
}

/** Tombstones too. */
export function readAllRows(sql: Sql): Promise<StampedRow[]> {
  return readStampedRows(sql, 'SELECT * FROM log_rows');
}

/** Stores rows under the stamps that they came with, over any local row for which the SQL condition holds. */
async function writeStampedRows(
  sql: Sql,
  rows: StampedRow[],
  options: { pending: boolean; overwriteIf: string },
): Promise<void> {
  await sql.query(
    `INSERT INTO log_rows (vehicle_id, id, kind, updated_at, created_by, pending, deleted, data)
     SELECT value ->> 'vehicleId', value ->> 'id', value ->> 'kind', value ->> 'updatedAt', value ->> 'createdBy', ?,
            value ->> 'deleted', value ->> 'data'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       kind = excluded.kind, updated_at = excluded.updated_at, created_by = excluded.created_by,
       pending = excluded.pending, refused = NULL, by_restore = 0, deleted = excluded.deleted, data = excluded.data
     WHERE ${options.overwriteIf}`,
    [Number(options.pending), JSON.stringify(rows)],
  );
}

/** Adds the rows of a backup that the device has never seen. */
export function insertArchivedRows(sql: Sql, rows: StampedRow[], onProgress?: OnProgress): Promise<void> {
  return inBatches(rows, (batch) => writeStampedRows(sql, batch, { pending: true, overwriteIf: 'false' }), onProgress);
}

/** Takes each row unless the local one is unsent and strictly newer. */
export function takePulledRows(sql: Sql, rows: StampedRow[]): Promise<void> {
  return writeStampedRows(sql, rows, {
    pending: false,
    overwriteIf: 'NOT (pending AND updated_at > excluded.updated_at)',
  });
}

/** Takes what the server holds in answer to rows that were pushed. */
export function takeAnsweredRows(sql: Sql, rows: StampedRow[]): Promise<void> {
  return writeStampedRows(sql, rows, { pending: false, overwriteIf: 'true' });
}
