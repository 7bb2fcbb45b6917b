import { type Entitlement, freeEntitlement } from '@/domain/tier/entitlement';
import type { Sql } from './database';

/** The better of what this device's store and the account's server have said. */
export async function readEntitlement(sql: Sql): Promise<Entitlement> {
  const [entitlement] = await sql.query<Entitlement>(
    `SELECT tier, expires_at AS expiresAt, last_verified_at AS lastVerifiedAt
     FROM entitlements ORDER BY expires_at DESC`,
  );
  return entitlement ?? freeEntitlement();
}

export async function writeEntitlement(
  sql: Sql,
  source: 'store' | 'account',
  { tier, expiresAt, lastVerifiedAt }: Entitlement,
): Promise<void> {
  await sql.query(
    'INSERT OR REPLACE INTO entitlements (source, tier, expires_at, last_verified_at) VALUES (?, ?, ?, ?)',
    [source, tier, expiresAt, lastVerifiedAt],
  );
}
