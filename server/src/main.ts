import { once } from 'node:events';
import { pino } from 'pino';
import { createApp } from './app';
import { connectToStores } from './billing/stores';
import { readConfig } from './config';
import { smtpMailer } from './mailer';
import { openPool } from './postgres';
import { sweepExpired } from './sweep';

const SWEEP_EVERY_MS = 60 * 60 * 1000;
const SHUTDOWN_GRACE_MS = 10_000;

async function main() {
  const config = readConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const pool = await openPool(config.DATABASE_URL, logger);
  const server = createApp({
    pool,
    logger,
    mailer: smtpMailer(config.SMTP_URL, config.MAIL_FROM),
    receiptVerifier: connectToStores(config),
    codeSecret: config.CODE_SECRET,
    trustedProxies: config.TRUSTED_PROXIES,
  }).listen(config.PORT);
  const sweeper = setInterval(() => void sweepExpired(pool).catch(() => logger.warn('sweep failed')), SWEEP_EVERY_MS);
  await once(server, 'listening');
  logger.info({ address: server.address() }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  clearInterval(sweeper);
  const grace = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await once(server.close(), 'close');
  clearTimeout(grace);
  await pool.end();
  logger.info('stopped');
}

main().catch((error: unknown) => {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
});
