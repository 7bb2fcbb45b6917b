import { verifyPurchase } from '@/api/billing';
import type { Http } from '@/api/client';
import type { Database } from '@/db/database';
import { writeEntitlement } from '@/db/entitlements';
import type { Secrets } from '@/services/secrets/secrets';
import type { Billing } from './billing';

interface TierDevice {
  database: Database;
  http: Http;
  secrets: Secrets;
  billing: Billing | null;
}

/** Tells the server of this device's purchase, and learns the account's tier: the only source that desktop has. */
export async function refreshAccountTier({ database, http, secrets, billing }: TierDevice): Promise<void> {
  const token = await secrets.readToken();
  if (!token) return;

  const receipt = await billing?.getReceipt().catch(() => null);
  const tier = await verifyPurchase(http, receipt ?? null);
  const isStillSignedIn = (await secrets.readToken()) === token;
  if (isStillSignedIn)
    await database.write((sql) => writeEntitlement(sql, 'account', { ...tier, lastVerifiedAt: Date.now() }));
}
