import type { ReactNode } from 'react';
import type { Vehicle } from '@/domain/log/entities';
import { useGarage } from '@/hooks/useGarage';
import { Missing } from '@/navigation/Missing';

/** Turns the id in a route into its vehicle. */
export function WithVehicle({ id, children }: { id: string; children: (vehicle: Vehicle) => ReactNode }) {
  const vehicle = useGarage().find((candidate) => candidate.id === id);
  return vehicle ? children(vehicle) : <Missing />;
}
