import { pino } from 'pino';
import { fakeStoreVerifier } from '@test/fakeStoreVerifier';
import { createApp, type ServerParts } from '../../server/src/app';
import type { Mail, Mailer } from '../../server/src/mailer';
import { openPool } from '../../server/src/postgres';

/** The real server, with a stand-in for the stores, and its mail handed to a callback instead of being sent. */
export async function createDevApp(
  databaseUrl: string,
  onMail: (mail: Mail) => unknown,
  parts: Partial<ServerParts> = {},
) {
  const logger = pino({ level: 'error' });
  const pool = await openPool(databaseUrl, logger);
  const mailer: Mailer = {
    async send(mail) {
      await onMail(mail);
    },
  };
  return {
    pool,
    app: createApp({
      pool,
      mailer,
      logger,
      receiptVerifier: { google: fakeStoreVerifier() },
      codeSecret: 'development only',
      ...parts,
    }),
  };
}

export function codeIn(mail: Mail | undefined): string {
  return /\d{8}/.exec(mail?.text ?? '')?.[0] ?? '';
}
