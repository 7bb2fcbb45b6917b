import type { CsvField } from '@/domain/csv/fields';
import { isUndecoded, type Line } from '@/domain/csv/lines';
import { provenMark, readNumber } from '@/domain/csv/numbers';
import type { CsvSheet, SheetTable } from '@/domain/csv/sheet';
import { YES_OR_NO } from '@/domain/csv/vocabulary';
import { meaningOf } from '@/domain/text/phrases';
import { readDay } from '@/domain/time/writtenDate';
import { LIMITS } from '@contract/limits';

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
    if (!codes) return cell;
    const code = cell.replace(/[.,]0+$/, '');
    return Object.hasOwn(codes, code) ? (codes[code] ?? '') : cell;
  }

  function number(field: CsvField, mark = sheet.marks.amounts): number | null {
    const cell = text(field);
    const byFile = readNumber(cell, mark);
    // The file's mark settles what could be read two ways. A cell that only the other mark can read is no doubt.
    const value = Number.isNaN(byFile) ? readNumber(cell, provenMark(cell) ?? mark) : byFile;
    return value === null || (value >= 0 && value <= LIMITS.money) ? value : fail('badNumber', cell);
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
