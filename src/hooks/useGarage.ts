import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Sql } from '@/db/database';
import type { Vehicle } from '@/domain/log/entities';
import {
  addVehicle,
  archiveVehicle,
  changeVehicle,
  deleteVehicle,
  switchDistanceUnit,
  unarchiveVehicle,
} from '@/services/log/editVehicles';
import type { VehicleData } from '@contract/rows';
import { garageQuery, WHOLE_LOG } from './queries';
import { useApp } from './useApp';

/** Every vehicle, active or archived, oldest first. */
export function useGarage(): Vehicle[] {
  return useSuspenseQuery(garageQuery(useApp().database)).data;
}

/** A write that may touch any vehicle or log. It resolves once the screens show its result. */
export function useLogWrite<Input, Result>(write: (sql: Sql, input: Input) => Promise<Result>) {
  const { database, sync } = useApp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => database.write((sql) => write(sql, input)),
    onSuccess: () => queryClient.refetchQueries(WHOLE_LOG),
    onSettled: () => sync.afterEdit(),
  }).mutateAsync;
}

/** A write that replaces or erases rows. A sync under way answers for the log as it was before, so it is dropped. */
export function useReplacingWrite<Input = void>(write: (sql: Sql, input: Input) => Promise<void>) {
  const { sync } = useApp();
  return useLogWrite((sql, input: Input) => {
    sync.cancel();
    return write(sql, input);
  });
}

/** Changes the vehicle with this id, or adds a new one when there is no id. */
export function useSaveVehicle(id: string | undefined) {
  const [freshId] = useState(useApp().newId);
  return useLogWrite((sql, data: VehicleData) => (id ? changeVehicle(sql, id, data) : addVehicle(sql, freshId, data)));
}

export function useArchiveVehicle() {
  return useLogWrite(archiveVehicle);
}

export function useUnarchiveVehicle() {
  return useLogWrite(unarchiveVehicle);
}

export function useDeleteVehicleById() {
  return useLogWrite(deleteVehicle);
}

export function useSwitchDistanceUnit() {
  return useLogWrite(switchDistanceUnit);
}
