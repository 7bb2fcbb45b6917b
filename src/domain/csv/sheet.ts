import { commonest } from '@/domain/log/groups';
import { Refusal } from '@/domain/log/refusal';
import { sumOf } from '@/domain/numbers/arithmetic';
import type { Settings } from '@/domain/settings/settings';
import { meaningOf, type Phrases } from '@/domain/text/phrases';
import { type DateOrder, usualDateOrder } from '@/domain/time/writtenDate';
import { LIMITS } from '@contract/limits';
import type { DistanceUnit, VolumeUnit } from '@contract/rows';
import { suggestColumns } from './columns';
import { cellsOf, dateConventionOf, type DecimalMarks, decimalMarksOf, type MappedTable } from './conventions';
import type { Columns, CsvField } from './fields';
import { type Layout, layoutOf } from './layouts';
import { decode, type Encoding, isUndecoded, splitLines } from './lines';
import { currencyIn } from './numbers';
import { splitTables } from './tables';
import { DISTANCE_WORDS, type StatedVolume, VOLUME_WORDS, YES_OR_NO } from './vocabulary';

/** What the driver has changed from the suggestions for one file. */
export interface FileChoices {
  encoding?: Encoding;
  dateOrder?: DateOrder;
  distanceUnit?: DistanceUnit;
  volumeUnit?: VolumeUnit;
  /** By the table's place in the file. */
  columns?: Record<number, Columns>;
}

export interface CsvFile {
  name: string;
  bytes: Uint8Array;
  choices: FileChoices;
}

/** Something that the file cannot settle by itself. */
export interface Question {
  about: 'empty' | 'encoding' | 'dateColumn' | 'quantityColumn' | 'dateOrder';
  example?: string;
}

export interface SheetTable extends MappedTable {
  /** Null while its columns are not enough to read anything from it. */
  holds: 'facts' | 'fillUps' | 'records' | null;
  /** Its "full" column only ever says yes, so an empty cell there means a partial fill. */
  ticksFullTanks: boolean;
}

/** A file split into tables, with everything decided that reading its rows takes. */
export interface CsvSheet {
  name: string;
  layout: Layout;
  choices: FileChoices;
  tables: SheetTable[];
  marks: DecimalMarks;
  dateOrder: DateOrder;
  /** For rows that name no unit or currency of their own. */
  distanceUnit: DistanceUnit | null;
  volumeUnit: VolumeUnit | 'notLiquid';
  currency: string | null;
  questions: Question[];
}

function contentsOf({ section, columns }: MappedTable): SheetTable['holds'] {
  const has = (...fields: CsvField[]) => fields.some((field) => columns.includes(field));
  if (section?.holds === 'facts' || has('createdAt')) return 'facts';
  if (!has('date')) return null;
  if (section?.recordType) return 'records';
  if (has('quantity') || (has('total') && has('price', 'priceInCents'))) return 'fillUps';
  return has('type', 'category', 'vendor') ? 'records' : null;
}

function ticksFullTanks(table: MappedTable): boolean {
  const cells = cellsOf([table], 'full');
  return cells.length > 0 && cells.every((cell) => meaningOf(cell, YES_OR_NO));
}

function headersOf(tables: MappedTable[], ...fields: CsvField[]): string[] {
  return tables.flatMap(({ headers, columns }) => fields.map((field) => headers[columns.indexOf(field)] ?? ''));
}

function statedIn<Meaning>(texts: string[], phrases: Phrases<Meaning>): Meaning | null {
  return commonest(texts.map((text) => meaningOf(text.replaceAll('_', ' '), phrases)));
}

/** A sheet that works out miles per gallon, and never mentions kilometers, is kept in miles. */
function impliedDistance(tables: MappedTable[]): DistanceUnit | null {
  const headers = tables.flatMap((table) => table.headers).join(' ');
  return /mpg|miles/i.test(headers) && !/km|kilom/i.test(headers) ? 'mi' : null;
}

/** Headers name a currency in any case, and at their end: "amount_eur", "Cost in euros". */
function withCurrencyCode(header: string): string {
  return header.replace(/euros?/i, 'EUR').replace(/[a-z]+\W*$/i, (word) => word.toUpperCase());
}

function statedVolume(tables: MappedTable[], distanceUnit: DistanceUnit | null): StatedVolume | null {
  const stated = statedIn(
    [...headersOf(tables, 'quantity', 'tankCapacity'), ...cellsOf(tables, 'volumeUnit', 'quantity')],
    VOLUME_WORDS,
  );
  const priced = statedIn(headersOf(tables, 'price', 'priceInCents'), VOLUME_WORDS);
  // Some exports head the price "per gal" whatever the unit is, which kilometers beside it give away.
  return stated ?? (priced === 'anyGallon' && distanceUnit === 'km' ? null : priced);
}

/** A bare "gallons" is the US one, unless the driver's is the UK one. */
export function volumeUnitFor(stated: StatedVolume | null, usual: CsvSheet['volumeUnit']): CsvSheet['volumeUnit'] {
  if (stated !== 'anyGallon') return stated ?? usual;
  return usual === 'ukGal' ? 'ukGal' : 'gal';
}

function questionsAbout(tables: SheetTable[]): Question[] {
  if (tables.some(({ headers }) => headers.some((header) => isUndecoded(header) || header.includes('\0'))))
    return [{ about: 'encoding' }];
  const filled = tables.filter(({ lines }) => lines.length > 0);
  if (filled.length === 0) return [{ about: 'empty' }];
  return filled
    .filter(({ holds }) => holds === null)
    .map(({ columns }) => ({ about: columns.includes('date') ? 'quantityColumn' : 'dateColumn' }));
}

export function openSheet({ name, bytes, choices }: CsvFile, settings: Settings): CsvSheet {
  const text = decode(bytes, choices.encoding);
  const layout = layoutOf(text);
  const tables = splitTables(splitLines(text, layout), layout).map((table, index): SheetTable => {
    const mapped = { ...table, columns: choices.columns?.[index] ?? suggestColumns(table, layout, settings.currency) };
    return { ...mapped, holds: contentsOf(mapped), ticksFullTanks: ticksFullTanks(mapped) };
  });
  if (sumOf(tables, ({ lines }) => lines.length) > LIMITS.csvRows) throw new Refusal('tooManyRows');

  const dates = dateConventionOf(tables, layout, usualDateOrder(settings.volumeUnit));
  const questions = questionsAbout(tables);
  if (dates.ambiguous && !choices.dateOrder) questions.push({ about: 'dateOrder', example: dates.ambiguous });

  const distanceTexts = [...headersOf(tables, 'odometer', 'trip'), ...cellsOf(tables, 'distanceUnit', 'odometer')];
  const distanceUnit = choices.distanceUnit ?? statedIn(distanceTexts, DISTANCE_WORDS) ?? impliedDistance(tables);
  const facts = tables.filter(({ holds }) => holds === 'facts');
  const currencyOf = (texts: string[]) => commonest(texts.map((cell) => currencyIn(cell, settings.currency)));

  return {
    name,
    layout,
    choices,
    tables,
    questions,
    distanceUnit,
    marks: decimalMarksOf(tables, layout),
    dateOrder: choices.dateOrder ?? dates.order,
    volumeUnit: choices.volumeUnit ?? volumeUnitFor(statedVolume(tables, distanceUnit), settings.volumeUnit),
    currency:
      currencyOf(cellsOf(facts, 'currency')) ?? currencyOf(headersOf(tables, 'total', 'price').map(withCurrencyCode)),
  };
}
