import { setTimeout as sleep } from 'node:timers/promises';
import { HttpError } from '@contract/httpError';
import { type AccountTier, type Receipt, tierUntil } from '@contract/store';
import type { ServerParts } from '../app';
import { type PurchaseStatus, STORE_TIMEOUT_MS, type StoreVerifier } from './verifier';

const RECHECK_AFTER_MS = 24 * 60 * 60 * 1000;

interface Purchase {
  store: Receipt['store'];
  id: string;
}

/** Undefined if the store is down, slow, or one that this server has no keys for. */
async function ask<Answer>(
  { receiptVerifier, logger }: ServerParts,
  store: Purchase['store'],
  question: (verifier: StoreVerifier) => Promise<Answer>,
) {
  const verifier = receiptVerifier[store];
  const patience = sleep(STORE_TIMEOUT_MS, undefined, { ref: false });
  const answer = verifier && (await Promise.race([question(verifier), patience]).catch(() => undefined));
  // The store's own error is left out, since it can quote the token.
  if (answer === undefined) logger.warn({ store }, 'store did not answer');
  return answer;
}

/** The first account to bring a purchase keeps it. */
async function recordStatus(
  { pool }: ServerParts,
  accountId: string,
  { store, id }: Purchase,
  status: PurchaseStatus,
): Promise<void> {
  const { rowCount } = await pool.query(
    `INSERT INTO purchases (store, id, account_id, expires_at, checked_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (store, id) DO UPDATE SET expires_at = $4, checked_at = $5 WHERE purchases.account_id = $3`,
    [store, id, accountId, status.expiresAt, Date.now()],
  );
  if (rowCount === 0) throw new HttpError(409, 'That purchase belongs to another account.');
  if (!status.replaces) return;

  await pool.query(
    `INSERT INTO purchases (store, id, account_id, expires_at, checked_at, is_replaced) VALUES ($1, $2, $3, 0, 0, true)
     ON CONFLICT (store, id) DO UPDATE SET is_replaced = true`,
    [store, status.replaces, accountId],
  );
}

async function purchasesOf({ pool }: ServerParts, accountId: string) {
  const { rows } = await pool.query<Purchase & { expiresAt: number; checkedAt: number }>(
    `SELECT store, id, expires_at::float8 AS "expiresAt", checked_at::float8 AS "checkedAt"
     FROM purchases WHERE account_id = $1 AND NOT is_replaced`,
    [accountId],
  );
  return rows;
}

async function cachedTier(parts: ServerParts, accountId: string): Promise<AccountTier> {
  return tierUntil((await purchasesOf(parts, accountId)).map(({ expiresAt }) => expiresAt));
}

export async function claimPurchase(
  parts: ServerParts,
  accountId: string,
  { store, token }: Receipt,
): Promise<AccountTier> {
  const found = await ask(parts, store, async (verifier) => {
    const id = await verifier.identify(token);
    const status = id === null ? null : await verifier.statusOf(id);
    return id && status ? { id, status } : null;
  });
  if (found === null) throw new HttpError(400, 'That is not a purchase of Brimlog Plus.');
  if (found) await recordStatus(parts, accountId, { store, id: found.id }, found.status);
  return cachedTier(parts, accountId);
}

/** Asks the store again about what has expired or is a day old. While the store is down, the last answer holds. */
export async function tierOf(parts: ServerParts, accountId: string): Promise<AccountTier> {
  async function recheck(purchase: Purchase) {
    const status = await ask(parts, purchase.store, (verifier) => verifier.statusOf(purchase.id));
    if (status !== undefined) await recordStatus(parts, accountId, purchase, status ?? { expiresAt: 0 });
  }

  const purchases = await purchasesOf(parts, accountId);
  await Promise.all(
    purchases
      .filter(({ expiresAt, checkedAt }) => Math.min(expiresAt, checkedAt + RECHECK_AFTER_MS) <= Date.now())
      .map(recheck),
  );
  return cachedTier(parts, accountId);
}
