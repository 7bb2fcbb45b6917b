import Big from 'big.js';
import type { CsvField } from '@/domain/csv/fields';
import { currencyIn } from '@/domain/csv/numbers';
import { type CsvSheet, volumeUnitFor } from '@/domain/csv/sheet';
import {
  DISTANCE_WORDS,
  NOT_LIQUID_FUEL,
  RECORD_WORDS,
  type RowMeaning,
  TYPE_WORDS,
  VOLUME_WORDS,
} from '@/domain/csv/vocabulary';
import { usualGrade } from '@/domain/fillUps/fillUpForm';
import { GRADE_NAMES } from '@/domain/fillUps/gradeNames';
import { splitTags } from '@/domain/fillUps/tags';
import { isQuantityInRange } from '@/domain/forms/fields';
import { toMinorUnits } from '@/domain/money/money';
import { completePurchase, type FuelPurchase } from '@/domain/money/purchase';
import { meaningOf } from '@/domain/text/phrases';
import { localTimestamp, MIDDAY } from '@/domain/time/calendar';
import { readOffset, readTime } from '@/domain/time/writtenDate';
import { toMetric } from '@/domain/units/units';
import { LIMITS } from '@contract/limits';
import type { DistanceUnit, FillUpData, RecordData, RecordType, VehicleData } from '@contract/rows';
import type { CellReader } from './cells';

export function statedDistanceUnit({ sheet, text }: CellReader): DistanceUnit | null {
  return sheet.choices.distanceUnit ?? meaningOf(text('distanceUnit'), DISTANCE_WORDS) ?? sheet.distanceUnit;
}

export function statedVolumeUnit({ sheet, text }: CellReader): CsvSheet['volumeUnit'] {
  const stated = meaningOf(text('volumeUnit') || text('quantity'), VOLUME_WORDS);
  return stated === 'notLiquid' ? stated : (sheet.choices.volumeUnit ?? volumeUnitFor(stated, sheet.volumeUnit));
}

export function statedCurrency({ sheet, text }: CellReader, expected: string): string | null {
  return currencyIn(text('currency').toUpperCase() || text('total') || text('price'), expected) ?? sheet.currency;
}

export function readKm(
  row: CellReader,
  field: 'odometer' | 'nextDueOdometer' | 'trip',
  usual: DistanceUnit,
): number | null {
  const value = row.number(field, row.sheet.marks[field === 'trip' ? 'amounts' : 'readings']);
  if (value === null || (value === 0 && !row.sheet.layout.isLiteral)) return null;
  return toMetric(value, statedDistanceUnit(row) ?? usual);
}

export function readMoney(row: CellReader, field: CsvField, currency: string): number | null {
  const amount = row.number(field);
  return amount === null ? null : toMinorUnits(amount, currency);
}

function readDate(row: CellReader): string | null {
  return row.day('date') ?? row.fail('noDate');
}

export function readTimestamp(row: CellReader): string | null {
  const day = readDate(row);
  const clock = readTime(row.text('time')) ?? readTime(row.text('date'));
  const offset = readOffset(row.text('offset')) ?? clock?.offset;
  const time = clock?.time ?? `${MIDDAY}:00`;
  const clockTime = `${day}T${time}`;
  return day && (offset ? clockTime + offset : localTimestamp(clockTime));
}

function readPurchase(row: CellReader, currency: string): FuelPurchase | null {
  const cents = row.number('priceInCents');
  const quantity = row.number('quantity', row.sheet.marks.quantities);
  const totalCost = readMoney(row, 'total', currency);
  const pricePerUnit = cents === null ? row.number('price') : Big(cents).div(100).toNumber();

  // Other apps write 0 for a figure that was left empty. With neither figure, the fuel counts as free.
  const stated = row.sheet.layout.isLiteral
    ? { quantity, totalCost, pricePerUnit }
    : {
        quantity: quantity || null,
        totalCost: totalCost || (pricePerUnit ? null : 0),
        pricePerUnit: pricePerUnit || null,
      };
  const purchase = completePurchase(stated, currency);
  if (!purchase) return row.fail('noQuantity');
  return isQuantityInRange(purchase.quantity) ? purchase : row.fail('quantityRange', String(purchase.quantity));
}

