import type { Pool } from 'pg';
import type { Account } from '@contract/wire';
import { transaction } from '../postgres';

export function deleteAccount(pool: Pool, account: Account): Promise<void> {
  return transaction(pool, async (client) => {
    // These locks make a push that is under way finish first, and one that follows fail.
    await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [account.id]);
    await client.query('SELECT FROM vehicles WHERE owner_id = $1 ORDER BY id FOR UPDATE', [account.id]);
    await client.query('DELETE FROM log_rows USING vehicles WHERE vehicles.id = vehicle_id AND owner_id = $1', [
      account.id,
    ]);
    await client.query('DELETE FROM accounts WHERE id = $1', [account.id]);
  });
}
