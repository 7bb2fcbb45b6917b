import type { CsvField } from '@/domain/csv/fields';
import { isUndecoded, type Line } from '@/domain/csv/lines';
import { readNumber } from '@/domain/csv/numbers';
import type { CsvSheet, SheetTable } from '@/domain/csv/sheet';
import { YES_OR_NO } from '@/domain/csv/vocabulary';
import { meaningOf } from '@/domain/text/phrases';
import { readDay } from '@/domain/time/writtenDate';

export type SkipCause =
  | 'encoding'
  | 'runOn'
  | 'extraCells'
  | 'noDate'
  | 'badDate'
  | 'badNumber'
  | 'badFlag'
  | 'noQuantity'
  | 'quantityRange'
  | 'overLimit'
  | 'notLiquid'
  | 'secondTank'
  | 'otherCurrency'
  | 'notACost'
  | 'duplicate';

export interface Fault {
  cause: SkipCause;
  /** The cell at fault. */
  value?: string;
}

export type CellReader = ReturnType<typeof cellReader>;

/** Reads a table's cells by field, one line at a time. A cell that cannot be read gives null and leaves a fault. */
export function cellReader(table: SheetTable, sheet: CsvSheet) {
  const columns = new Map(table.columns.map((field, column) => [field, column]));
  let cells: string[] = [];
  let fault: Fault | null = null;

  function fail(cause: SkipCause, value?: string): null {
    fault ??= { cause, value };
    return null;
  }

  function moveTo(line: Line): void {
    cells = line.cells;
    fault = null;
    const garbled = cells.find((cell, column) => table.columns[column] && isUndecoded(cell));
    if (garbled) fail('encoding', garbled);
    if (line.isRunOn) fail('runOn');
    // An unquoted separator, such as a decimal comma, has pushed the later cells into the wrong columns.
    if (!table.section && cells.findLastIndex(Boolean) >= table.headers.length) fail('extraCells');
  }

  function text(field: CsvField): string {
    const column = columns.get(field);
    const cell = column === undefined ? '' : (cells[column] ?? '');
    const codes = sheet.layout.codes?.[field];
    return codes && Object.hasOwn(codes, cell) ? (codes[cell] ?? '') : cell;
  }

  function number(field: CsvField, mark = sheet.marks.amounts): number | null {
    const value = readNumber(text(field), mark);
    return value === null || (value >= 0 && value < Infinity) ? value : fail('badNumber', text(field));
  }

  function day(field: CsvField): string | null {
    const cell = text(field);
    return cell === '' ? null : (readDay(cell, sheet.dateOrder) ?? fail('badDate', cell));
  }

  function flag(field: CsvField): boolean | null {
    const cell = text(field);
    return cell === '' ? null : (meaningOf(cell, YES_OR_NO) ?? fail('badFlag', cell));
  }

  return { table, sheet, moveTo, text, number, day, flag, fail, fault: () => fault };
}
