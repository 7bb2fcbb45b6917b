import type { Sql } from './database';

/** Applied in order. SQLite's `user_version` counts how many a database has had. */
const MIGRATIONS = [
  `
  CREATE TABLE log_rows (
    vehicle_id TEXT NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('vehicle', 'fillUp', 'record')),
    updated_at INTEGER NOT NULL,
    created_by TEXT,
    pending INTEGER NOT NULL,
    refused TEXT,
    by_restore INTEGER NOT NULL DEFAULT 0,
    deleted INTEGER NOT NULL,
    data TEXT,
    PRIMARY KEY (vehicle_id, id),
    CHECK (deleted = (data IS NULL))
  );
  CREATE INDEX live_log_rows ON log_rows (kind, vehicle_id) WHERE NOT deleted;
  CREATE INDEX pending_log_rows ON log_rows (vehicle_id, kind DESC) WHERE pending;

  CREATE TABLE vehicle_sync (
    vehicle_id TEXT PRIMARY KEY,
    role TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    participants TEXT NOT NULL DEFAULT '[]',
    -- The vehicle before someone else deleted it, for showing and exporting the unsent logs that it leaves.
    last_data TEXT
  );

  CREATE TABLE account (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL,
    sync_enabled INTEGER NOT NULL,
    invitations TEXT NOT NULL DEFAULT '[]',
    clock_offset INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE entitlements (
    source TEXT PRIMARY KEY,
    tier TEXT NOT NULL,
    expires_at INTEGER,
    last_verified_at INTEGER NOT NULL
  );

  CREATE TABLE safety_copy (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    archive TEXT NOT NULL
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    data TEXT NOT NULL
  );
  `,
];

export async function migrate(sql: Sql): Promise<void> {
  const [version] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const applied = version?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new Error('The database was written by a newer Brimlog.');
  if (applied === MIGRATIONS.length) return;

  for (const migration of MIGRATIONS.slice(applied)) await sql.script(migration);
  await sql.script(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
