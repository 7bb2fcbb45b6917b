import type { Cursor, ServedRow } from '@contract/wire';
import type { Queryable } from '../postgres';

const SELECT_ROWS = `
  SELECT kind, id, vehicle_id AS "vehicleId", updated_at::float8 AS "updatedAt", data IS NULL AS deleted,
         created_by AS "createdBy", revision, data
  FROM log_rows WHERE vehicle_id = $1`;

export async function rowsWithIds(client: Queryable, vehicleId: string, ids: string[]): Promise<ServedRow[]> {
  return (await client.query<ServedRow>(`${SELECT_ROWS} AND id = ANY($2)`, [vehicleId, ids])).rows;
}

export async function rowsAfter(
  client: Queryable,
  { vehicleId, revision }: Cursor,
  limit: number,
): Promise<ServedRow[]> {
  return (
    await client.query<ServedRow>(`${SELECT_ROWS} AND revision > $2 ORDER BY revision LIMIT $3`, [
      vehicleId,
      revision,
      limit,
    ])
  ).rows;
}

export async function liveRows(client: Queryable, vehicleId: string): Promise<ServedRow[]> {
  return (await client.query<ServedRow>(`${SELECT_ROWS} AND data IS NOT NULL`, [vehicleId])).rows;
}

export async function rowsAddedBy(client: Queryable, vehicleId: string, accountId: string): Promise<ServedRow[]> {
  return (await client.query<ServedRow>(`${SELECT_ROWS} AND created_by = $2`, [vehicleId, accountId])).rows;
}

/** Stores rows of a locked vehicle, and moves its revision up to theirs. */
export async function storeRows(client: Queryable, vehicleId: string, rows: ServedRow[]): Promise<void> {
  if (rows.length === 0) return;
  await client.query({
    name: 'storeRows',
    text: `WITH stored AS (
             INSERT INTO log_rows (vehicle_id, id, kind, updated_at, created_by, revision, data)
             SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::bigint[], $5::uuid[], $6::integer[], $7::json[])
             ON CONFLICT (vehicle_id, id) DO UPDATE SET updated_at = excluded.updated_at,
               created_by = excluded.created_by, revision = excluded.revision, data = excluded.data
             RETURNING revision
           )
           UPDATE vehicles SET revision = (SELECT max(revision) FROM stored) WHERE id = $1`,
    values: [
      vehicleId,
      rows.map((row) => row.id),
      rows.map((row) => row.kind),
      rows.map((row) => row.updatedAt),
      rows.map((row) => row.createdBy),
      rows.map((row) => row.revision),
      rows.map((row) => row.data && JSON.stringify(row.data)),
    ],
  });
}
