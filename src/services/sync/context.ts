import type { Http } from '@/api/client';
import type { Database, Sql } from '@/db/database';

/** What syncing needs of the running app. */
export interface SyncDevice {
  database: Database;
  http: Http;
  newId: () => string;
}

export interface SyncRun extends SyncDevice {
  signal: AbortSignal;
  /** Collects the ids of the vehicles that the run has changed on this device. */
  changed: Set<string>;
  /** The vehicles whose push got a 403. They stay read-only for the rest of the run, whatever a pull says. */
  forbidden: Set<string>;
}

export function newRun(device: SyncDevice, signal: AbortSignal): SyncRun {
  return { ...device, signal, changed: new Set(), forbidden: new Set() };
}

/** Stores a response, unless the run was cancelled while it was on its way. */
export function applyUnlessCancelled<Result>(run: SyncRun, apply: (sql: Sql) => Promise<Result>): Promise<Result> {
  return run.database.write((sql) => {
    if (run.signal.aborted) throw new Error('The sync was cancelled.');
    return apply(sql);
  });
}
