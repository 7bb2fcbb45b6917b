import { type z } from 'zod';
import type { SheetTable } from '@/domain/csv/sheet';
import { inBatches, type OnProgress } from '@/domain/log/batches';
import { groupedBy } from '@/domain/log/groups';
import {
  type FillUpData,
  fillUpSchema,
  idSchema,
  type RecordData,
  recordSchema,
  type VehicleData,
  vehicleSchema,
} from '@contract/rows';
import type { CellReader, Fault } from './cells';
import { meaningOfRow, readFillUp, readKm, readMoney, readRecord, readTimestamp, statedCurrency } from './readLogs';
import { type FuelRow, linkFillUps } from './sequence';
import type { Source, SourceLine } from './sources';
import { readVehicleDetails, type VehicleDetails, withDetails } from './targets';

export interface Place {
  file: string;
  line: number;
}

export type SkippedRow = Place & Fault;

export type ReadLog = Place &
  ({ kind: 'fillUp'; data: FillUpData } | { kind: 'record'; data: RecordData }) & {
    /** Its id in a Brimlog export. */
    id: string | null;
    /** Its date and time as the file gives them. A record's time is not stored, but tells two tolls in a day apart. */
    when: string;
  };

function withinLimits<Data>(row: CellReader, schema: z.ZodType<Data>, data: Data | null): Data | null {
  const issue = data && schema.safeParse(data).error?.issues[0];
  if (issue) row.fail(issue.path[0] === 'at' ? 'badDate' : 'overLimit', row.text('date'));
  return row.fault() ? null : data;
}

/** Reads every line about one vehicle into logs, details of the vehicle itself, and rows to skip. */
export async function readSource(source: Source, target: VehicleData, onProgress?: OnProgress) {
  let vehicle = target;
  const logs: ReadLog[] = [];
  const skipped: SkippedRow[] = [];
  const fuelRows: (FuelRow & { table: SheetTable })[] = [];

  function takeDetails(row: CellReader, details: VehicleDetails) {
    vehicle = withinLimits(row, vehicleSchema, withDetails(vehicle, details)) ?? vehicle;
  }

  function takeLog(row: CellReader, { file, line }: Place) {
    const meaning = meaningOfRow(row);
    const id = (row.text('id') && idSchema.safeParse(row.text('id').toLowerCase()).data) || null;
    const when = row.text('date') + row.text('time');

    if (meaning === 'fillUp') {
      const data = withinLimits(row, fillUpSchema, readFillUp(row, vehicle));
      const tripKm = row.text('odometer') ? null : readKm(row, 'trip', vehicle.distanceUnit);
      const time = Date.parse(data?.at ?? readTimestamp(row) ?? '') || null;
      fuelRows.push({ table: row.table, time, tripKm, data: row.fault() ? null : data });
      if (data && !row.fault()) logs.push({ file, line, id, when, kind: 'fillUp', data });
    } else if (meaning === 'bought' || meaning === 'sold') {
      takeDetails(row, {
        [`${meaning}On`]: row.day('date'),
        [`${meaning}Price`]: readMoney(row, 'total', vehicle.currency),
      });
    } else if (meaning === 'notACost') {
      row.fail('notACost');
    } else {
      const data = withinLimits(row, recordSchema, readRecord(row, meaning, vehicle));
      if (data) logs.push({ file, line, id, when, kind: 'record', data });
    }
  }

  function take({ row, line }: SourceLine) {
    const place = { file: row.sheet.name, line: line.number };
    row.moveTo(line);
    const currency = statedCurrency(row, vehicle.currency);
    if (currency && currency !== vehicle.currency) row.fail('otherCurrency', currency);

    if (row.table.holds === 'facts') takeDetails(row, readVehicleDetails(row, vehicle));
    else takeLog(row, place);

    const fault = row.fault();
    if (fault) skipped.push({ ...place, ...fault });
  }

  await inBatches(source.lines, (lines) => lines.forEach(take), onProgress);
  for (const rows of groupedBy(fuelRows, ({ table }) => table).values())
    linkFillUps(rows, vehicle.startOdometerKm ?? 0);
  return { vehicle, logs, skipped };
}
