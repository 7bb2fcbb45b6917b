import { GRADE_NAMES } from '@/domain/fillUps/gradeNames';
import { commonest } from '@/domain/log/groups';
import { roundTo } from '@/domain/numbers/arithmetic';
import { meaningOf } from '@/domain/text/phrases';
import { fold } from '@/domain/text/search';
import { type DateOrder, readDay, readTime, usualDateOrder } from '@/domain/time/writtenDate';
import type { Grade, VolumeUnit } from '@contract/rows';
import { type Figures, figuresIn } from './figures';
import { rowsOf, type TextLine } from './rows';

export interface Guess<Value = string> {
  value: Value;
  confidence: number;
}

/** Figures are plain decimals, and the date is a day. */
export interface ScanFields {
  date?: Guess;
  time?: Guess;
  quantity?: Guess;
  unit?: Guess<VolumeUnit>;
  pricePerUnit?: Guess;
  totalCost?: Guess;
  grade?: Guess<Grade>;
  station?: Guess;
}

const ABOUT_FUEL =
  /fuel|petrol|gasoline|diesel|unlead|pump|pompe|gazole|carburant|sans plomb|tankstelle|saule|benzin|\be10\b|volume|gallons|lit(re|er)|\/ ?(g|gal|l)\b/;
const GALLONS = /gal(lon)?s?\b|\/ ?g\b|\d\.\d{3} ?g\b/;
const LITERS = /lit(re|er)|\bltr|\/ ?l\b|\d ?l\b|[€£]|\beur\b/;
const WRITTEN_DATE =
  /\b(\d{1,4}([./-])\d{1,2}\2\d{2,4}|\d{1,2}[ -]?[a-z]{3,9}[ -]?\d{4}|[a-z]{3,9} \d{1,2},? \d{4})\b/i;
const NOT_A_NAME = /\d{3}|[|§(]|volume|pri[xc]|welcome|invoice|receipt|ticket|quittung|beleg|bienvenue|thank/i;
const REGISTRATION_NUMBER = /\breg\W*(no|#|ist)/i;

const BRANDS = [
  '7-Eleven',
  'Agip',
  'Aral',
  'Arco',
  'Asda',
  'Auchan',
  'Avia',
  'BP',
  'Carrefour',
  'Casey',
  'Chevron',
  'Circle K',
  'Citgo',
  'Conoco',
  'Costco',
  'Eni',
  'Enilive',
  'Esso',
  'Exxon',
  'Gulf',
  'HEM',
  'Intermarché',
  'Jet',
  'Kroger',
  'Kwik Trip',
  'Leclerc',
  'Marathon',
  'Mobil',
  'Morrisons',
  'Murphy',
  'OMV',
  'Phillips 66',
  'Pilot',
  'QuikTrip',
  'Sainsbury',
  'Sheetz',
  'Shell',
  'Sinclair',
  'Speedway',
  'Star',
  'Sunoco',
  'Super U',
  'Tesco',
  'Texaco',
  'TotalEnergies',
  'Valero',
  'Wawa',
];

/** The words of a row, with the characters that readers confuse with letters put back. */
function wordsOf(text: string): string {
  return ` ${fold(text)
    .replace(/0/g, 'o')
    .replace(/[\]|1]/g, 'l')
    .replace(/[^a-z\d]+/g, ' ')} `;
}

function stationIn(rows: string[]): Guess | undefined {
  for (const [index, row] of rows.entries()) {
    const words = wordsOf(row);
    const brand = BRANDS.find((name) => words.includes(wordsOf(name)));
    if (brand) return { value: brand, confidence: index < 3 ? 0.8 : 0.5 };
  }
  const heading = rows.slice(0, 3).find((row) => /[a-z]{4}/i.test(row) && !/^\d/.test(row) && !NOT_A_NAME.test(row));
  return heading ? { value: heading, confidence: 0.3 } : undefined;
}

/** Nothing checks a date as multiplying checks a figure, so it is trusted only if it is printed twice. */
function whenIn(rows: string[], order: DateOrder): Pick<ScanFields, 'date' | 'time'> {
  const days = rows
    .map((row) => WRITTEN_DATE.exec(row)?.[0] ?? '')
    .map((text) => readDay(text, order) ?? readDay(text, 'mdy') ?? readDay(text, 'dmy'));
  const day = commonest(days);
  if (!day) return {};

  const clock = rows.slice(days.indexOf(day)).map(readTime).find(Boolean);
  return {
    date: { value: day, confidence: days.indexOf(day) === days.lastIndexOf(day) ? 0.55 : 0.8 },
    time: clock ? { value: clock.time.slice(0, 5), confidence: 0.5 } : undefined,
  };
}

/** Only from the rows around the quantity: further off, a grade's name is an advertisement. */
function gradeIn(rows: string[], quantityRow: number): Guess<Grade> | undefined {
  const around = [0, -1, 1, -2, 2].map((offset) => rows[quantityRow + offset] ?? '');
  const grade = around
    .filter((row) => !REGISTRATION_NUMBER.test(row))
    .map((row) => meaningOf(row.replace(/\d+[.,]\d+/g, ''), GRADE_NAMES))
    .find(Boolean);
  return grade ? { value: grade, confidence: 0.7 } : undefined;
}

function asGuess(figure: Figures['quantity']): Guess | undefined {
  return figure && { value: figure.value.toFixed(figure.decimals), confidence: roundTo(figure.confidence, 2) };
}

/** Finds a fill-up in the text of a receipt or a pump's display. */
export function readReceipt(lines: TextLine[]): ScanFields {
  const rows = rowsOf(lines);
  const text = rows.join('\n');
  const isAboutFuel = ABOUT_FUEL.test(fold(text));
  const unit = meaningOf<VolumeUnit>(text, [
    ['gal', GALLONS],
    ['L', LITERS],
  ]);
  const { quantity, pricePerUnit, totalCost } = figuresIn(rows, isAboutFuel);

  return {
    ...whenIn(rows, usualDateOrder(unit)),
    quantity: asGuess(quantity),
    unit: unit ? { value: unit, confidence: 0.8 } : undefined,
    pricePerUnit: asGuess(pricePerUnit),
    totalCost: asGuess(totalCost),
    grade: quantity?.row === undefined ? undefined : gradeIn(rows, quantity.row),
    station: isAboutFuel ? stationIn(rows) : undefined,
  };
}
