import type { Role } from '@contract/roles';
import type { FillUpData, RecordData, VehicleData } from '@contract/rows';

export interface Vehicle extends VehicleData {
  id: string;
  role: Role;
}

/** What everything logged against a vehicle has. */
export interface Log {
  id: string;
  vehicleId: string;
  /** Changed on this device and not yet on the server. */
  pending?: boolean;
}

export type FillUp = Log & FillUpData;

/** A record, named apart from TypeScript's own `Record`. */
export type VehicleRecord = Log & RecordData;
