import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

/** `DATABASE_URL`, or else the PostgreSQL on this machine as the current user. */
const SERVER_URL = String(process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost/postgres`);

async function administer(statement: string) {
  const client = new Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 3000 });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** Gives the address of a database of this name, made if there is none. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await administer(`SELECT FROM pg_database WHERE datname = '${name}'`);
  if (rowCount === 0) await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return Object.assign(new URL(SERVER_URL), { pathname: name }).href;
}

export async function scratchDatabase() {
  const name = `brimlog_test_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
