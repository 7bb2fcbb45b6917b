import type { VehicleData } from '@contract/rows';
import type { Invitation, Participant } from '@contract/wire';
import type { Queryable } from '../postgres';

/** The owner, then everyone invited, as a JSON array. For a query that has `vehicles` in its FROM. */
export const PARTICIPANTS_JSON = `(
  SELECT coalesce(json_agg(person ORDER BY role != 'owner', email), '[]') FROM (
    SELECT id, id AS "accountId", display_name AS "displayName", email, 'owner' AS role, 'accepted' AS status
    FROM accounts WHERE id = vehicles.owner_id
    UNION ALL
    SELECT invited.id, account_id, coalesce(display_name, ''), invited.email, role, status
    FROM participants AS invited LEFT JOIN accounts ON accounts.id = account_id
    WHERE vehicle_id = vehicles.id AND (status != 'invited' OR invited_until > now())
  ) AS person
)`;

export async function participantsOf(client: Queryable, vehicleId: string): Promise<Participant[]> {
  const { rows } = await client.query<{ all: Participant[] }>(
    `SELECT ${PARTICIPANTS_JSON} AS all FROM vehicles WHERE id = $1`,
    [vehicleId],
  );
  return rows[0]?.all ?? [];
}

/** Those that are still open, to vehicles that still exist. */
export async function invitationsTo(client: Queryable, email: string) {
  const { rows } = await client.query<Omit<Invitation, 'vehicleName'> & { ownerId: string; data: VehicleData }>({
    name: 'invitations',
    text: `SELECT vehicles.id AS "vehicleId", owner_id AS "ownerId", display_name AS "ownerName", role, data
           FROM participants
           JOIN vehicles ON vehicles.id = participants.vehicle_id
           JOIN accounts ON accounts.id = owner_id
           JOIN log_rows ON (log_rows.vehicle_id, log_rows.id) = (vehicles.id, vehicles.id)
           WHERE participants.email = $1 AND status = 'invited' AND invited_until > now() AND data IS NOT NULL`,
    values: [email],
  });
  return rows.map(({ ownerId, data, ...rest }) => ({ ownerId, invitation: { ...rest, vehicleName: data.name } }));
}

export async function openInvitation(client: Queryable, email: string, vehicleId: string) {
  return (await invitationsTo(client, email)).find(({ invitation }) => invitation.vehicleId === vehicleId);
}
