import type { Sql } from '@/db/database';
import { eraseAllRows, insertStampedRows, readOwnedRowsJson } from '@/db/logRows/stamped';
import { takeSafetyCopy, writeSafetyCopy } from '@/db/safetyCopy';
import { writeSettings } from '@/db/settings';
import { type Archive, archiveText, readArchive } from '@/domain/backup/archive';
import type { OnProgress } from '@/domain/log/batches';
import type { Settings } from '@/domain/settings/settings';

export async function createBackup(sql: Sql, settings: Settings): Promise<string> {
  return archiveText(settings, await readOwnedRowsJson(sql));
}

/** Rows keep the archive's own stamps, so an old backup can never roll a server back later. */
async function replaceLog(sql: Sql, archive: Archive, onProgress?: OnProgress): Promise<void> {
  await eraseAllRows(sql);
  await insertStampedRows(sql, archive.rows, onProgress);
  await writeSettings(sql, archive.settings);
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
  const copy = await takeSafetyCopy(sql);
  if (copy) await replaceLog(sql, readArchive(copy));
}
