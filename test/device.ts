import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import { requestCode, verifyCode } from '@/api/auth';
import { verifyPurchase } from '@/api/billing';
import { createHttp } from '@/api/client';
import { acceptShare, sendInvite } from '@/api/shares';
import { rememberAccount } from '@/db/account';
import { countUnsent } from '@/db/logRows/outbox';
import { type Archive, readArchive } from '@/domain/backup/archive';
import type { FillUp } from '@/domain/log/entities';
import { createBackup, restoreBackup } from '@/services/backup/backup';
import { saveLog } from '@/services/log/editLogs';
import { newRun } from '@/services/sync/context';
import { syncOnce } from '@/services/sync/syncOnce';
import type { Invite } from '@contract/wire';
import { FAKE_CODE } from '../dev/fakeServer/accountRoutes';
import type { FakeServer } from '../dev/fakeServer/fakeServer';
import { aFillUp, METRIC, VEHICLE_ID } from './builders';
import { fakeReceipt } from './fakeBilling';
import { fakeSecrets } from './fakeSecrets';
import { emptyDatabase } from './sqlite';
import { storedIn, storeLog } from './storedLog';

export const OWNER_EMAIL = 'owner@example.com';

/** A signed-in device with no screens: the real sync engine on real SQLite. */
export async function aDevice(
  server: { adapter: AxiosAdapter },
  { email = OWNER_EMAIL, newId = (): string => randomUUID() } = {},
) {
  const database = await emptyDatabase();
  const secrets = fakeSecrets();
  const http = createHttp({ adapter: server.adapter }, secrets.readToken);
  const { requestId } = await requestCode(http, email);
  const { token, account } = await verifyCode(http, { requestId, code: FAKE_CODE, displayName: email.split('@')[0] });
  await secrets.writeToken(token);
  await database.write((sql) => rememberAccount(sql, account));

  return {
    database,
    secrets,
    http,
    newId,
    account,
    stored: storedIn(database),
    unsent: () => database.read(countUnsent),
    save: (fillUp: FillUp) => database.write((sql) => saveLog(sql, 'fillUp', fillUp)),
    backUp: () => database.read((sql) => createBackup(sql, METRIC)).then(readArchive),
    restore: (archive: Archive) => database.write((sql) => restoreBackup(sql, archive, METRIC)),
    sync: () => syncOnce(newRun({ database, http, newId }, new AbortController().signal)),
  };
}

export type Device = Awaited<ReturnType<typeof aDevice>>;

export const MEMBER_EMAIL = 'member@example.com';

/** A paying owner's Civic with one fill-up, and another account's device that has been invited to it. */
export async function anInvitation(server: FakeServer, role: Invite['role'] = 'editor') {
  const owner = await aDevice(server);
  const member = await aDevice(server, { email: MEMBER_EMAIL });
  await storeLog(owner.database, { plan: 'paid', fillUps: [aFillUp()] });
  await storeLog(member.database, { vehicles: [] });
  await owner.sync();
  await verifyPurchase(owner.http, fakeReceipt('paid', 'purchase'));
  await sendInvite(owner.http, { vehicleId: VEHICLE_ID, email: MEMBER_EMAIL, role });
  return { owner, member };
}

export async function aFamily(server: FakeServer, role?: Invite['role']) {
  const { owner, member } = await anInvitation(server, role);
  await acceptShare(member.http, VEHICLE_ID);
  await member.sync();
  await owner.sync();
  return { owner, member };
}
