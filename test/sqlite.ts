import initSqlJs from 'sql.js';
import { type Database, openDatabase, type Sql, type SqlValue } from '@/db/database';

/** Real SQLite, in memory. */
export async function connectToMemory(): Promise<Sql> {
  const connection = new (await initSqlJs()).Database();
  return {
    async query<Row>(statement: string, parameters: SqlValue[] = []) {
      const rows: Row[] = [];
      connection.each(
        statement,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
    async script(statements) {
      connection.run(statements);
    },
  };
}

export async function emptyDatabase(): Promise<Database> {
  return openDatabase(await connectToMemory());
}
