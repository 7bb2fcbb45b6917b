import { HttpError } from './httpError';
import { FORMER_MEMBER, type Role } from './roles';
import { rowSchema } from './rows';
import type { Push, PushResult, ServedRow } from './wire';

export interface PushContext {
  accountId: string;
  /** Null for a stranger. */
  role: Role | null;
  revision: number;
  /** What the server holds of the pushed rows, and the vehicle's own row. */
  stored: ServedRow[];
  /** The vehicle has participants or other people's logs. */
  involvesOthers: boolean;
}

export function requirePushRight(role: Role | null, owned: boolean): void {
  if (owned && role !== 'owner') throw new HttpError(409, 'That vehicle id belongs to another account.');
  if (role !== 'owner' && role !== 'editor') throw new HttpError(403, 'You may not edit that vehicle.');
}

/**
 * Decides each row of a push. The strictly newer stamp wins, and no stamp is ever rewritten: correcting one from the
 * future would let an old backup overwrite newer edits.
 */
export function mergePush({ vehicleId, rows }: Push, context: PushContext) {
  const held = new Map(context.stored.map((row) => [row.id, row]));
  const accepted = new Map<string, ServedRow>();
  let { revision } = context;

  function decide(sent: Push['rows'][number]): PushResult {
    const { id } = sent;
    const row = rowSchema.safeParse(sent).data;
    const stored = held.get(id);
    if (!row || row.vehicleId !== vehicleId || (stored && stored.kind !== row.kind)) return { id, refused: 'invalid' };
    if (row.kind === 'vehicle' && context.role !== 'owner') return { id, refused: 'notOwner' };
    if (stored && row.updatedAt <= stored.updatedAt) return { id, row: stored };
    if (row.kind !== 'vehicle' && !row.deleted && held.get(vehicleId)?.deleted)
      return { id, refused: 'vehicleDeleted' };
    // Restoring an old backup must not take a vehicle away from the family.
    if (stored && row.kind === 'vehicle' && row.deleted && sent.byRestore && context.involvesOthers)
      return { id, row: stored };

    const merged = { ...row, createdBy: stored?.createdBy ?? context.accountId, revision: ++revision };
    held.set(id, merged);
    accepted.set(id, merged);
    return { id, row: merged };
  }

  const results = rows.map(decide);
  return {
    results,
    accepted: [...accepted.values()],
    revision,
    deletesVehicle: accepted.get(vehicleId)?.deleted ?? false,
  };
}

/** The server's own changes are stamped only just newer, so that any later edit by a driver wins. */
function asNextVersions(rows: ServedRow[], revision: number): ServedRow[] {
  return rows.map((row, index) => ({ ...row, updatedAt: row.updatedAt + 1, revision: revision + index + 1 }));
}

/** The logs of a deleted vehicle go with it. */
export function tombstonesFor(liveLogs: ServedRow[], revision: number): ServedRow[] {
  return asNextVersions(liveLogs, revision).map((row) => ({ ...row, deleted: true, data: null }));
}

function withoutPersonalDetails(row: ServedRow): ServedRow {
  if (row.kind === 'fillUp' && row.data)
    return { ...row, data: { ...row.data, notes: null, tags: [], stationName: null, lat: null, lng: null } };
  if (row.kind === 'record' && row.data) return { ...row, data: { ...row.data, notes: null, vendor: null } };
  return row;
}

/** What stays of a deleted account's entries on other people's vehicles: the numbers. */
export function anonymised(rows: ServedRow[], revision: number): ServedRow[] {
  return asNextVersions(rows, revision).map((row) => ({ ...withoutPersonalDetails(row), createdBy: FORMER_MEMBER }));
}
