import type { LocalAccount } from '@/db/account';
import type { Sql } from '@/db/database';
import { type Edit, writeEdits } from '@/db/logRows/edit';
import { readVehicles } from '@/db/logRows/read';
import { insertArchivedRows, readAllRows } from '@/db/logRows/stamped';
import { readSyncedVehicles, type SyncedVehicle } from '@/db/vehicleSync';
import { type Archive, rowKey } from '@/domain/backup/archive';
import type { OnProgress } from '@/domain/log/batches';
import { groupedBy } from '@/domain/log/groups';
import { isShared } from '@/domain/vehicles/garage';
import type { StampedRow } from '@contract/rows';

interface VehicleToRestore {
  rows: StampedRow[];
  /** Undefined if it has never been synced. */
  synced: SyncedVehicle | undefined;
  isInArchive: boolean;
  hasMembers: boolean;
}

/** The rows of one vehicle that a restore may change. */
function rowsInReach({ rows, synced, isInArchive, hasMembers }: VehicleToRestore, accountId: string): StampedRow[] {
  if (!synced) return rows;
  if (synced.role !== 'owner') return [];

  // Everyone's entries went with a deleted vehicle, so everyone's come back with it.
  if (rows.some(({ kind, deleted }) => kind === 'vehicle' && deleted)) return rows;

  const isMine = ({ createdBy }: StampedRow) => (createdBy ?? accountId) === accountId;
  const involvesOthers = hasMembers || rows.some((row) => !row.deleted && !isMine(row));
  // The family keeps a vehicle that is newer than the backup, and needs all of its fill-ups for a true economy.
  return involvesOthers && !isInArchive ? [] : rows.filter(isMine);
}

/** Restores on a device that has an account. The difference is written as edits, or the next pull would undo it. */
export async function restoreAsEdits(
  sql: Sql,
  archive: Archive,
  account: LocalAccount,
  onProgress?: OnProgress,
): Promise<void> {
  const syncedVehicles = await readSyncedVehicles(sql);
  const shared = (await readVehicles(sql)).filter(isShared);
  const current = await readAllRows(sql);
  const archived = new Map(archive.rows.map((row) => [rowKey(row), row]));

  const edits: Edit[] = [];
  for (const [id, rows] of groupedBy(current, (row) => row.vehicleId)) {
    const vehicle = {
      rows,
      synced: syncedVehicles.find(({ vehicleId }) => vehicleId === id),
      isInArchive: archived.has(rowKey({ id, vehicleId: id })),
      hasMembers: shared.some((other) => other.id === id),
    };
    for (const row of rowsInReach(vehicle, account.id)) {
      const data = archived.get(rowKey(row))?.data ?? null;
      if (JSON.stringify(data) !== JSON.stringify(row.data))
        edits.push({ ...row, data, byRestore: row.kind === 'vehicle' });
    }
  }
  await writeEdits(sql, edits, onProgress);

  const known = new Set(current.map(rowKey));
  const sharedIn = new Set(syncedVehicles.filter(({ role }) => role !== 'owner').map(({ vehicleId }) => vehicleId));
  await insertArchivedRows(
    sql,
    archive.rows.filter((row) => !known.has(rowKey(row)) && !sharedIn.has(row.vehicleId)),
    onProgress,
  );
}
