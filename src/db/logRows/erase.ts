import type { Sql } from '../database';

// These remove rows from this device alone. They leave no tombstones, so the server keeps its copy.

export async function eraseAllRows(sql: Sql): Promise<void> {
  await sql.script('DELETE FROM log_rows; DELETE FROM vehicle_sync');
}

export async function eraseVehicle(sql: Sql, vehicleId: string): Promise<void> {
  await sql.query('DELETE FROM log_rows WHERE vehicle_id = ?', [vehicleId]);
  await sql.query('DELETE FROM vehicle_sync WHERE vehicle_id = ?', [vehicleId]);
}
