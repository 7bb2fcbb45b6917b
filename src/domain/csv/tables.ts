import { meaningOf } from '@/domain/text/phrases';
import { readDay } from '@/domain/time/writtenDate';
import { headerKey } from './fields';
import type { Layout, SectionLayout } from './layouts';
import type { Line } from './lines';
import { DISTANCE_WORDS, LOG_HEADERS, VOLUME_WORDS } from './vocabulary';

const LINES_ABOVE_HEADER = 30;

export interface Table {
  section: SectionLayout | null;
  headers: string[];
  lines: Line[];
}

/** A plain number could be a spreadsheet's day count, but more likely is not. */
export function looksLikeDate(cell: string): boolean {
  return /\d\D+\d/.test(cell) && (readDay(cell, 'dmy') ?? readDay(cell, 'mdy')) !== null;
}

function knownHeaderCount({ cells }: Line): number {
  if (cells.some(looksLikeDate)) return 0;
  return new Set(cells.map((cell) => meaningOf(headerKey(cell), LOG_HEADERS)).filter(Boolean)).size;
}

/** The line with the most known headers, or else the one above the first date. -1 if the file starts with its data. */
function headerIndex(lines: Line[]): number {
  const top = lines.slice(0, LINES_ABOVE_HEADER);
  const firstData = top.findIndex(
    ({ cells }) => cells.some(looksLikeDate) && cells.filter((cell) => /\d/.test(cell)).length > 2,
  );
  const counts = (firstData < 0 ? top : top.slice(0, firstData)).map(knownHeaderCount);
  const most = Math.max(...counts);
  if (most > 1) return counts.indexOf(most);
  return firstData < 0 ? 0 : firstData - 1;
}

function isRowOfUnits({ cells }: Line): boolean {
  const hasUnit = cells.some((cell) => meaningOf(cell, VOLUME_WORDS) ?? meaningOf(cell, DISTANCE_WORDS));
  return hasUnit && cells.every((cell) => cell.length <= 12 && !/^\W*\d/.test(cell));
}

function tableOf(lines: Line[], section: SectionLayout | null): Table {
  const index = section?.holds === 'facts' ? 0 : headerIndex(lines);
  const names = lines[index]?.cells ?? lines[0]?.cells.map(() => '') ?? [];
  const below = lines[index + 1];
  const units = below && section === null && isRowOfUnits(below) ? below.cells : null;

  // Exports that were pasted together repeat their header.
  const data = lines
    .slice(index + (units ? 2 : 1))
    .filter(({ cells }) => cells.some((cell, column) => cell !== names[column]));
  return { section, headers: names.map((name, column) => `${name} ${units?.[column] ?? ''}`.trim()), lines: data };
}

/** A file's tables: one, unless its app writes sections. */
export function splitTables(lines: Line[], { sectionTitle, sections = [] }: Layout): Table[] {
  const titled: { title: string; lines: Line[] }[] = [];
  for (const line of sectionTitle ? lines : []) {
    const [title = '', ...others] = line.cells.filter(Boolean);
    if (others.length === 0 && sectionTitle?.test(title)) titled.push({ title: headerKey(title), lines: [] });
    else titled.at(-1)?.lines.push(line);
  }
  if (titled.length === 0) return [tableOf(lines, null)];

  return titled.flatMap((part) => {
    const section = sections.find(({ title }) => title.test(part.title));
    return section ? [tableOf(part.lines, section)] : [];
  });
}
