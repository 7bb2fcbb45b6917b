import { median } from '@/domain/numbers/arithmetic';
import { meaningOf } from '@/domain/text/phrases';
import {
  climbsLikeOdometer,
  distanceFieldOf,
  isInCents,
  moneyFieldOf,
  multipliesOut,
  sampleCells,
  sampleNumbers,
} from './columnValues';
import { type Columns, type CsvField, headerKey } from './fields';
import type { Layout } from './layouts';
import { markInLargeNumber } from './numbers';
import { looksLikeDate, type Table } from './tables';
import { FACT_HEADERS, LOG_HEADERS, MONEY_WORDS, type VagueField } from './vocabulary';

function isVague(field: string | null): field is VagueField {
  return field?.startsWith('some') ?? false;
}

function byHeader({ headers, section }: Table, layout: Layout): (CsvField | VagueField | null)[] {
  const known = new Map(Object.entries(layout.headers ?? {}));
  const vocabulary = section?.holds === 'facts' ? FACT_HEADERS : LOG_HEADERS;
  return headers.map(headerKey).map((key) => (known.has(key) ? (known.get(key) ?? null) : meaningOf(key, vocabulary)));
}

function byPosition(table: Table): Columns {
  const { positions, stationByWidth } = table.section ?? {};
  if (!positions) return [];

  const hasVehicleFirst = sampleCells(table, positions.indexOf('date') + 1).some(looksLikeDate);
  const columns: Columns = hasVehicleFirst ? ['vehicle', ...positions] : [...positions];
  const width = table.headers.findLastIndex(Boolean) + 1;
  const station = stationByWidth?.[width];
  if (station) columns[station] = 'station';
  if (!hasVehicleFirst && width > columns.length) columns[width - 1] = 'notes';
  return columns;
}

function freeColumn(columns: Columns, fits: (column: number) => boolean): number {
  return columns.findIndex((field, column) => field === null && fits(column));
}

function byValues(vague: VagueField, table: Table, column: number, columns: Columns): CsvField | null {
  const values = sampleNumbers(table, column);
  const hasNumbers = values.some(Boolean);
  if (vague === 'someFuel') return hasNumbers && !columns.includes('quantity') ? 'quantity' : 'grade';
  if (!hasNumbers) return null;
  if (vague === 'someDistance') return distanceFieldOf(sampleNumbers(table, column, markInLargeNumber));
  if (columns.includes('total')) return vague === 'someAmount' ? 'quantity' : 'price';
  if (columns.includes('price') || columns.includes('priceInCents')) return 'total';

  const quantities = sampleNumbers(table, columns.indexOf('quantity'));
  const hasTotalElsewhere =
    freeColumn(
      columns,
      (other) => other !== column && multipliesOut(values, quantities, sampleNumbers(table, other)),
    ) >= 0;
  return hasTotalElsewhere ? 'price' : moneyFieldOf(values, quantities);
}

/** Suggests a field for each column: by position, then by header, then by values. The first claim on a field wins. */
export function suggestColumns(table: Table, layout: Layout, currency: string): Columns {
  const columns: Columns = table.headers.map(() => null);
  const valuesOf = (field: CsvField) => sampleNumbers(table, columns.indexOf(field));

  function claim(field: CsvField | null, column: number) {
    if (columns[column] === null && !columns.includes(field)) columns[column] = field;
  }

  byPosition(table).forEach(claim);
  const vague: { field: VagueField; column: number; size: number }[] = [];
  byHeader(table, layout).forEach((field, column) => {
    if (isVague(field)) vague.push({ field, column, size: median(sampleNumbers(table, column)) });
    else claim(field, column);
  });

  // Money is judged against the quantity, and of two sums the larger is the total.
  const turns: VagueField[] = ['someFuel', 'someMoney', 'someAmount', 'someDistance'];
  vague.sort((a, b) => turns.indexOf(a.field) - turns.indexOf(b.field) || b.size - a.size);
  for (const { field, column } of vague) claim(byValues(field, table, column, columns), column);

  if (table.section?.holds === 'facts' || layout.isLiteral) return columns;
  claim(
    'date',
    freeColumn(columns, (column) => sampleCells(table, column).some(looksLikeDate)),
  );
  claim(
    'total',
    freeColumn(columns, (column) =>
      multipliesOut(valuesOf('price'), valuesOf('quantity'), sampleNumbers(table, column)),
    ),
  );
  claim(
    'quantity',
    freeColumn(columns, (column) => multipliesOut(valuesOf('price'), sampleNumbers(table, column), valuesOf('total'))),
  );
  claim(
    'odometer',
    freeColumn(
      columns,
      (column) =>
        !MONEY_WORDS.test(table.headers[column] ?? '') &&
        climbsLikeOdometer(sampleNumbers(table, column, markInLargeNumber)),
    ),
  );
  if (columns.includes('price') && isInCents(valuesOf('price'), valuesOf('quantity'), valuesOf('total'), currency)) {
    columns[columns.indexOf('price')] = 'priceInCents';
  }
  return columns;
}
