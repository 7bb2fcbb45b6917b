import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fillUpsExcept, type FuelHistory, fuelHistory, historyWith } from '@/domain/economy/fuelHistory';
import type { FillUp } from '@/domain/log/entities';
import { deleteLog, saveLog } from '@/services/log/editLogs';
import { fuelHistoryQuery } from './queries';
import { useApp } from './useApp';

export function useFuelHistory(vehicleId: string) {
  return useQuery(fuelHistoryQuery(useApp().database, vehicleId));
}

/** Writes one fill-up, then makes the same change to the cached history instead of reading every row again. */
function useFillUpWrite(write: typeof saveLog, change: (history: FuelHistory, fillUp: FillUp) => FuelHistory) {
  const { database } = useApp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fillUp: FillUp) => database.write((sql) => write(sql, 'fillUp', fillUp)),
    onSuccess(_, fillUp) {
      const { queryKey } = fuelHistoryQuery(database, fillUp.vehicleId);
      queryClient.setQueryData(queryKey, (history) => history && change(history, fillUp));
    },
  }).mutateAsync;
}

export function useSaveFillUp() {
  return useFillUpWrite(saveLog, historyWith);
}

export function useDeleteFillUp() {
  return useFillUpWrite(deleteLog, (history, { id }) => fuelHistory(fillUpsExcept(history, id)));
}
