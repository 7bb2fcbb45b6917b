import { useQueryClient } from '@tanstack/react-query';
import { CSV_EXPORTS, type ExportKind } from '@/domain/csv/ownFormat';
import type { Vehicle } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { today } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { fileName } from '@/services/files/files';
import { fetchLogbooks } from './queries';
import { useApp } from './useApp';

export function useShareCsv() {
  const { files } = useApp();
  return (kind: ExportKind, logbooks: Logbook[]) => {
    const names = logbooks.length === 1 ? logbooks.map(({ vehicle }) => vehicle.name) : [];
    return files.shareText(
      fileName(['Brimlog', ...names, t(`transfer.kinds.${kind}`), today()], 'csv'),
      CSV_EXPORTS[kind](logbooks),
      'csv',
    );
  };
}

export function useExport(vehicles: Vehicle[]) {
  const { database } = useApp();
  const queryClient = useQueryClient();
  const shareCsv = useShareCsv();
  return async (kind: ExportKind) => shareCsv(kind, await fetchLogbooks(queryClient, database, vehicles));
}
