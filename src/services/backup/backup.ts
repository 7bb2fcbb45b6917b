import { readAccount } from '@/db/account';
import type { Sql } from '@/db/database';
import { eraseAllRows } from '@/db/logRows/erase';
import { insertArchivedRows, readOwnedRowsJson } from '@/db/logRows/stamped';
import { removeSafetyCopy, writeSafetyCopy } from '@/db/safetyCopy';
import { writeSettings } from '@/db/settings';
import { type Archive, archiveText, readArchive } from '@/domain/backup/archive';
import type { OnProgress } from '@/domain/log/batches';
import type { Settings } from '@/domain/settings/settings';
import { restoreAsEdits } from './restoreAsEdits';

export async function createBackup(sql: Sql, settings: Settings): Promise<string> {
  return archiveText(settings, await readOwnedRowsJson(sql));
}

async function replaceLog(sql: Sql, archive: Archive, onProgress?: OnProgress): Promise<void> {
  await writeSettings(sql, archive.settings);
  const account = await readAccount(sql);
  if (account) return restoreAsEdits(sql, archive, account, onProgress);

  // Rows keep the archive's own stamps, so that an old backup cannot roll the server back after a later sign-in.
  await eraseAllRows(sql);
  await insertArchivedRows(sql, archive.rows, onProgress);
}

export async function restoreBackup(
  sql: Sql,
  archive: Archive,
  current: Settings,
  onProgress?: OnProgress,
): Promise<void> {
  await writeSafetyCopy(sql, await createBackup(sql, current));
  await replaceLog(sql, archive, onProgress);
}

export async function undoRestore(sql: Sql): Promise<void> {
  const copy = await removeSafetyCopy(sql);
  if (copy) await replaceLog(sql, readArchive(copy));
}
