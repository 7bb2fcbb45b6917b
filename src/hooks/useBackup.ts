import { useMutation, useQuery } from '@tanstack/react-query';
import { downloadBackup, uploadBackup } from '@/api/backups';
import { hasSafetyCopy } from '@/db/safetyCopy';
import { type Archive, readArchive } from '@/domain/backup/archive';
import { decode } from '@/domain/csv/lines';
import { Refusal } from '@/domain/log/refusal';
import { today } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { createBackup, restoreBackup, undoRestore } from '@/services/backup/backup';
import { fileName } from '@/services/files/files';
import { useFlags } from '@/store/flags';
import { LIMITS } from '@contract/limits';
import { useApp } from './useApp';
import { useReplacingWrite } from './useGarage';
import { useProgress } from './useProgress';
import { useSettings } from './useSettings';

const CLOUD_NAME = 'latest';

export type BackupPlace = 'file' | 'cloud';

export function useCreateBackup() {
  const { database, files, http } = useApp();
  const settings = useSettings();
  return useMutation({
    async mutationFn(place: BackupPlace) {
      const text = await database.read((sql) => createBackup(sql, settings));
      if (place === 'cloud') await uploadBackup(http, CLOUD_NAME, text);
      else await files.shareText(fileName(['Brimlog', t('backup.title'), today()], 'json'), text, 'json');
    },
    onSuccess: () => useFlags.setState({ lastBackupAt: Date.now() }),
  });
}

/** Gives null if the driver picks nothing. */
export function usePickBackup() {
  const { files, http } = useApp();
  return useMutation({
    async mutationFn(place: BackupPlace) {
      if (place === 'cloud') return readArchive(await downloadBackup(http, CLOUD_NAME));

      const [file] = await files.pick({ multiple: false });
      if (!file) return null;
      if (file.size > LIMITS.backupBytes) throw new Refusal('backupTooLarge');
      return readArchive(decode(await file.read()));
    },
  });
}

export function useRestore() {
  const settings = useSettings();
  const [progress, onProgress] = useProgress();
  return {
    progress,
    restore: useReplacingWrite((sql, archive: Archive) => restoreBackup(sql, archive, settings, onProgress)),
  };
}

/** Null when there is no restore to undo. */
export function useUndoRestore() {
  const { database } = useApp();
  const { data: canUndo } = useQuery({ queryKey: ['log', 'safetyCopy'], queryFn: () => database.read(hasSafetyCopy) });
  const undo = useReplacingWrite(undoRestore);
  return canUndo ? undo : null;
}
