import type { Database } from '@/db/database';
import { type Edit, writeEdits } from '@/db/logRows/edit';
import { readVehicles } from '@/db/logRows/read';
import { writeSettings } from '@/db/settings';
import { defaultSettings } from '@/domain/settings/settings';
import { useFlags } from '@/store/flags';

/** Does nothing to a log that has a vehicle, so made-up rows never mix with real ones. */
export async function seedEmptyLog(database: Database, rows: Edit[]): Promise<void> {
  if ((await database.read(readVehicles)).length > 0) return;

  await database.write(async (sql) => {
    await writeSettings(sql, defaultSettings('US'));
    await writeEdits(sql, rows);
  });
  useFlags.setState({ onboardingDone: true });
}
