import type { Sql } from '@/db/database';
import { type Edit, writeEdits } from '@/db/logRows/edit';
import type { Log } from '@/domain/log/entities';
import type { RowKind } from '@contract/rows';
import { readStanding, requireRight } from './standing';

export type LogKind = Exclude<RowKind, 'vehicle'>;

export function logEdit<Entry extends Log>(kind: LogKind, log: Entry): Edit {
  return { kind, id: log.id, vehicleId: log.vehicleId, data: log };
}

export async function saveLog(sql: Sql, kind: LogKind, log: Log): Promise<void> {
  requireRight(await readStanding(sql), log.vehicleId, 'canEditLogs');
  await writeEdits(sql, [logEdit(kind, log)]);
}

export async function deleteLog(sql: Sql, kind: LogKind, log: Log): Promise<void> {
  requireRight(await readStanding(sql), log.vehicleId, 'canEditLogs');
  await writeEdits(sql, [{ ...logEdit(kind, log), data: null }]);
}
