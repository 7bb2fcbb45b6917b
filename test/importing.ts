import { randomUUID } from 'node:crypto';
import type { Database } from '@/db/database';
import type { FileChoices } from '@/domain/csv/sheet';
import { fillUpsOf } from '@/domain/economy/fuelHistory';
import { commitImport, previewImport, readCsvFiles } from '@/services/log/importLogs';
import { METRIC } from './builders';
import { aPickedFile } from './fakeFiles';
import { emptyDatabase } from './sqlite';
import { storedIn } from './storedLog';

/** Imports each text as a file, with every suggestion accepted. */
export async function importInto(
  database: Database,
  texts: (string | Uint8Array)[],
  { choices = {}, targets = {} }: { choices?: FileChoices; targets?: Record<string, string> } = {},
) {
  const files = await readCsvFiles(texts.map((text, index) => aPickedFile(`${index}.csv`, text)));
  const request = { files: files.map((file) => ({ ...file, choices })), targets: new Map(Object.entries(targets)) };
  const plan = await previewImport(database, request, { settings: METRIC, newId: randomUUID, defaultName: 'Imported' });
  if (plan.vehicles.some(({ hasContent }) => hasContent)) await database.write((sql) => commitImport(sql, plan));
  return plan;
}

/** What an empty log holds after importing one file. */
export async function imported(text: string | Uint8Array, choices?: FileChoices) {
  const database = await emptyDatabase();
  const { sheets, skipped } = await importInto(database, [text], { choices });
  const logbooks = await storedIn(database).logbooks();
  return {
    skipped,
    app: sheets[0]?.layout.app,
    questions: sheets[0]?.questions,
    vehicles: logbooks.map(({ vehicle }) => vehicle),
    fillUps: logbooks.flatMap(({ history }) => fillUpsOf(history)),
    records: logbooks.flatMap(({ records }) => records),
  };
}

export function csv(...lines: string[]): string {
  return lines.join('\n');
}
