import fc from 'fast-check';
import { wipeDatabase } from '@/db/wipe';
import { CSV_EXPORTS } from '@/domain/csv/ownFormat';
import { arbitraryLog } from '@test/arbitraryLog';
import { aFillUp, anotherVehicle, aVehicle, VEHICLE_ID } from '@test/builders';
import { importInto } from '@test/importing';
import { emptyDatabase } from '@test/sqlite';
import { type LogContents, storedIn, storeLog } from '@test/storedLog';
import { deleteLog } from '../editLogs';

async function exported(contents: LogContents) {
  const database = await emptyDatabase();
  await storeLog(database, contents);
  const logbooks = await storedIn(database).logbooks();
  return { database, logbooks, fillUpsCsv: CSV_EXPORTS.fillUps(logbooks) };
}

it('keeps every field through export, wipe and import, with the files in any order', async () => {
  const order = fc.shuffledSubarray(Object.values(CSV_EXPORTS), { minLength: 3 });

  await fc.assert(
    fc.asyncProperty(arbitraryLog, order, async (contents, exports) => {
      const { database, logbooks } = await exported(contents);

      await wipeDatabase(database);
      for (const toCsv of exports) await importInto(database, [toCsv(logbooks)]);

      expect(await storedIn(database).logbooks()).toEqual(logbooks);
    }),
    { seed: 1, numRuns: 60, endOnFailure: true },
  );
});

it('writes a note that looks like a formula as text', async () => {
  const { fillUpsCsv } = await exported({ fillUps: [aFillUp({ notes: '=1+1' })] });

  expect(fillUpsCsv).toContain(`"'=1+1"`);
});

describe('a row of our own export', () => {
  const fillUp = aFillUp();

  it('is a duplicate while its id is live, even after an edit', async () => {
    const { database, fillUpsCsv } = await exported({ fillUps: [fillUp] });
    await storeLog(database, { fillUps: [{ ...fillUp, odometerKm: 2222 }] });

    expect((await importInto(database, [fillUpsCsv])).skipped).toMatchObject([{ line: 2, cause: 'duplicate' }]);
  });

  it('comes back after being deleted', async () => {
    const { database, fillUpsCsv } = await exported({ fillUps: [fillUp] });
    await database.write((sql) => deleteLog(sql, 'fillUp', fillUp));

    await importInto(database, [fillUpsCsv]);

    expect(await storedIn(database).fillUps()).toMatchObject([{ id: fillUp.id }]);
  });

  it('comes back as a top-off beside the fill-up that it followed', async () => {
    const topOff = aFillUp({ liters: 5 });
    const { database, fillUpsCsv } = await exported({ fillUps: [fillUp, topOff] });
    await database.write((sql) => deleteLog(sql, 'fillUp', topOff));

    await importInto(database, [fillUpsCsv]);

    expect(await storedIn(database).fillUps()).toHaveLength(2);
  });

  it('gets a new id when sent to another vehicle', async () => {
    const van = anotherVehicle();
    const { database, fillUpsCsv } = await exported({ vehicles: [aVehicle(), van], fillUps: [fillUp] });

    await importInto(database, [fillUpsCsv], { targets: { [VEHICLE_ID]: van.id } });

    expect(await storedIn(database).fillUps(van.id)).toEqual([expect.not.objectContaining({ id: fillUp.id })]);
  });
});
