import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { LIMITS } from '@contract/limits';
import { accountRoutes, signInRoutes } from './auth/routes';
import { requireSession } from './auth/sessions';
import { backupRoutes } from './backups/routes';
import { billingRoutes } from './billing/routes';
import type { ReceiptVerifier } from './billing/verifier';
import type { Mailer } from './mailer';
import { answerErrors, logRequests, requireFormat } from './middleware';
import { shareRoutes } from './shares/routes';
import { syncRoutes } from './sync/routes';

/** Everything that the server talks to. It keeps no state of its own, so any number can share one database. */
export interface ServerParts {
  pool: Pool;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  logger: Logger;
  codeSecret: string;
  trustedProxies?: number;
}

export function createApp(parts: ServerParts): Express {
  const { pool, logger, trustedProxies = 0 } = parts;
  const app = express().set('trust proxy', trustedProxies).set('etag', false);

  // Any origin may call, since a request is authorised by its token and never by a cookie.
  app.use(logRequests(logger), helmet(), cors({ maxAge: 86_400 }));
  app.get('/health', async (_request, response) => {
    await pool.query('SELECT');
    response.json({ status: 'ok' });
  });

  app.use(requireFormat, signInRoutes(parts));

  // A large body is read only once its sender is known. Backups are stored unparsed.
  app.use(requireSession(pool), backupRoutes(parts), express.json({ limit: LIMITS.pushBytes }));
  app.use(syncRoutes(parts), shareRoutes(parts), billingRoutes(parts), accountRoutes(parts));

  app.use(answerErrors(logger));
  return app;
}