function readPosition({ text }: CellReader): Pick<FillUpData, 'lat' | 'lng'> {
  const lat = parseFloat(text('lat').replace(',', '.'));
  const lng = parseFloat(text('lng').replace(',', '.'));
  const isPlace = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isPlace ? { lat, lng } : { lat: null, lng: null };
}

function readFilledTank(row: CellReader): boolean {
  const isPartial = /^partial$/i.test(row.text('partial')) || row.flag('partial');
  return row.flag('full') ?? !(isPartial || row.table.ticksFullTanks);
}

export function readFillUp(row: CellReader, vehicle: VehicleData): FillUpData | null {
  const { text, sheet } = row;
  const quantityUnit = statedVolumeUnit(row);
  if (quantityUnit === 'notLiquid' || NOT_LIQUID_FUEL.test(text('grade'))) return row.fail('notLiquid');
  if (text('tank') === 'second' || text('secondFuel')) return row.fail('secondTank');

  const at = readTimestamp(row);
  const purchase = readPurchase(row, vehicle.currency);
  if (!at || !purchase) return null;

  const { lat, lng } = readPosition(row);
  const source = text('source');
  return {
    at,
    odometerKm: readKm(row, 'odometer', vehicle.distanceUnit),
    liters: toMetric(purchase.quantity, quantityUnit),
    quantityUnit,
    currency: vehicle.currency,
    totalCost: purchase.totalCost,
    pricePerUnit: purchase.pricePerUnit,
    grade: meaningOf(text('grade') || text('type'), GRADE_NAMES) ?? usualGrade(vehicle.fuelType),
    stationName: text('station') || text('vendor') || null,
    lat,
    lng,
    tags: splitTags(text('tags').replaceAll(sheet.layout.tagSeparator ?? ',', ',')),
    notes: text('notes') || text('category') || null,
    filledTank: readFilledTank(row),
    missedPrevious: row.flag('missed') ?? text('full') === 'missed',
    source: source === 'manual' || source === 'scan' ? source : 'import',
  };
}

export function readRecord(row: CellReader, type: RecordType, vehicle: VehicleData): RecordData | null {
  const { text } = row;
  const at = readDate(row);
  if (!at) return null;

  // A description too long to be a category is kept whole in the notes.
  const isStory = text('category').length > LIMITS.shortText;
  return {
    type,
    at,
    odometerKm: readKm(row, 'odometer', vehicle.distanceUnit),
    currency: vehicle.currency,
    cost: readMoney(row, 'total', vehicle.currency) ?? 0,
    vendor: text('vendor') || text('station') || null,
    notes: [isStory && text('category'), text('notes')].filter(Boolean).join('\n') || null,
    category: (!isStory && text('category')) || null,
    parts: text('parts') || null,
    expiresOn: row.day('expiresOn'),
    nextDueOdometerKm: readKm(row, 'nextDueOdometer', vehicle.distanceUnit),
    nextDueDate: row.day('nextDueDate'),
  };
}

/** What a row is. Some apps keep fuel, services and the purchase of the car in one table. */
export function meaningOfRow({ text, flag, table, sheet }: CellReader): RowMeaning | 'fillUp' {
  if (flag('isTemplate') || flag('isIncome')) return 'notACost';

  const stated = meaningOf(text('type'), TYPE_WORDS);
  if (!stated && table.holds === 'fillUps') return 'fillUp';
  if (stated && (stated !== 'expense' || sheet.layout.isLiteral)) return stated;
  return meaningOf(text('category'), RECORD_WORDS) ?? stated ?? table.section?.recordType ?? 'service';
}
