import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import { requestCode, verifyCode } from '@/api/auth';
import { createHttp } from '@/api/client';
import { rememberAccount } from '@/db/account';
import { countUnsent } from '@/db/logRows/outbox';
import type { FillUp } from '@/domain/log/entities';
import { saveLog } from '@/services/log/editLogs';
import { syncOnce } from '@/services/sync/syncOnce';
import { FAKE_CODE } from '../dev/fakeServer/accountRoutes';
import { fakeSecrets } from './fakeSecrets';
import { emptyDatabase } from './sqlite';
import { storedIn } from './storedLog';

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
    sync: () => syncOnce({ database, http, newId, signal: new AbortController().signal, changed: new Set() }),
  };
}

export type Device = Awaited<ReturnType<typeof aDevice>>;
