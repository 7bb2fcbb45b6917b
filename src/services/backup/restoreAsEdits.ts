import type { LocalAccount } from '@/db/account';
import type { Sql } from '@/db/database';
import { type Edit, writeEdits } from '@/db/logRows/edit';
import { insertArchivedRows, readAllRows } from '@/db/logRows/stamped';
import { readSyncedVehicles } from '@/db/vehicleSync';
import { type Archive, rowKey } from '@/domain/backup/archive';
import type { OnProgress } from '@/domain/log/batches';

/**
 * Restores on a device that has an account. The difference is written as ordinary edits, or the next pull would undo
 * it. Shared-in vehicles and other members' entries are left alone.
 */
export async function restoreAsEdits(
  sql: Sql,
  archive: Archive,
  account: LocalAccount,
  onProgress?: OnProgress,
): Promise<void> {
  const sharedIn = new Set(
    (await readSyncedVehicles(sql)).filter(({ role }) => role !== 'owner').map(({ vehicleId }) => vehicleId),
  );
  const archived = new Map(archive.rows.filter((row) => !sharedIn.has(row.vehicleId)).map((row) => [rowKey(row), row]));
  const edits: Edit[] = [];

  for (const row of await readAllRows(sql)) {
    const data = archived.get(rowKey(row))?.data ?? null;
    const isMine = !sharedIn.has(row.vehicleId) && (row.createdBy ?? account.id) === account.id;
    if (isMine && JSON.stringify(data) !== JSON.stringify(row.data))
      edits.push({ ...row, data, byRestore: row.kind === 'vehicle' });
    archived.delete(rowKey(row));
  }

  await writeEdits(sql, edits, onProgress);
  await insertArchivedRows(sql, [...archived.values()], onProgress);
}
