import Papa from 'papaparse';
import { fillUpsOf } from '@/domain/economy/fuelHistory';
import { joinTags } from '@/domain/fillUps/tags';
import { moneyText } from '@/domain/forms/fields';
import type { FillUp, Vehicle, VehicleRecord } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { roundTo } from '@/domain/numbers/arithmetic';
import { dayOf } from '@/domain/time/calendar';
import { fromMetric, type Unit } from '@/domain/units/units';
import { type CsvField, headerKey } from './fields';

type Cell = string | number | null;
type OwnColumn<Item> = [header: string, field: CsvField, cell: (item: Item, vehicle: Vehicle) => Cell];

/** Text that a spreadsheet would run as a formula gets an apostrophe, as does text that already looks guarded. */
const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r]/;

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && LOOKS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell;
}

function measure(metric: number | null, unit: Unit): Cell {
  return metric === null ? null : roundTo(fromMetric(metric, unit), 6);
}

function yesOrNo(flag: boolean): string {
  return flag ? 'Yes' : 'No';
}

const VEHICLE_NAME: OwnColumn<unknown> = ['Vehicle', 'vehicle', (_, vehicle) => vehicle.name];

/** Every file carries these, so that the three can be imported in any order. */
const VEHICLE_FACTS: OwnColumn<unknown>[] = [
  ['Distance unit', 'distanceUnit', (_, vehicle) => vehicle.distanceUnit],
  ['Currency', 'currency', (_, vehicle) => vehicle.currency],
  ['Brimlog vehicle ID', 'vehicleId', (_, vehicle) => vehicle.id],
];

const VEHICLE_COLUMNS: OwnColumn<Vehicle>[] = [
  VEHICLE_NAME,
  ['Make', 'make', ({ make }) => make],
  ['Model', 'model', ({ model }) => model],
  ['Year', 'year', ({ year }) => year],
  ['Fuel type', 'fuelType', ({ fuelType }) => fuelType],
  ['Tank (L)', 'tankCapacity', ({ tankLiters }) => tankLiters],
  ['Starting odometer', 'odometer', ({ startOdometerKm, distanceUnit }) => measure(startOdometerKm, distanceUnit)],
  ['Status', 'status', ({ status }) => status],
  ['Plate', 'plate', ({ plate }) => plate],
  ['VIN', 'vin', ({ vin }) => vin],
  ['Bought on', 'boughtOn', ({ boughtOn }) => boughtOn],
  ['Purchase price', 'boughtPrice', ({ boughtPrice, currency }) => moneyText(boughtPrice, currency)],
  ['Sold on', 'soldOn', ({ soldOn }) => soldOn],
  ['Sale price', 'soldPrice', ({ soldPrice, currency }) => moneyText(soldPrice, currency)],
  ['Added', 'createdAt', ({ createdAt }) => new Date(createdAt).toISOString()],
  ...VEHICLE_FACTS,
];

const FILL_UP_COLUMNS: OwnColumn<FillUp>[] = [
  VEHICLE_NAME,
  ['Date', 'date', ({ at }) => dayOf(at)],
  ['Time', 'time', ({ at }) => at.slice(11, 19)],
  ['Odometer', 'odometer', ({ odometerKm }, { distanceUnit }) => measure(odometerKm, distanceUnit)],
  ['Quantity', 'quantity', ({ liters, quantityUnit }) => measure(liters, quantityUnit)],
  ['Quantity unit', 'volumeUnit', ({ quantityUnit }) => ({ L: 'L', gal: 'US gal', ukGal: 'UK gal' })[quantityUnit]],
  ['Total', 'total', ({ totalCost }, { currency }) => moneyText(totalCost, currency)],
  ['Unit price', 'price', ({ pricePerUnit }) => pricePerUnit],
  ['Filled tank', 'full', ({ filledTank }) => yesOrNo(filledTank)],
  ['Missed previous', 'missed', ({ missedPrevious }) => yesOrNo(missedPrevious)],
  ['Grade', 'grade', ({ grade }) => grade],
  ['Station', 'station', ({ stationName }) => stationName],
  ['Tags', 'tags', ({ tags }) => joinTags(tags)],
  ['Notes', 'notes', ({ notes }) => notes],
  ['Latitude', 'lat', ({ lat }) => lat],
  ['Longitude', 'lng', ({ lng }) => lng],
  ['Time zone', 'offset', ({ at }) => `UTC${at.slice(19)}`],
  ['Source', 'source', ({ source }) => source],
  ...VEHICLE_FACTS,
  ['Brimlog ID', 'id', ({ id }) => id],
];

const RECORD_COLUMNS: OwnColumn<VehicleRecord>[] = [
  VEHICLE_NAME,
  ['Date', 'date', ({ at }) => at],
  ['Type', 'type', ({ type }) => type],
  ['Category', 'category', ({ category }) => category],
  ['Odometer', 'odometer', ({ odometerKm }, { distanceUnit }) => measure(odometerKm, distanceUnit)],
  ['Cost', 'total', ({ cost }, { currency }) => moneyText(cost, currency)],
  ['Vendor', 'vendor', ({ vendor }) => vendor],
  ['Parts', 'parts', ({ parts }) => parts],
  ['Notes', 'notes', ({ notes }) => notes],
  ['Expires on', 'expiresOn', ({ expiresOn }) => expiresOn],
  [
    'Next due odometer',
    'nextDueOdometer',
    (record, { distanceUnit }) => measure(record.nextDueOdometerKm, distanceUnit),
  ],
  ['Next due date', 'nextDueDate', ({ nextDueDate }) => nextDueDate],
  ...VEHICLE_FACTS,
  ['Brimlog ID', 'id', ({ id }) => id],
];

export const OWN_HEADERS: Record<string, CsvField> = Object.fromEntries(
  [...VEHICLE_COLUMNS, ...FILL_UP_COLUMNS, ...RECORD_COLUMNS].map(([header, field]) => [headerKey(header), field]),
);

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

function csvOf<Item>(columns: OwnColumn<Item>[], logbooks: Logbook[], itemsOf: (logbook: Logbook) => Item[]): string {
  const rows = logbooks.flatMap((logbook) =>
    itemsOf(logbook).map((item) => columns.map(([, , cell]) => cell(item, logbook.vehicle))),
  );
  return (
    BYTE_ORDER_MARK + Papa.unparse([columns.map(([header]) => header), ...rows], { escapeFormulae: LOOKS_LIKE_FORMULA })
  );
}

export const CSV_EXPORTS = {
  fillUps: (logbooks: Logbook[]) => csvOf(FILL_UP_COLUMNS, logbooks, ({ history }) => fillUpsOf(history)),
  records: (logbooks: Logbook[]) => csvOf(RECORD_COLUMNS, logbooks, ({ records }) => records),
  vehicles: (logbooks: Logbook[]) => csvOf(VEHICLE_COLUMNS, logbooks, ({ vehicle }) => [vehicle]),
};

export type ExportKind = keyof typeof CSV_EXPORTS;
