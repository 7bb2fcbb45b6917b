import { deleteLog, saveLog } from '@/services/log/editLogs';
import { aFillUp, aVehicle, VEHICLE_ID } from '@test/builders';
import { connectToMemory, emptyDatabase } from '@test/sqlite';
import { storedIn, storeLog } from '@test/storedLog';
import { type Database, openDatabase } from '../database';
import { deleteVehicleRows } from '../logRows/edit';

const fillUp = aFillUp();
let database: Database;

beforeEach(async () => {
  database = await emptyDatabase();
  await storeLog(database, { vehicles: [aVehicle()] });
});

afterEach(() => jest.restoreAllMocks());

function storedRow() {
  return database.read((sql) => sql.query('SELECT * FROM log_rows WHERE id = ?', [fillUp.id]));
}

it('commits one write while an overlapping one fails', async () => {
  const failing = database.write(async (sql) => {
    await saveLog(sql, 'fillUp', aFillUp());
    throw new Error('midway');
  });
  const passing = database.write((sql) => saveLog(sql, 'fillUp', fillUp));

  await Promise.allSettled([failing, passing]);

  expect(await storedIn(database).fillUps()).toMatchObject([fillUp]);
});

it('stamps an edit later than the last even when the clock went back', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(5000);
  await database.write((sql) => saveLog(sql, 'fillUp', fillUp));

  jest.spyOn(Date, 'now').mockReturnValue(1000);
  await database.write((sql) => saveLog(sql, 'fillUp', fillUp));

  expect(await storedRow()).toMatchObject([{ updated_at: 5001 }]);
});

it('leaves a pending tombstone with no data for a deleted log', async () => {
  await storeLog(database, { fillUps: [fillUp] });

  await database.write((sql) => deleteLog(sql, 'fillUp', fillUp));

  expect(await storedRow()).toMatchObject([{ deleted: 1, pending: 1, data: null }]);
});

it('tombstones the logs of a deleted vehicle', async () => {
  await storeLog(database, { fillUps: [fillUp] });

  await database.write((sql) => deleteVehicleRows(sql, VEHICLE_ID));

  expect(await storedRow()).toMatchObject([{ deleted: 1 }]);
});

it('keeps any text exactly as typed', async () => {
  const notes = `'); DROP TABLE log_rows; -- "é" \u0000 \ud83d ⛽\n`;

  await storeLog(database, { fillUps: [aFillUp({ notes })] });

  expect(await storedIn(database).fillUps()).toMatchObject([{ notes }]);
});

it('refuses a row that breaks its schema', async () => {
  await expect(storeLog(database, { fillUps: [aFillUp({ liters: -1 })] })).rejects.toThrow('liters');
});

it('does not open a database written by a newer version', async () => {
  const sql = await connectToMemory();
  await sql.script('PRAGMA user_version = 999');

  await expect(openDatabase(sql)).rejects.toThrow('newer Brimlog');
});
