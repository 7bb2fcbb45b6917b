import type { Option } from '@/components/choice';
import type { Vehicle } from '@/domain/log/entities';

export function vehicleOptions(vehicles: Vehicle[]): Option<string>[] {
  return vehicles.map(({ id, name }) => ({ value: id, label: name }));
}
