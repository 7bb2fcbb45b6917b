import type { Vehicle } from '@/domain/log/entities';
import type { DistanceUnit } from '@contract/rows';

export function ownedVehicles(garage: Vehicle[]): Vehicle[] {
  return garage.filter((vehicle) => vehicle.role === 'owner');
}

export function ownedInOtherUnit(garage: Vehicle[], unit: DistanceUnit): Vehicle[] {
  return ownedVehicles(garage).filter((vehicle) => vehicle.distanceUnit !== unit);
}

export function isShared({ participants }: Vehicle): boolean {
  return participants.filter(({ status }) => status === 'accepted').length > 1;
}
