import type { Role } from '@contract/roles';
import type { FillUpData, RecordData, VehicleData } from '@contract/rows';
import type { Participant } from '@contract/wire';

export interface Vehicle extends VehicleData {
  id: string;
  role: Role;
  /** As of the last sync, the owner first. */
  participants: Participant[];
}

/** What everything logged against a vehicle has. */
export interface Log {
  id: string;
  vehicleId: string;
  /** Changed on this device and not yet on the server. */
  pending?: boolean;
  /** The account that added it, known once it has been synced. */
  createdBy?: string | null;
}

export type FillUp = Log & FillUpData;

/** A record, named apart from TypeScript's own `Record`. */
export type VehicleRecord = Log & RecordData;
