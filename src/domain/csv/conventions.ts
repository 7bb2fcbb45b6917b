import { commonest } from '@/domain/log/groups';
import { sumOf } from '@/domain/numbers/arithmetic';
import { daysBetween } from '@/domain/time/calendar';
import { DATE_ORDERS, type DateOrder, readDay } from '@/domain/time/writtenDate';
import type { Columns, CsvField } from './fields';
import type { Layout } from './layouts';
import { type DecimalMark, markInLargeNumber, markInSmallNumber, provenMark } from './numbers';
import type { Table } from './tables';

// How a file writes its numbers and dates is decided once, from all of it, and never row by row.

export interface MappedTable extends Table {
  columns: Columns;
}

const ENOUGH_CELLS = 2000;

/** The non-empty cells of some fields: all of them, or in a long file a sample spread over its length. */
export function cellsOf(tables: MappedTable[], ...fields: CsvField[]): string[] {
  return tables.flatMap(({ columns, lines }) => {
    const step = Math.ceil(lines.length / ENOUGH_CELLS);
    const sample = lines.filter((_, index) => index % step === 0);
    const present = fields.map((field) => columns.indexOf(field)).filter((column) => column >= 0);
    return present.flatMap((column) => sample.map(({ cells }) => cells[column] ?? '')).filter(Boolean);
  });
}

export interface DecimalMarks {
  amounts: DecimalMark;
  quantities: DecimalMark;
  /** Judged apart, because "47,671" on an odometer is thousands even beside decimal commas. */
  readings: DecimalMark;
}

export function decimalMarksOf(tables: MappedTable[], { isLiteral }: Layout): DecimalMarks {
  const readings = cellsOf(tables, 'odometer', 'nextDueOdometer');
  const amounts = cellsOf(
    tables,
    'quantity',
    'total',
    'price',
    'priceInCents',
    'trip',
    'tankCapacity',
    'boughtPrice',
    'soldPrice',
  );
  if (isLiteral) {
    const mark = commonest([...amounts, ...readings].map(markInSmallNumber)) ?? '.';
    return { amounts: mark, quantities: mark, readings: mark };
  }
  const inQuantities = commonest(cellsOf(tables, 'quantity').map(markInSmallNumber));
  return {
    quantities: inQuantities ?? '.',
    amounts:
      commonest(amounts.map(provenMark)) ??
      inQuantities ??
      commonest(cellsOf(tables, 'total').map(markInLargeNumber)) ??
      commonest(cellsOf(tables, 'price').map(markInSmallNumber)) ??
      '.',
    readings: commonest(readings.map(provenMark)) ?? commonest(readings.map(markInLargeNumber)) ?? '.',
  };
}

export interface DateConvention {
  order: DateOrder;
  /** A date that reads two ways, when nothing in the file settles which. */
  ambiguous: string | null;
}

/** How far the dates wander when read in this order. The right order takes the shortest path through them. */
function wandering(cells: string[], order: DateOrder): number {
  const days = cells.map((cell) => readDay(cell, order)).filter((day) => day !== null);
  return sumOf([...days.keys()], (index) => Math.abs(daysBetween(days[index - 1] ?? '', days[index] ?? '')) || 0);
}

export function dateConventionOf(tables: MappedTable[], layout: Layout, usual: DateOrder): DateConvention {
  const cells = cellsOf(tables, 'date', 'expiresOn', 'nextDueDate', 'boughtOn', 'soldOn').filter(
    (cell) => !/^\d{4}/.test(cell),
  );
  const orders = [...new Set([usual, ...DATE_ORDERS])];
  const readable = orders.map((order) => cells.filter((cell) => readDay(cell, order)).length);
  const possible = orders.filter((_, index) => readable[index] === Math.max(...readable));

  const statedFirst = cellsOf(tables, 'dateFormat')[0]?.[0]?.toLowerCase() ?? layout.dateOrder?.[0];
  const stated = possible.find((order) => order[0] === statedFirst);
  if (stated) return { order: stated, ambiguous: null };

  // A handful of dates takes a short path in the wrong order as easily as in the right one.
  if (cells.length > 4) possible.sort((a, b) => wandering(cells, a) - wandering(cells, b));
  const [order = usual] = possible;
  const rival = possible.find((other) => other !== order && other !== 'ymd');
  return { order, ambiguous: (rival && cells.find((cell) => readDay(cell, order) !== readDay(cell, rival))) ?? null };
}
