import type { Vehicle } from '@/domain/log/entities';
import { ownedVehicles } from '@/domain/vehicles/garage';

/** Why a vehicle's logs cannot be changed. */
export type Lock = 'viewer' | 'removed' | 'archived' | 'overLimit';

/** Everything that decides what the driver may change. */
export interface Standing {
  garage: Vehicle[];
  isPaid: boolean;
  editableVehicleId: string | null;
}

export interface VehicleAccess {
  lock: Lock | null;
  canEditLogs: boolean;
  canEditVehicle: boolean;
  /** An owner can always archive or delete, whatever else is locked. */
  isOwner: boolean;
}

function countedVehicles(garage: Vehicle[]): Vehicle[] {
  return ownedVehicles(garage).filter(({ status }) => status === 'active');
}

export function hasRoomForVehicle({ garage, isPaid }: Standing): boolean {
  return isPaid || countedVehicles(garage).length === 0;
}

function lockOn({ id, role, status }: Vehicle, { garage, isPaid, editableVehicleId }: Standing): Lock | null {
  if (role === 'viewer' || role === 'removed') return role;
  if (status === 'archived') return 'archived';
  if (role === 'editor' || isPaid) return null;

  const counted = countedVehicles(garage);
  const editable = counted.find((vehicle) => vehicle.id === editableVehicleId) ?? counted[0];
  return editable?.id === id ? null : 'overLimit';
}

/** The one answer to "what may be done to this vehicle?", for buttons and writes alike. It is never stored. */
export function vehicleAccess(vehicle: Vehicle, standing: Standing): VehicleAccess {
  const lock = lockOn(vehicle, standing);
  const isOwner = vehicle.role === 'owner';
  return { lock, isOwner, canEditLogs: lock === null, canEditVehicle: isOwner && lock !== 'overLimit' };
}
