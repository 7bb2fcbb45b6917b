import type { PoolClient } from 'pg';
import type { Role } from '@contract/roles';
import type { Account } from '@contract/wire';

/**
 * Every change to a vehicle takes this lock first, so its revisions become visible in order and a pull can never step
 * past a row. The role is null for a stranger, and for a vehicle that does not exist.
 */
export async function lockVehicle(
  client: PoolClient,
  vehicleId: string,
  account: Account,
): Promise<{ role: Role | null; revision: number }> {
  const {
    rows: [vehicle],
  } = await client.query<{ owner_id: string | null; revision: number }>({
    name: 'lockVehicle',
    text: 'SELECT owner_id, revision FROM vehicles WHERE id = $1 FOR UPDATE',
    values: [vehicleId],
  });
  if (!vehicle) return { role: null, revision: 0 };
  if (vehicle.owner_id === account.id) return { role: 'owner', revision: vehicle.revision };

  // A statement of its own: joined to the lock, it would read the role as it was before the wait.
  const { rows } = await client.query<{ role: Role }>(
    `SELECT role FROM participants WHERE vehicle_id = $1 AND account_id = $2 AND status = 'accepted'`,
    [vehicleId, account.id],
  );
  return { role: rows[0]?.role ?? null, revision: vehicle.revision };
}
