import type { Pool } from 'pg';
import { LIMITS } from '@contract/limits';
import type { Account, Cursor, ListedVehicle, PullResponse, ServedRow } from '@contract/wire';
import { type Queryable, transaction } from '../postgres';
import { rowsAfter } from './rows';

async function listVehicles(client: Queryable, account: Account): Promise<ListedVehicle[]> {
  const { rows } = await client.query<ListedVehicle>(
    `SELECT id, 'owner' AS role, revision FROM vehicles WHERE owner_id = $1`,
    [account.id],
  );
  return rows;
}

async function readPage(client: Queryable, account: Account, cursors: Cursor[]): Promise<PullResponse> {
  const vehicles = await listVehicles(client, account);
  const rows: ServedRow[] = [];
  for (const cursor of cursors) {
    const mayRead = vehicles.some(({ id, role }) => id === cursor.vehicleId && role !== 'removed');
    if (mayRead) rows.push(...(await rowsAfter(client, cursor, LIMITS.pullRows - rows.length)));
  }
  return { serverTime: Date.now(), vehicles, rows };
}

/** Rows are read in the same snapshot as the roles that allow them. */
export function servePull(pool: Pool, account: Account, cursors: Cursor[]): Promise<PullResponse> {
  if (cursors.length === 0) return readPage(pool, account, cursors);
  return transaction(
    pool,
    (client) => readPage(client, account, cursors),
    'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY',
  );
}
