import type { Pool } from 'pg';
import { LIMITS } from '@contract/limits';
import { participantsSeenBy } from '@contract/sharing';
import type { Account, Cursor, ListedVehicle, PullResponse, ServedRow } from '@contract/wire';
import { type Queryable, transaction } from '../postgres';
import { invitationsTo, PARTICIPANTS_JSON } from '../shares/participants';
import { rowsAfter } from './rows';

async function listVehicles(client: Queryable, account: Account): Promise<ListedVehicle[]> {
  const { rows } = await client.query<ListedVehicle>({
    name: 'vehicles',
    text: `SELECT id, role, CASE role WHEN 'removed' THEN 0 ELSE revision END, ${PARTICIPANTS_JSON} AS participants
           FROM vehicles JOIN (
             SELECT id, 'owner' AS role FROM vehicles WHERE owner_id = $1
             UNION ALL
             SELECT vehicle_id, CASE status WHEN 'accepted' THEN role ELSE 'removed' END
             FROM participants WHERE account_id = $1
           ) AS mine USING (id)`,
    values: [account.id],
  });
  return rows.map((vehicle) => ({ ...vehicle, participants: participantsSeenBy(vehicle.role, vehicle.participants) }));
}

async function readPage(client: Queryable, account: Account, cursors: Cursor[]): Promise<PullResponse> {
  const vehicles = await listVehicles(client, account);
  const rows: ServedRow[] = [];
  for (const cursor of cursors) {
    const mayRead = vehicles.some(({ id, role }) => id === cursor.vehicleId && role !== 'removed');
    if (mayRead) rows.push(...(await rowsAfter(client, cursor, LIMITS.pullRows - rows.length)));
  }
  const invitations = (await invitationsTo(client, account.email)).map(({ invitation }) => invitation);
  return { serverTime: Date.now(), vehicles, invitations, rows };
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
