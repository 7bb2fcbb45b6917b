import type { Vehicle } from '@/domain/log/entities';
import type { Role } from '@contract/roles';
import type { Cursor, ListedVehicle } from '@contract/wire';
import type { Sql } from './database';

/** What the device knows of a vehicle's place on the server. One that has never been synced has no entry. */
export interface SyncedVehicle extends Cursor {
  role: Role;
  participantsJson: string;
}

export function readSyncedVehicles(sql: Sql): Promise<SyncedVehicle[]> {
  return sql.query(
    'SELECT vehicle_id AS vehicleId, role, revision, participants AS participantsJson FROM vehicle_sync',
  );
}

export async function writeRole(sql: Sql, vehicleId: string, role: Role): Promise<void> {
  await sql.query('INSERT INTO vehicle_sync (vehicle_id, role) VALUES (?1, ?2) ON CONFLICT DO UPDATE SET role = ?2', [
    vehicleId,
    role,
  ]);
}

export async function writeParticipants(sql: Sql, { id, participants }: ListedVehicle): Promise<void> {
  await sql.query('UPDATE vehicle_sync SET participants = ? WHERE vehicle_id = ?', [JSON.stringify(participants), id]);
}

export async function writeCursor(sql: Sql, { vehicleId, revision }: Cursor): Promise<void> {
  await sql.query('UPDATE vehicle_sync SET revision = ? WHERE vehicle_id = ?', [revision, vehicleId]);
}

export async function keepLastVehicleData(sql: Sql): Promise<void> {
  await sql.script(`
    UPDATE vehicle_sync SET last_data = log_rows.data FROM log_rows
    WHERE log_rows.vehicle_id = vehicle_sync.vehicle_id AND id = vehicle_sync.vehicle_id AND NOT deleted`);
}

export async function readLastKnownVehicles(sql: Sql): Promise<Vehicle[]> {
  const rows = await sql.query<{ vehicle: string }>(
    `SELECT json_set(last_data, '$.id', vehicle_id, '$.role', role, '$.participants', json('[]')) AS vehicle
     FROM vehicle_sync WHERE last_data NOT NULL`,
  );
  return rows.map(({ vehicle }) => JSON.parse(vehicle) as Vehicle);
}
