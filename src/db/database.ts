import { migrate } from './migrations';

export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface Sql {
  /** Runs one statement and gives the rows that it returns, if any. */
  query<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs any number of statements that take no parameters. */
  script(statements: string): Promise<void>;
}

type Work<Result> = (sql: Sql) => Promise<Result>;

export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Runs the work in one transaction: all of it is stored, or none. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

async function inTransaction<Result>(sql: Sql, work: Work<Result>): Promise<Result> {
  await sql.script('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its complaint about that would hide the cause.
    await sql.script('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Brings the schema up to date, and puts all access in one queue: on a single connection, overlapping transactions
 * would commit or roll back each other's rows.
 */
export async function openDatabase(sql: Sql): Promise<Database> {
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(work: Work<Result>): Promise<Result> {
    const result = queue.then(() => work(sql));
    queue = result.catch(() => undefined);
    return result;
  }

  await inTransaction(sql, migrate);
  return { read: enqueue, write: (work) => enqueue(() => inTransaction(sql, work)) };
}
