import fc from 'fast-check';
import { LIMITS } from '@contract/limits';
import { csv, imported, importInto } from '@test/importing';
import { emptyDatabase } from '@test/sqlite';
import { storedIn } from '@test/storedLog';
import { readCsvFiles } from '../importLogs';

const HEADER = 'Date,Odometer,Liters,Total';
const SHEET = csv(HEADER, '2024-01-01,1000,40,60', '2024-01-08,,30,45');

it('adds nothing when a file is imported twice', async () => {
  const database = await emptyDatabase();
  const files = [SHEET, csv('Date,Description,Cost', '2024-01-02,Oil,80')];
  await importInto(database, files);

  const { skipped } = await importInto(database, files);

  expect(skipped.map(({ cause }) => cause)).toEqual(['duplicate', 'duplicate', 'duplicate']);
});

it('counts two rows at one stop with different quantities as two purchases', async () => {
  const { fillUps } = await imported(
    csv(HEADER, '2024-01-01,1000,40,60', '2024-01-01,1000,5,8', '2024-01-01,1000,5,8'),
  );

  expect(fillUps).toHaveLength(2);
});

it.each([
  ['oldest', (rows: string[]) => rows],
  ['newest', (rows: string[]) => rows.reverse()],
])('gives no figure across a skipped fill-up, %s first', async (_, arrange) => {
  const rows = arrange(['2024-01-01,1000,40,60', 'someday,1250,20,30', '2024-01-15,1500,20,30']);

  const { fillUps } = await imported(csv(HEADER, ...rows));

  expect(fillUps).toMatchObject([{ missedPrevious: false }, { missedPrevious: true }]);
});

it('leaves the log as it was after a failure midway', async () => {
  const database = await emptyDatabase();
  const rows = Array.from({ length: 2500 }, (_, index) => `2024-01-01,${index + 1}0,40,60`);
  await database.read((sql) =>
    sql.script(
      `CREATE TRIGGER disk_full BEFORE INSERT ON log_rows WHEN NEW.data ->> 'odometerKm' = 24000 BEGIN SELECT raise(ABORT, 'full'); END`,
    ),
  );

  await expect(importInto(database, [csv(HEADER, ...rows)])).rejects.toThrow('full');

  expect(await storedIn(database).vehicles()).toEqual([]);
});

it('refuses more than 100,000 rows', async () => {
  await expect(imported(`${HEADER}\n${'2024-01-01,1,1,1\n'.repeat(100_001)}`)).rejects.toMatchObject({
    reason: 'tooManyRows',
  });
});

it('refuses more than 20 MB without reading it', async () => {
  const file = { name: 'big.csv', size: LIMITS.csvBytes + 1, read: () => Promise.reject(new Error('read')) };

  await expect(readCsvFiles([file])).rejects.toMatchObject({ reason: 'csvTooLarge' });
});

it('never crashes on arbitrary bytes or cells', async () => {
  const cell = fc.oneof(
    fc.string(),
    fc.constantFrom('1e999', '1e308', '-0', '2024-01-01', '40', '"', '1e-320', '__proto__'),
  );
  const rows = fc
    .array(fc.array(cell, { maxLength: 6 }).map((cells) => cells.join()))
    .map((lines) => csv(`${HEADER},Price,Full`, ...lines));

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array({ size: 'medium' }), rows), async (file) => {
      await expect(imported(file)).resolves.toHaveProperty('skipped');
    }),
    { seed: 1, numRuns: 300 },
  );
});
