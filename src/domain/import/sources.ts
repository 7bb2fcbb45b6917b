import type { Line } from '@/domain/csv/lines';
import type { CsvSheet } from '@/domain/csv/sheet';
import { looksLikeDate } from '@/domain/csv/tables';
import { SUMMARY_LABEL } from '@/domain/csv/vocabulary';
import { groupedBy } from '@/domain/log/groups';
import { fold } from '@/domain/text/search';
import { type CellReader, cellReader } from './cells';

export interface SourceLine {
  row: CellReader;
  line: Line;
}

/** A vehicle as the files know it, with the lines that are about it. */
export interface Source {
  /** Its id in a Brimlog export, or else its name in lower case. Empty when the files name no vehicle. */
  key: string;
  name: string;
  lines: SourceLine[];
}

/** A remark, a row of totals, or anything else that has neither a date nor an entry's figures. */
function isAside({ text, table }: CellReader, line: Line): boolean {
  if (table.holds === 'facts' || line.isRunOn || /^\d/.test(text('date')) || looksLikeDate(text('date'))) return false;
  return !/[1-9]/.test(text('quantity') + text('total')) || line.cells.some((cell) => SUMMARY_LABEL.test(cell));
}

function linesOf(sheet: CsvSheet) {
  const lines: (SourceLine & { id: string; name: string })[] = [];
  for (const table of sheet.tables) {
    if (table.holds === null || (table.holds === 'facts' && !table.columns.includes('vehicle'))) continue;
    const row = cellReader(table, sheet);
    for (const line of table.lines) {
      row.moveTo(line);
      if (!isAside(row, line)) lines.push({ row, line, id: row.text('vehicleId'), name: row.text('vehicle') });
    }
  }

  // An export of one vehicle names it once, in a section of its own.
  const [onlyName = '', ...otherNames] = new Set(lines.map(({ name }) => name).filter(Boolean));
  if (otherNames.length === 0) for (const line of lines) line.name = onlyName;
  return lines;
}

export function sourcesIn(sheets: CsvSheet[]): Source[] {
  const groups = groupedBy(sheets.flatMap(linesOf), ({ id, name }) => fold(id || name));
  return [...groups].map(([key, lines]) => ({ key, name: lines[0]?.name ?? '', lines }));
}
