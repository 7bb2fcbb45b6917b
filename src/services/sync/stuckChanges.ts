import type { Sql } from '@/db/database';
import { readStuckRows } from '@/db/logRows/outbox';
import { readVehicles } from '@/db/logRows/read';
import { readLastKnownVehicles } from '@/db/vehicleSync';
import type { Vehicle } from '@/domain/log/entities';
import { groupedBy } from '@/domain/log/groups';
import { type Logbook, logbookOf } from '@/domain/log/logbook';

/** Changes to one vehicle that cannot be sent. */
export interface StuckChanges {
  /** Holds only the unsent logs. */
  logbook: Logbook;
  /** Deletions count too. */
  count: number;
  reason: 'viewer' | 'removed' | 'vehicleDeleted' | 'refused';
}

function reasonFor({ role }: Vehicle, isLive: boolean): StuckChanges['reason'] {
  if (role === 'viewer' || role === 'removed') return role;
  return isLive ? 'refused' : 'vehicleDeleted';
}

export async function readStuckChanges(sql: Sql): Promise<StuckChanges[]> {
  const live = await readVehicles(sql);
  const vehicles = [...live, ...(await readLastKnownVehicles(sql))];

  return [...groupedBy(await readStuckRows(sql), (row) => row.vehicleId)].flatMap(([vehicleId, rows]) => {
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    if (!vehicle) return [];
    const fillUps = rows.flatMap(({ kind, id, data }) =>
      kind === 'fillUp' && data ? [{ ...data, id, vehicleId }] : [],
    );
    const records = rows.flatMap(({ kind, id, data }) =>
      kind === 'record' && data ? [{ ...data, id, vehicleId }] : [],
    );
    return [
      {
        logbook: logbookOf(vehicle, fillUps, records),
        count: rows.length,
        reason: reasonFor(vehicle, live.includes(vehicle)),
      },
    ];
  });
}
