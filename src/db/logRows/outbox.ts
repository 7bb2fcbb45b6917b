import type { Log } from '@/domain/log/entities';
import { LIMITS } from '@contract/limits';
import type { Role } from '@contract/roles';
import type { StampedRow } from '@contract/rows';
import type { RefusedReason } from '@contract/wire';
import type { Sql } from '../database';
import { type SyncedVehicle, writeCursor } from '../vehicleSync';
import { readStampedRows } from './stamped';

const PENDING = 'FROM log_rows LEFT JOIN vehicle_sync USING (vehicle_id) WHERE pending';
const IS_SENDABLE = `(refused IS NULL AND coalesce(role, 'owner') IN ('owner', 'editor'))`;

export async function countUnsent(sql: Sql): Promise<number> {
  const [result] = await sql.query<{ count: number }>('SELECT count(*) AS count FROM log_rows WHERE pending');
  return result?.count ?? 0;
}

/** The next rows to send: those of one vehicle, its own row first. Null when nothing can be sent. */
export async function nextPush(sql: Sql) {
  const [next] = await sql.query<{ vehicleId: string; role: Role | null; byRestore: number }>(
    `SELECT vehicle_id AS vehicleId, role, by_restore AS byRestore ${PENDING} AND ${IS_SENDABLE}
     ORDER BY vehicle_id, kind DESC LIMIT 1`,
  );
  if (!next) return null;

  const { vehicleId, role, byRestore } = next;
  const rows = await readStampedRows(
    sql,
    'SELECT * FROM log_rows WHERE pending AND refused IS NULL AND vehicle_id = ? ORDER BY kind DESC LIMIT ?',
    [vehicleId, LIMITS.pushRows],
  );
  return {
    vehicleId,
    owned: role !== 'editor',
    rows: rows.map((row) => (byRestore && row.kind === 'vehicle' ? { ...row, byRestore: true } : row)),
  };
}

/** The ids of the rows that have not been edited again since these versions of them were read. */
export async function stillCurrent(sql: Sql, sent: StampedRow[]): Promise<Set<string>> {
  const rows = await sql.query<{ id: string }>(
    `SELECT log_rows.id FROM json_each(?) CROSS JOIN log_rows
     ON vehicle_id = value ->> 0 AND log_rows.id = value ->> 1 AND updated_at = value ->> 2`,
    [JSON.stringify(sent.map(({ vehicleId, id, updatedAt }) => [vehicleId, id, updatedAt]))],
  );
  return new Set(rows.map(({ id }) => id));
}

export async function markRefused(sql: Sql, { vehicleId, id }: Log, reason: RefusedReason): Promise<void> {
  await sql.query('UPDATE log_rows SET refused = ? WHERE vehicle_id = ? AND id = ?', [reason, vehicleId, id]);
}

/** Logs that were refused because their vehicle was deleted can be sent once it is back. */
export async function requeueForLiveVehicles(sql: Sql): Promise<void> {
  await sql.script(`
    UPDATE log_rows SET refused = NULL WHERE pending AND refused = 'vehicleDeleted'
    AND vehicle_id IN (SELECT id FROM log_rows WHERE kind = 'vehicle' AND NOT deleted)`);
}

/** Unsent changes that the server has refused, or would. They stay until the driver discards them. */
export function readStuckRows(sql: Sql): Promise<StampedRow[]> {
  return readStampedRows(sql, `SELECT * ${PENDING} AND NOT ${IS_SENDABLE}`);
}

/** The vehicle is then downloaded again, which brings back the server's version of anything that was edited. */
export async function discardStuckRows(sql: Sql, vehicleId: string): Promise<void> {
  await sql.query(
    `DELETE FROM log_rows WHERE vehicle_id = ?1 AND id IN (SELECT id ${PENDING} AND vehicle_id = ?1 AND NOT ${IS_SENDABLE})`,
    [vehicleId],
  );
  await writeCursor(sql, { vehicleId, revision: 0 });
}

/** For a server that has lost rows, as after being restored from its own backup. Whatever it still has, it ignores. */
export async function syncVehicleAfresh(sql: Sql, { vehicleId, role }: SyncedVehicle): Promise<void> {
  if (role !== 'viewer') await sql.query('UPDATE log_rows SET pending = 1 WHERE vehicle_id = ?', [vehicleId]);
  await writeCursor(sql, { vehicleId, revision: 0 });
}
