import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { totalsOf } from '@/domain/import/plan';
import { Refusal } from '@/domain/log/refusal';
import { settingsSchema } from '@/domain/settings/settings';
import { t } from '@/i18n';
import { describeFailure, describeSkip } from '@/i18n/failures';
import { commitImport, previewImport, readCsvFiles } from '@/services/log/importLogs';
import { METRIC } from '@test/builders';
import { aPickedFile } from '@test/fakeFiles';
import { emptyDatabase } from '@test/sqlite';
import { typedPath } from './commandLine';

const { values: flags, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    distance: { type: 'string', default: 'km' },
    volume: { type: 'string', default: 'L' },
    currency: { type: 'string', default: 'USD' },
  },
});

async function tryImport() {
  const settings = settingsSchema.parse({
    ...METRIC,
    distanceUnit: flags.distance,
    volumeUnit: flags.volume,
    currency: flags.currency,
  });
  const files = await readCsvFiles(
    positionals.map((file) => aPickedFile(path.basename(file), readFileSync(typedPath(file)))),
  );
  const database = await emptyDatabase();
  const plan = await previewImport(
    database,
    { files, targets: new Map() },
    { settings, newId: randomUUID, defaultName: t('transfer.defaultName') },
  );
  if (plan.vehicles.some(({ hasContent }) => hasContent)) await database.write((sql) => commitImport(sql, plan));

  const errors = plan.skipped.filter(({ cause }) => cause !== 'duplicate');
  return {
    ...totalsOf(plan.vehicles.flatMap(({ logs }) => logs)),
    duplicates: plan.skipped.length - errors.length,
    errors: errors.map((row) => `${t('transfer.line', { line: row.line, file: row.file })}: ${describeSkip(row)}`),
    questions: plan.sheets.flatMap(({ name, questions }) =>
      questions.map(({ about, example = '' }) => t(`transfer.questions.${about}`, { file: name, example })),
    ),
  };
}

function refused(error: unknown) {
  if (!(error instanceof Refusal)) throw error;
  return { ...totalsOf([]), duplicates: 0, errors: [describeFailure(error)], questions: [] };
}

void tryImport()
  .catch(refused)
  .then((result) => console.log(JSON.stringify(result)));
