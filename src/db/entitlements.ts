import { type Entitlement, freeEntitlement } from '@/domain/tier/entitlement';
import type { Sql } from './database';

export async function readEntitlement(sql: Sql): Promise<Entitlement> {
  const [entitlement] = await sql.query<Entitlement>(
    'SELECT tier, expires_at AS expiresAt, last_verified_at AS lastVerifiedAt FROM entitlements',
  );
  return entitlement ?? freeEntitlement();
}

export async function writeEntitlement(sql: Sql, { tier, expiresAt, lastVerifiedAt }: Entitlement): Promise<void> {
  await sql.query(
    `INSERT OR REPLACE INTO entitlements (source, tier, expires_at, last_verified_at) VALUES ('store', ?, ?, ?)`,
    [tier, expiresAt, lastVerifiedAt],
  );
}
