import type { Database, Sql } from '@/db/database';
import { type Edit, writeEdits } from '@/db/logRows/edit';
import { readLogbook, readVehicles } from '@/db/logRows/read';
import type { CsvFile } from '@/domain/csv/sheet';
import {
  type ImportContext,
  type ImportPlan,
  type ImportRequest,
  planImport,
  type VehiclePlan,
} from '@/domain/import/plan';
import { importableInto, isSameVehicle } from '@/domain/import/targets';
import type { OnProgress } from '@/domain/log/batches';
import { isEmpty } from '@/domain/log/logbook';
import { Refusal } from '@/domain/log/refusal';
import type { PickedFile } from '@/services/files/files';
import { LIMITS } from '@contract/limits';
import { vehicleEdit } from './editVehicles';

export async function readCsvFiles(picked: PickedFile[]): Promise<CsvFile[]> {
  if (picked.some(({ size }) => size > LIMITS.csvBytes)) throw new Refusal('csvTooLarge');
  return Promise.all(picked.map(async (file) => ({ name: file.name, bytes: await file.read(), choices: {} })));
}

type Surroundings = Omit<ImportContext, 'garage' | 'readLogbook'>;

export async function previewImport(
  database: Database,
  request: ImportRequest,
  surroundings: Surroundings,
): Promise<ImportPlan> {
  return planImport(request, {
    ...surroundings,
    garage: await database.read(readVehicles),
    readLogbook: (vehicleId) => database.read((sql) => readLogbook(sql, vehicleId)),
  });
}

function changesVehicle({ before, after, hasContent }: VehiclePlan): boolean {
  return before ? !isSameVehicle(before, after) : hasContent;
}

function logEdits({ vehicles }: ImportPlan): Edit[] {
  return vehicles.flatMap((vehicle) =>
    vehicle.logs.map(({ kind, id, data }) => ({ kind, id, vehicleId: vehicle.id, data })),
  );
}

export async function commitImport(sql: Sql, plan: ImportPlan, onProgress?: OnProgress): Promise<void> {
  const importable = new Set(importableInto(await readVehicles(sql)).map(({ id }) => id));
  if (plan.vehicles.some(({ before }) => before && !importable.has(before.id))) throw new Refusal('vehicleGone');

  const edits = [
    ...plan.vehicles.filter(changesVehicle).map(({ id, after }) => vehicleEdit(id, after)),
    ...logEdits(plan),
  ];
  if (edits.length === 0) throw new Refusal('nothingToImport');
  await writeEdits(sql, edits, onProgress);
}

export async function undoImport(sql: Sql, plan: ImportPlan): Promise<void> {
  const deletions = logEdits(plan).map((edit) => ({ ...edit, data: null }));
  await writeEdits(sql, deletions);

  for (const { id, before } of plan.vehicles.filter(changesVehicle)) {
    const left = await readLogbook(sql, id);
    // A vehicle that the import made stays if anything has been logged on it since.
    if (left && (before || isEmpty(left))) await writeEdits(sql, [vehicleEdit(id, before)]);
  }
}
