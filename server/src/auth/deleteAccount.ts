import type { Pool } from 'pg';
import { anonymised } from '@contract/merge';
import type { Account } from '@contract/wire';
import { transaction } from '../postgres';
import { rowsAddedBy, storeRows } from '../sync/rows';

/** Sessions, purchases and backups go with the account's own row. */
export function deleteAccount(pool: Pool, account: Account): Promise<void> {
  return transaction(pool, async (client) => {
    // These locks make a push that is under way finish first, and one that follows fail.
    await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [account.id]);
    const { rows: vehicles } = await client.query<{ id: string; owner_id: string | null; revision: number }>(
      `SELECT * FROM vehicles WHERE owner_id = $1 OR id IN (SELECT vehicle_id FROM participants WHERE account_id = $1)
       ORDER BY id FOR UPDATE`,
      [account.id],
    );

    for (const { id, owner_id: ownerId, revision } of vehicles) {
      if (ownerId === account.id) {
        await client.query('DELETE FROM log_rows WHERE vehicle_id = $1', [id]);
        await client.query(`UPDATE participants SET status = 'removed' WHERE vehicle_id = $1`, [id]);
      } else {
        await storeRows(client, id, anonymised(await rowsAddedBy(client, id, account.id), revision));
      }
    }
    await client.query('DELETE FROM participants WHERE email = $1', [account.email]);
    await client.query('DELETE FROM accounts WHERE id = $1', [account.id]);
  });
}
