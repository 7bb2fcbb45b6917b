import { useMutation, useQuery } from '@tanstack/react-query';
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
import { useLogWrite } from './useGarage';
import { useProgress } from './useProgress';
import { useSettings } from './useSettings';

export function useCreateBackup() {
  const { database, files } = useApp();
  const settings = useSettings();
  return useMutation({
    async mutationFn() {
      const text = await database.read((sql) => createBackup(sql, settings));
      await files.shareText(fileName(['Brimlog', t('backup.title'), today()], 'json'), text, 'json');
    },
    onSuccess: () => useFlags.setState({ lastBackupAt: Date.now() }),
  });
}

/** Gives null if the driver picks nothing. */
export function usePickBackup() {
  const { files } = useApp();
  return useMutation({
    async mutationFn() {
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
    restore: useLogWrite((sql, archive: Archive) => restoreBackup(sql, archive, settings, onProgress)),
  };
}

/** Null when there is no restore to undo. */
export function useUndoRestore() {
  const { database } = useApp();
  const { data: canUndo } = useQuery({ queryKey: ['log', 'safetyCopy'], queryFn: () => database.read(hasSafetyCopy) });
  const undo = useLogWrite<void, void>(undoRestore);
  return canUndo ? undo : null;
}
