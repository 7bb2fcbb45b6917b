import type { Database } from './database';

/** Empties every table, leaving no tombstones. Only the subscription stays, since it has still been paid for. */
export async function wipeDatabase(database: Database): Promise<void> {
  await database.write(async (sql) => {
    const tables = await sql.query<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name != 'entitlements'`,
    );
    for (const { name } of tables) await sql.script(`DELETE FROM ${name}`);
  });
  // Deleted rows stay readable in the file's free pages until it is rebuilt, which no transaction may do.
  await database.read((sql) => sql.script('VACUUM'));
}
