import { requestAccountDeletion, revokeSession } from '@/api/auth';
import { forgetAccount, readAccount, rememberAccount, writeSyncEnabled } from '@/db/account';
import type { Sql } from '@/db/database';
import { writeEntitlement } from '@/db/entitlements';
import { eraseAllRows, eraseVehicle } from '@/db/logRows/erase';
import { removeSafetyCopy } from '@/db/safetyCopy';
import { readSyncedVehicles } from '@/db/vehicleSync';
import { freeEntitlement } from '@/domain/tier/entitlement';
import type { Secrets } from '@/services/secrets/secrets';
import type { Session } from '@contract/wire';
import type { SyncDevice } from './context';
import { copyUnderNewIds } from './newIds';
import type { SyncScheduler } from './scheduler';

interface AccountDevice extends SyncDevice {
  secrets: Secrets;
  sync: SyncScheduler;
}

/** What to do with a log that belongs to another account than the one signing in. */
export type Handover = 'copy' | 'remove';

function dropAccountTier(sql: Sql): Promise<void> {
  return writeEntitlement(sql, 'account', freeEntitlement());
}

/** Leaves the log belonging to no account. Vehicles that were shared with the old one go either way. */
async function detachFromAccount(sql: Sql, handover: Handover, newId: () => string): Promise<void> {
  if (handover === 'remove') await eraseAllRows(sql);
  for (const { vehicleId, role } of await readSyncedVehicles(sql)) {
    if (role === 'owner') await copyUnderNewIds(sql, vehicleId, newId);
    else await eraseVehicle(sql, vehicleId);
  }
  await removeSafetyCopy(sql);
  await forgetAccount(sql);
  await dropAccountTier(sql);
}

export async function enterSession(
  { database, secrets, sync, newId }: AccountDevice,
  session: Session,
  handover: Handover,
): Promise<void> {
  // In this order, no crash can leave one account's token beside another's log.
  await secrets.clearToken();
  await database.write(async (sql) => {
    sync.cancel();
    const previous = await readAccount(sql);
    if (previous && previous.id !== session.account.id) await detachFromAccount(sql, handover, newId);
    await rememberAccount(sql, session.account);
  });
  await secrets.writeToken(session.token);
}

export async function switchSync({ database, sync }: AccountDevice, isEnabled: boolean): Promise<void> {
  sync.cancel();
  await database.write((sql) => writeSyncEnabled(sql, isEnabled));
}

/** Keeps the log and its unsent changes. Works with no network, leaving the session to lapse on the server. */
export async function signOut(device: AccountDevice): Promise<void> {
  await switchSync(device, false);
  if (await device.secrets.readToken()) await revokeSession(device.http).catch(() => undefined);
  await device.secrets.clearToken();
  await device.database.write(dropAccountTier);
}

/** Deletes the account on the server. The driver's own vehicles stay on this device. */
export async function closeAccount({ database, http, secrets, sync, newId }: AccountDevice): Promise<void> {
  await requestAccountDeletion(http);
  await secrets.clearToken();
  sync.cancel();
  await database.write((sql) => detachFromAccount(sql, 'copy', newId));
}
