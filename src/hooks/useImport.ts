import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { CsvFile, FileChoices } from '@/domain/csv/sheet';
import type { ImportPlan } from '@/domain/import/plan';
import { t } from '@/i18n';
import { commitImport, previewImport, readCsvFiles, undoImport } from '@/services/log/importLogs';
import { useApp } from './useApp';
import { useLogWrite } from './useGarage';
import { useProgress } from './useProgress';
import { useSettings } from './useSettings';

export function usePickCsvFiles() {
  const { files } = useApp();
  return useMutation({ mutationFn: () => files.pick({ multiple: true }).then(readCsvFiles) });
}

/** An import of these files, from its preview through the driver's changes to its commit and undo. */
export function useImport(picked: CsvFile[]) {
  const { database, newId } = useApp();
  const settings = useSettings();
  const [progress, onProgress] = useProgress();
  const [importId] = useState(newId);
  const [files, setFiles] = useState(picked);
  const [targets, setTargets] = useState(new Map<string, string>());

  const preview = useQuery({
    queryKey: ['import', importId, files.map(({ choices }) => choices), [...targets]],
    async queryFn() {
      await onProgress(0);
      return previewImport(
        database,
        { files, targets },
        { settings, newId, onProgress, defaultName: t('transfer.defaultName') },
      );
    },
    placeholderData: (previous) => previous,
    gcTime: 0,
  });

  return {
    preview,
    progress,
    commit: useLogWrite(async (sql, plan: ImportPlan) => {
      await onProgress(0);
      await commitImport(sql, plan, onProgress);
    }),
    undo: useLogWrite(undoImport),
    sendTo: (key: string, target: string) => setTargets(new Map(targets).set(key, target)),
    changeFile: (changed: number, choices: FileChoices) =>
      setFiles(
        files.map((file, index) => (index === changed ? { ...file, choices: { ...file.choices, ...choices } } : file)),
      ),
  };
}
