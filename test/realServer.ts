import { scratchDatabase } from '../dev/server/database';
import { codeIn, createDevApp } from '../dev/server/devApp';
import type { ServerParts } from '../server/src/app';
import type { Mail } from '../server/src/mailer';
import { serveOnLoopback } from './loopback';

/** The real server on a loopback port, with a PostgreSQL database of its own. */
export async function startRealServer(parts?: Partial<ServerParts>) {
  const database = await scratchDatabase();
  const mails: Mail[] = [];
  const { app, pool } = await createDevApp(database.url, (mail) => mails.push(mail), parts);
  const { url, close } = await serveOnLoopback(app);

  return {
    pool,
    mails,
    address: { baseURL: url },
    async codeFor(email: string) {
      // Tests sign in far more often than a person may.
      await pool.query('DELETE FROM rate_limits');
      return codeIn(mails.findLast(({ to }) => to === email));
    },
    async stop() {
      close();
      await pool.end();
      await database.drop();
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
