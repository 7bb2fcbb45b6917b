import { pushRows } from '@/api/sync';
import type { Sql } from '@/db/database';
import { markRefused, nextPush, stillCurrent } from '@/db/logRows/outbox';
import { takeAnsweredRows } from '@/db/logRows/stamped';
import { keepLastVehicleData, readSyncedVehicles, writeCursor, writeRole } from '@/db/vehicleSync';
import { isRefusal, Refusal } from '@/domain/log/refusal';
import { LIMITS } from '@contract/limits';
import type { StampedRow } from '@contract/rows';
import type { PushResult, ServedRow } from '@contract/wire';
import { applyUnlessCancelled, type SyncRun } from './context';
import { copyUnderNewIds } from './newIds';

/** A character of JavaScript's is at most three bytes of UTF-8. The rest is left for the envelope. */
const MOST_CHARACTERS = LIMITS.pushBytes / 3 - 1000;

function asManyAsFit<Row>(rows: Row[]): Row[] {
  return JSON.stringify(rows).length <= MOST_CHARACTERS ? rows : asManyAsFit(rows.slice(0, rows.length / 2));
}

/** Rows that this device has just stored need not be downloaded again, as long as nobody else's lie between them. */
async function stepCursorOver(sql: Sql, vehicleId: string, answered: ServedRow[]): Promise<void> {
  const held = new Set(answered.map((row) => row.revision));
  let revision = (await readSyncedVehicles(sql)).find((known) => known.vehicleId === vehicleId)?.revision ?? 0;
  while (held.has(revision + 1)) revision++;
  await writeCursor(sql, { vehicleId, revision });
}

async function applyResults(sql: Sql, vehicleId: string, sent: StampedRow[], results: PushResult[]): Promise<void> {
  // A row that was edited during its own push stays pending, and goes again.
  const current = await stillCurrent(sql, sent);
  const answered: ServedRow[] = [];
  for (const result of results.filter(({ id }) => current.has(id))) {
    if ('row' in result) answered.push(result.row);
    else await markRefused(sql, { vehicleId, id: result.id }, result.refused);
  }
  await keepLastVehicleData(sql);
  await takeAnsweredRows(sql, answered);
  await stepCursorOver(sql, vehicleId, answered);
}

async function send(run: SyncRun, vehicleId: string, owned: boolean, rows: StampedRow[]): Promise<void> {
  const { results } = await pushRows(run.http, { vehicleId, owned, rows }, run.signal);
  await applyUnlessCancelled(run, async (sql) => {
    if (owned) await writeRole(sql, vehicleId, 'owner');
    await applyResults(sql, vehicleId, rows, results);
  });

  const answeredIds = new Set(results.map(({ id }) => id));
  if (!rows.every(({ id }) => answeredIds.has(id))) throw new Refusal('partialAnswer');
}

/** Sends everything that can be sent. */
export async function pushPending(run: SyncRun): Promise<void> {
  for (let next = await run.database.read(nextPush); next; next = await run.database.read(nextPush)) {
    const { vehicleId, owned, rows } = next;
    run.changed.add(vehicleId);
    try {
      await send(run, vehicleId, owned, asManyAsFit(rows));
    } catch (error) {
      if (!owned && isRefusal(error, 'viewer')) {
        run.forbidden.add(vehicleId);
        await applyUnlessCancelled(run, (sql) => writeRole(sql, vehicleId, 'viewer'));
      } else if (owned && isRefusal(error, 'notOwner')) {
        await applyUnlessCancelled(run, (sql) => copyUnderNewIds(sql, vehicleId, run.newId));
      } else {
        throw error;
      }
    }
  }
}
