import fc from 'fast-check';
import { readArchive } from '@/domain/backup/archive';
import { decode } from '@/domain/csv/lines';
import { Refusal } from '@/domain/log/refusal';
import { arbitraryLog } from '@test/arbitraryLog';
import { aFillUp, METRIC } from '@test/builders';
import { emptyDatabase } from '@test/sqlite';
import { type LogContents, storedIn, storeLog } from '@test/storedLog';
import { createBackup, restoreBackup } from '../backup';

async function backedUp(contents: LogContents) {
  const database = await emptyDatabase();
  await storeLog(database, contents);
  return { database, text: await database.read((sql) => createBackup(sql, METRIC)) };
}

it('restores every field of any log', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryLog, async (contents) => {
      const { database, text } = await backedUp(contents);
      const other = await emptyDatabase();

      await other.write((sql) => restoreBackup(sql, readArchive(text), METRIC));

      expect(await storedIn(other).logbooks()).toEqual(await storedIn(database).logbooks());
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('holds no entitlement', async () => {
  const { text } = await backedUp({ plan: 'paid' });

  expect(Object.keys(JSON.parse(text) as object)).toEqual(['format', 'version', 'createdAt', 'settings', 'rows']);
});

it.each<[string, (text: string) => string]>([
  ['backupTruncated', (text) => text.slice(0, -40)],
  ['backupForeign', () => '{"cars":[]}'],
  ['backupNewer', (text) => text.replace('"version":1', '"version":2')],
  ['backupDamaged', (text) => text.replace('"liters":40', '"liters":-1')],
])('refuses with %s', async (reason, spoil) => {
  const { text } = await backedUp({ fillUps: [aFillUp()] });

  expect(() => readArchive(spoil(text))).toThrow(reason);
});

it('refuses arbitrary bytes with a reason', () => {
  const bytes = fc.oneof(
    fc.uint8Array(),
    fc.json().map((json) => Uint8Array.from(Buffer.from(json))),
  );

  fc.assert(
    fc.property(bytes, (file) => {
      expect(() => readArchive(decode(file))).toThrow(Refusal);
    }),
    { seed: 1 },
  );
});
