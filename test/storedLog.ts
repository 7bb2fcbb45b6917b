import type { Database, Sql } from '@/db/database';
import { writeEntitlement } from '@/db/entitlements';
import { writeEdits } from '@/db/logRows/edit';
import { readFillUps, readLogbook, readRecords, readVehicles } from '@/db/logRows/read';
import { writeSettings } from '@/db/settings';
import type { FillUp, Vehicle, VehicleRecord } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import type { Settings } from '@/domain/settings/settings';
import { logEdit } from '@/services/log/editLogs';
import { vehicleEdit } from '@/services/log/editVehicles';
import { aVehicle, METRIC, VEHICLE_ID } from './builders';
import { entitlementFor, type Plan } from './fakeBilling';

export interface LogContents {
  plan?: Plan;
  settings?: Partial<Settings>;
  /** One vehicle, the Civic, unless given. */
  vehicles?: Vehicle[];
  fillUps?: FillUp[];
  records?: VehicleRecord[];
}

export function storeLog(database: Database, contents: LogContents) {
  const { plan = 'free', settings, vehicles = [aVehicle()], fillUps = [], records = [] } = contents;
  return database.write(async (sql) => {
    await writeEntitlement(sql, 'store', entitlementFor(plan));
    await writeSettings(sql, { ...METRIC, ...settings });
    await writeEdits(sql, [
      ...vehicles.map((vehicle) => vehicleEdit(vehicle.id, vehicle)),
      ...fillUps.map((fillUp) => logEdit('fillUp', fillUp)),
      ...records.map((record) => logEdit('record', record)),
    ]);
  });
}

async function readEveryLogbook(sql: Sql): Promise<Logbook[]> {
  const logbooks = await Promise.all((await readVehicles(sql)).map(({ id }) => readLogbook(sql, id)));
  return logbooks.filter((logbook) => logbook !== null);
}

/** Reads what a database holds now. */
export function storedIn(database: Database) {
  return {
    vehicles: () => database.read(readVehicles),
    logbooks: () => database.read(readEveryLogbook),
    fillUps: (vehicleId = VEHICLE_ID) => database.read((sql) => readFillUps(sql, vehicleId)),
    records: (vehicleId = VEHICLE_ID) => database.read((sql) => readRecords(sql, vehicleId)),
  };
}
