import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

export type Queryable = Pool | PoolClient;

/** Any number will do, as long as every process uses the same one. */
const MIGRATION_LOCK = 7_001;

export async function transaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
  begin = 'BEGIN',
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(begin);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/** Connects and brings the schema up to date. Processes that start together take turns. */
export async function openPool(databaseUrl: string, logger: Logger): Promise<Pool> {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  // Unheard, a lost connection would end the process. The query in hand fails, and the pool opens another.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', ({ message }) => logger.warn({ message }, 'database connection lost')),
  );

  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const dir = path.join(__dirname, '../migrations');
    await runner({
      dbClient: client,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: (line) => logger.debug(line),
    });
  } finally {
    // Closing the connection also frees the lock.
    client.release(true);
  }
  return pool;
}
