import { useMutation, useQueryClient } from '@tanstack/react-query';
import { CSV_EXPORTS, type ExportKind } from '@/domain/csv/ownFormat';
import type { Vehicle } from '@/domain/log/entities';
import { today } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { fileName } from '@/services/files/files';
import { logbookQuery } from './queries';
import { useApp } from './useApp';

export function useExport(vehicles: Vehicle[]) {
  const { database, files } = useApp();
  const queryClient = useQueryClient();
  const names = vehicles.length === 1 ? vehicles.map(({ name }) => name) : [];

  return useMutation({
    async mutationFn(kind: ExportKind) {
      const logbooks = await Promise.all(vehicles.map(({ id }) => queryClient.fetchQuery(logbookQuery(database, id))));
      const csv = CSV_EXPORTS[kind](logbooks.filter((logbook) => logbook !== null));
      await files.shareText(fileName(['Brimlog', ...names, t(`transfer.kinds.${kind}`), today()], 'csv'), csv, 'csv');
    },
  }).mutateAsync;
}
