import { type Settings, settingsSchema } from '@/domain/settings/settings';
import type { Sql } from './database';

export async function readSettings(sql: Sql): Promise<Settings | null> {
  const [row] = await sql.query<{ data: string }>('SELECT data FROM settings');
  return row ? settingsSchema.parse(JSON.parse(row.data)) : null;
}

export async function writeSettings(sql: Sql, settings: Settings): Promise<void> {
  await sql.query('INSERT OR REPLACE INTO settings (id, data) VALUES (1, ?)', [JSON.stringify(settings)]);
}
