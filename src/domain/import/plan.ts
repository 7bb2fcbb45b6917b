import { type CsvFile, type CsvSheet, openSheet } from '@/domain/csv/sheet';
import type { OnProgress } from '@/domain/log/batches';
import type { Vehicle } from '@/domain/log/entities';
import { type Logbook, recordSpend } from '@/domain/log/logbook';
import { Refusal } from '@/domain/log/refusal';
import { roundTo, sumOf } from '@/domain/numbers/arithmetic';
import type { Settings } from '@/domain/settings/settings';
import { compareText } from '@/domain/text/compare';
import { dayOf } from '@/domain/time/calendar';
import { LIMITS } from '@contract/limits';
import { idSchema, type VehicleData } from '@contract/rows';
import { duplicateCheck } from './duplicates';
import { type Place, type ReadLog, readSource, type SkippedRow } from './readSource';
import { type Source, sourcesIn } from './sources';
import { newVehicleFor, suggestTarget } from './targets';

export interface ImportRequest {
  files: CsvFile[];
  /** Where the driver has chosen to send each source, by its key. */
  targets: Map<string, string>;
}

export interface ImportContext {
  settings: Settings;
  garage: Vehicle[];
  readLogbook: (vehicleId: string) => Promise<Logbook | null>;
  newId: () => string;
  /** For a vehicle that the files do not name. */
  defaultName: string;
  onProgress?: OnProgress;
}

export interface VehiclePlan {
  source: Pick<Source, 'key' | 'name'>;
  id: string;
  /** Null for a new vehicle. */
  before: Vehicle | null;
  after: VehicleData;
  logs: (ReadLog & { id: string })[];
  /** False when every line about it was skipped. */
  hasContent: boolean;
}

/** Everything that an import would do. Nothing is stored until it is committed. */
export interface ImportPlan {
  sheets: CsvSheet[];
  vehicles: VehiclePlan[];
  skipped: SkippedRow[];
}

export async function planImport({ files, targets }: ImportRequest, context: ImportContext): Promise<ImportPlan> {
  const { settings, garage, newId } = context;
  const plan: ImportPlan = { sheets: files.map((file) => openSheet(file, settings)), vehicles: [], skipped: [] };
  const sources = sourcesIn(plan.sheets);
  if (sources.length > LIMITS.csvVehicles) throw new Refusal('tooManyVehicles');
  const duplicateChecks = new Map<string, (log: ReadLog) => boolean>();

  for (const [index, source] of sources.entries()) {
    const { key, name } = source;
    const stored = await context.readLogbook(targets.get(key) ?? suggestTarget(source, garage));
    const before = stored?.vehicle ?? null;
    const isFreeId = idSchema.safeParse(key).success && !garage.some((vehicle) => vehicle.id === key);
    const id = before?.id ?? (isFreeId ? key : newId());

    const target = before ?? newVehicleFor(source, settings, context.defaultName);
    const read = await readSource(source, target, (done) => context.onProgress?.((index + done) / sources.length));
    const isDuplicate = duplicateChecks.get(id) ?? duplicateCheck(stored);
    duplicateChecks.set(id, isDuplicate);

    const logs: VehiclePlan['logs'] = [];
    for (const log of read.logs) {
      if (isDuplicate(log)) read.skipped.push({ file: log.file, line: log.line, cause: 'duplicate' });
      else logs.push({ ...log, id: (id === key && log.id) || newId() });
    }
    plan.vehicles.push({
      source: { key, name },
      id,
      before,
      after: read.vehicle,
      logs,
      hasContent: read.skipped.length < source.lines.length,
    });
    plan.skipped = plan.skipped.concat(read.skipped);
  }

  plan.skipped.sort(inFileOrder);
  return plan;
}

export function inFileOrder(a: Place, b: Place): number {
  return compareText(a.file, b.file) || a.line - b.line;
}

export function totalsOf(logs: ReadLog[]) {
  const fillUps = logs.filter((log) => log.kind === 'fillUp').map(({ data }) => data);
  const records = logs.filter((log) => log.kind === 'record').map(({ data }) => data);
  const days = fillUps.map(({ at }) => dayOf(at)).sort();
  return {
    fillUps: fillUps.length,
    liters: roundTo(
      sumOf(fillUps, ({ liters }) => liters),
      2,
    ),
    fuelCost: sumOf(fillUps, ({ totalCost }) => totalCost),
    firstDate: days[0] ?? null,
    lastDate: days.at(-1) ?? null,
    records: records.length,
    recordCost: recordSpend(records),
  };
}
