import type { Sql } from './database';

// The log as it was before the last restore, kept for one undo.

export async function hasSafetyCopy(sql: Sql): Promise<boolean> {
  return (await sql.query('SELECT id FROM safety_copy')).length > 0;
}

export async function writeSafetyCopy(sql: Sql, archive: string): Promise<void> {
  await sql.query('INSERT OR REPLACE INTO safety_copy (id, archive) VALUES (1, ?)', [archive]);
}

export async function removeSafetyCopy(sql: Sql): Promise<string | null> {
  const [copy] = await sql.query<{ archive: string }>('DELETE FROM safety_copy RETURNING archive');
  return copy?.archive ?? null;
}
