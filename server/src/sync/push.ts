import type { Pool, PoolClient } from 'pg';
import { mergePush, requirePushRight, tombstonesFor } from '@contract/merge';
import type { Account, Push, PushResult } from '@contract/wire';
import { type Queryable, transaction } from '../postgres';
import { lockVehicle } from './lock';
import { liveRows, rowsWithIds, storeRows } from './rows';

async function involvesOthers(client: Queryable, vehicleId: string, account: Account): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT FROM participants WHERE vehicle_id = $1 AND status != 'removed'
     UNION ALL SELECT FROM log_rows WHERE vehicle_id = $1 AND created_by != $2 AND data IS NOT NULL
     LIMIT 1`,
    [vehicleId, account.id],
  );
  return rowCount === 1;
}

/** The first push of a vehicle makes its sender the owner. */
async function lockOrClaim(client: PoolClient, { vehicleId, owned }: Push, account: Account) {
  const locked = await lockVehicle(client, vehicleId, account);
  if (locked.role !== null || !owned) return locked;

  await client.query('INSERT INTO vehicles (id, owner_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    vehicleId,
    account.id,
  ]);
  return lockVehicle(client, vehicleId, account);
}

export function acceptPush(pool: Pool, account: Account, push: Push): Promise<PushResult[]> {
  const { vehicleId, owned, rows } = push;
  return transaction(pool, async (client) => {
    const { role, revision } = await lockOrClaim(client, push, account);
    requirePushRight(role, owned);

    const merged = mergePush(push, {
      role,
      revision,
      accountId: account.id,
      stored: await rowsWithIds(client, vehicleId, [vehicleId, ...rows.map(({ id }) => id)]),
      involvesOthers: rows.some(({ byRestore }) => byRestore) && (await involvesOthers(client, vehicleId, account)),
    });
    await storeRows(client, vehicleId, merged.accepted);
    if (merged.deletesVehicle)
      await storeRows(client, vehicleId, tombstonesFor(await liveRows(client, vehicleId), merged.revision));
    return merged.results;
  });
}
