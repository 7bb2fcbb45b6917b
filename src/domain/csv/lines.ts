import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { Refusal } from '@/domain/log/refusal';
import { sumOf } from '@/domain/numbers/arithmetic';
import { LIMITS } from '@contract/limits';
import type { Layout } from './layouts';

export const ENCODINGS = ['utf-8', 'windows-1252', 'windows-1250', 'windows-1251', 'macintosh', 'utf-16le'] as const;
export type Encoding = (typeof ENCODINGS)[number];

const SEPARATORS = [',', ';', '\t', '|'];
const ROOM_FOR_HEADERS = 100;

export interface Line {
  /** Where it starts in the file, counting from 1. */
  number: number;
  cells: string[];
  /** A quote that never closes has run it together with the lines after it. */
  isRunOn: boolean;
}

/** A byte-order mark in the file overrides the encoding. */
export function decode(bytes: Uint8Array, encoding: Encoding = 'utf-8'): string {
  return legacyHookDecode(bytes, encoding);
}

export function isUndecoded(text: string): boolean {
  return text.includes('\ufffd');
}

/** The separator that yields the most clean cells. Papa Parse's own guess is thrown by a title above the header. */
function separatorOf(text: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(tidyQuotes(text.slice(0, 20_000), delimiter), { delimiter, newline: '\n' });
    return data
      .filter((cells) => cells.length > 1)
      .flat()
      .filter((cell) => !/[;\t|]/.test(cell)).length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Mends a space before an opening quote, and a number after a closing one: either would shift later columns. */
function tidyQuotes(text: string, separator: string): string {
  return text.replace(new RegExp(`(^|[\\n${separator}]) *"([^"]*(?:""[^"]*)*)"( \\d)?`, 'g'), '$1"$2$3"');
}

/** The lines that hold anything, split into trimmed cells. */
export function splitLines(rawText: string, { escapedQuote, unescapeCell = (cell) => cell }: Layout): Line[] {
  const evenText = rawText.replace(/\r\n?/g, '\n');
  const text = escapedQuote ? evenText.replaceAll(escapedQuote, '""') : evenText;
  const delimiter = separatorOf(text);
  const lines: Line[] = [];
  let number = 1;

  // Without `newline`, Papa Parse spends seconds guessing it on Hermes.
  Papa.parse<string[]>(tidyQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      const breaks = sumOf(data, (cell) => (cell.includes('\n') ? cell.split('\n').length - 1 : 0));
      const cells = data.map((cell) => unescapeCell(cell.trim()));
      if (cells.some(Boolean)) lines.push({ number, cells, isRunOn: errors.length > 0 && breaks > 0 });
      if (lines.length > LIMITS.csvRows + ROOM_FOR_HEADERS) throw new Refusal('tooManyRows');
      number += 1 + breaks;
    },
  });
  return lines;
}
