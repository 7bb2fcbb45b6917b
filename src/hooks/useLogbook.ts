import { useMutation, useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Log, Vehicle } from '@/domain/log/entities';
import { type Logbook, withFillUp, withoutFillUp, withoutRecord, withRecord } from '@/domain/log/logbook';
import { deleteLog, type LogKind, saveLog } from '@/services/log/editLogs';
import { logbookQuery } from './queries';
import { useApp } from './useApp';

/** Null for a vehicle that is not in the log. */
export function useLogbook(vehicleId: string) {
  return useQuery(logbookQuery(useApp().database, vehicleId));
}

function together(results: UseQueryResult<Logbook | null>[]) {
  const isLoaded = results.every(({ data }) => data !== undefined);
  return {
    data: isLoaded ? results.flatMap(({ data }) => data ?? []) : undefined,
    isError: results.some(({ isError }) => isError),
    refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
  };
}

export function useLogbooks(vehicles: Vehicle[]) {
  const { database } = useApp();
  return together(useQueries({ queries: vehicles.map(({ id }) => logbookQuery(database, id)) }));
}

/** Writes one log, then makes the same change to the cached logbook instead of reading every row again. */
function useSingleWrite<Entry extends Log>(
  kind: LogKind,
  write: typeof saveLog,
  change: (logbook: Logbook, log: Entry) => Logbook,
) {
  const { database, sync } = useApp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (log: Entry) => database.write((sql) => write(sql, kind, log)),
    onSuccess(_, log) {
      queryClient.setQueryData(
        logbookQuery(database, log.vehicleId).queryKey,
        (logbook) => logbook && change(logbook, { ...log, pending: true }),
      );
      sync.afterEdit();
    },
  }).mutateAsync;
}

export function useSaveFillUp() {
  return useSingleWrite('fillUp', saveLog, withFillUp);
}

export function useDeleteFillUp() {
  return useSingleWrite('fillUp', deleteLog, withoutFillUp);
}

export function useSaveRecord() {
  return useSingleWrite('record', saveLog, withRecord);
}

export function useDeleteRecord() {
  return useSingleWrite('record', deleteLog, withoutRecord);
}
