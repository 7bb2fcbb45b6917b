import { pullRows } from '@/api/sync';
import { writeClockOffset, writeInvitations } from '@/db/account';
import type { Sql } from '@/db/database';
import { syncVehicleAfresh } from '@/db/logRows/outbox';
import { takePulledRows } from '@/db/logRows/stamped';
import {
  keepLastVehicleData,
  readSyncedVehicles,
  type SyncedVehicle,
  writeCursor,
  writeParticipants,
  writeRole,
} from '@/db/vehicleSync';
import { groupedBy } from '@/domain/log/groups';
import { Refusal } from '@/domain/log/refusal';
import { LIMITS } from '@contract/limits';
import { type Cursor, type ListedVehicle, type PullResponse, sinceParameter } from '@contract/wire';
import { applyUnlessCancelled, type SyncRun } from './context';
import { copyUnderNewIds } from './newIds';

async function applyRoles(sql: Sql, run: SyncRun, listed: ListedVehicle[]): Promise<void> {
  const known = new Map((await readSyncedVehicles(sql)).map((vehicle) => [vehicle.vehicleId, vehicle]));
  for (const vehicle of listed) {
    const { id, participants } = vehicle;
    const role = vehicle.role === 'editor' && run.forbidden.has(id) ? 'viewer' : vehicle.role;
    const before = known.get(id);
    if (before?.role === role && before.participantsJson === JSON.stringify(participants)) continue;
    // Rows held as our own under an id that is someone else's, as after importing their export.
    if (role !== 'owner' && (before?.role ?? 'owner') === 'owner') await copyUnderNewIds(sql, id, run.newId);
    // A share that has ended is of interest only to a device that still has its copy.
    if (role !== 'removed' || before) await writeRole(sql, id, role);
    await writeParticipants(sql, vehicle);
    run.changed.add(id);
  }
}

/** Saves a page's rows and cursors together, and gives what the device then knows. */
async function applyPage(sql: Sql, run: SyncRun, page: PullResponse): Promise<SyncedVehicle[]> {
  await applyRoles(sql, run, page.vehicles);
  await writeInvitations(sql, page.invitations);
  await keepLastVehicleData(sql);
  await takePulledRows(sql, page.rows);
  for (const [vehicleId, rows] of groupedBy(page.rows, (row) => row.vehicleId)) {
    await writeCursor(sql, { vehicleId, revision: Math.max(...rows.map(({ revision }) => revision)) });
    run.changed.add(vehicleId);
  }

  for (const vehicle of await readSyncedVehicles(sql)) {
    const listed = page.vehicles.find(({ id }) => id === vehicle.vehicleId);
    const hasGoneBack = listed
      ? listed.role !== 'removed' && listed.revision < vehicle.revision
      : vehicle.role === 'owner';
    if (hasGoneBack) await syncVehicleAfresh(sql, vehicle);
  }
  return readSyncedVehicles(sql);
}

/** Downloads until every vehicle, shared ones included, has caught up. Absence from an answer never deletes anything. */
export async function pullChanges(run: SyncRun): Promise<void> {
  let behind: Cursor[] = [];
  let isListWhole: boolean;
  do {
    const asked = behind.slice(0, LIMITS.pullVehicles);
    const page = await pullRows(run.http, asked, run.signal);
    const clockOffset = page.serverTime - Date.now();
    const known = await applyUnlessCancelled(run, async (sql) => {
      await writeClockOffset(sql, clockOffset);
      return applyPage(sql, run, page);
    });

    const latest = new Map(page.vehicles.map(({ id, revision }) => [id, revision]));
    const readable = known.filter(({ role }) => role !== 'removed');
    isListWhole = readable.every(({ vehicleId }) => latest.has(vehicleId));
    behind = readable.filter(({ vehicleId, revision }) => revision < (latest.get(vehicleId) ?? 0));
    const isStuck = behind.length > 0 && sinceParameter(behind.slice(0, LIMITS.pullVehicles)) === sinceParameter(asked);
    if (isStuck) throw new Refusal('partialAnswer');
  } while (behind.length > 0);

  if (!isListWhole) throw new Refusal('partialAnswer');
}
