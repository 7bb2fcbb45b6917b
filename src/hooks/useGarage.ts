import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import type { Sql } from '@/db/database';
import { deleteVehicleRows } from '@/db/logRows/edit';
import type { Vehicle } from '@/domain/log/entities';
import { saveVehicle, switchDistanceUnit } from '@/services/log/editVehicles';
import type { VehicleData } from '@contract/rows';
import { garageQuery, WHOLE_LOG } from './queries';
import { useApp } from './useApp';

/** Every vehicle, active or archived, oldest first. */
export function useGarage(): Vehicle[] {
  return useSuspenseQuery(garageQuery(useApp().database)).data;
}

/** A write that may touch any vehicle or log. It resolves once the screens show its result. */
export function useLogWrite<Input, Result>(write: (sql: Sql, input: Input) => Promise<Result>) {
  const { database } = useApp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => database.write((sql) => write(sql, input)),
    onSuccess: () => queryClient.refetchQueries(WHOLE_LOG),
  }).mutateAsync;
}

export function useSaveVehicle() {
  return useLogWrite((sql, { id, data }: { id: string; data: VehicleData }) => saveVehicle(sql, id, data));
}

export function useDeleteVehicleById() {
  return useLogWrite(deleteVehicleRows);
}

export function useSwitchDistanceUnit() {
  return useLogWrite(switchDistanceUnit);
}
