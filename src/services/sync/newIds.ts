import type { Sql } from '@/db/database';
import { writeEdits } from '@/db/logRows/edit';
import { eraseVehicle } from '@/db/logRows/erase';
import { readLogbook } from '@/db/logRows/read';
import { readSettings, writeSettings } from '@/db/settings';
import { logEdit } from '@/services/log/editLogs';
import { vehicleEdit } from '@/services/log/editVehicles';

/** Turns a vehicle whose ids are another account's into one of this log's own. A deleted one just goes. */
export async function copyUnderNewIds(sql: Sql, vehicleId: string, newId: () => string): Promise<void> {
  const logbook = await readLogbook(sql, vehicleId);
  await eraseVehicle(sql, vehicleId);
  if (!logbook) return;

  const copyId = newId();
  const settings = await readSettings(sql);
  if (settings?.editableVehicleId === vehicleId) await writeSettings(sql, { ...settings, editableVehicleId: copyId });
  await writeEdits(sql, [
    vehicleEdit(copyId, logbook.vehicle),
    ...logbook.history.entries.map(({ fillUp }) => logEdit('fillUp', { ...fillUp, id: newId(), vehicleId: copyId })),
    ...logbook.records.map((record) => logEdit('record', { ...record, id: newId(), vehicleId: copyId })),
  ]);
}
