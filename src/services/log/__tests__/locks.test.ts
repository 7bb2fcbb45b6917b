import type { Database, Sql } from '@/db/database';
import { aFillUp, anotherVehicle, aVehicle } from '@test/builders';
import { emptyDatabase } from '@test/sqlite';
import { storedIn, storeLog } from '@test/storedLog';
import { deleteLog, saveLog } from '../editLogs';
import { addVehicle, changeVehicle, deleteVehicle } from '../editVehicles';

const van = anotherVehicle();
const vanFillUp = aFillUp({ vehicleId: van.id });
let database: Database;

beforeEach(async () => {
  database = await emptyDatabase();
  await storeLog(database, { plan: 'lapsed', vehicles: [aVehicle(), van], fillUps: [vanFillUp] });
});

it.each<[string, (sql: Sql) => Promise<unknown>]>([
  ['saving a log', (sql) => saveLog(sql, 'fillUp', vanFillUp)],
  ['deleting a log', (sql) => deleteLog(sql, 'fillUp', vanFillUp)],
  ['changing the vehicle', (sql) => changeVehicle(sql, van.id, van)],
])('a read-only vehicle refuses %s', async (_, write) => {
  await expect(database.write(write)).rejects.toMatchObject({ reason: 'overLimit' });
});

it('refuses a new vehicle at the free limit', async () => {
  await expect(database.write((sql) => addVehicle(sql, 'third', van))).rejects.toMatchObject({ reason: 'freeLimit' });
});

it('lets a read-only vehicle be deleted', async () => {
  await database.write((sql) => deleteVehicle(sql, van.id));

  expect(await storedIn(database).vehicles()).toMatchObject([{ name: 'Civic' }]);
});
