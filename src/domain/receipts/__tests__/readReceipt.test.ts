import { CONFIDENT } from '../figures';
import { guideWithin } from '../guide';
import { readReceipt, type ScanFields } from '../readReceipt';
import { rowsOf, type TextLine } from '../rows';

function read(...rows: string[]) {
  return readReceipt(rows.map((text) => ({ text })));
}

function sureFigures({ quantity, pricePerUnit, totalCost }: ScanFields) {
  return [quantity, pricePerUnit, totalCost].flatMap((guess) =>
    guess && guess.confidence >= CONFIDENT ? guess.value : [],
  );
}

const US = ['CONOCO', '03/04/2024 17:42', 'PUMP# 4', 'UNLEAD PREM 11.308G', 'PRICE/GAL $3.499', 'FUEL TOTAL $ 39.57'];

it.each([
  ['a US receipt', US, ['11.308', '3.499', '39.57']],
  [
    'a British one in pence',
    ['Unleaded Pump 3', '31.20 L @ 142.9p', 'TOTAL £44.58', 'VAT 20.00% £7.43'],
    ['31.20', '1.429', '44.58'],
  ],
  ['a German one', ['Super E10 61,42 EUR', '34,92 l 1,759 EUR/l', 'Netto 51,61'], ['34.92', '1.759', '61.42']],
  [
    'a French one',
    ['Pompe 2 GAZOLE', 'Volume 25,50', 'Prix € 1,812/L', 'TOT TTC € 46,21'],
    ['25.50', '1.812', '46.21'],
  ],
  ['a "G" read as a 6', US.map((row) => row.replace('308G', '3086')), ['11.308', '3.499', '39.57']],
  [
    'a discount that looks like a price',
    [...US, 'REWARDS $3.500/GAL', 'CARD/GAL $-0.100'],
    ['11.308', '3.499', '39.57'],
  ],
  [
    'spaces in and for decimal marks',
    ['Gazole', '25 50 L', '1 ,812 EUR/L', 'TOTAL 46, 21'],
    ['25.50', '1.812', '46.21'],
  ],
  [
    'a coffee bought with the fuel',
    [...US, 'COFFEE 2.49', 'TOTAL 42.06', 'CREDIT 42.06'],
    ['11.308', '3.499', '39.57'],
  ],
  [
    'a display that has lost its decimal points',
    ['SALE 3957', 'GALLONS 11308', 'PRICE PER GALLON 3499'],
    ['11.308', '3.499', '39.57'],
  ],
])('is sure of the figures with %s', (_, rows, figures) => {
  expect(sureFigures(read(...rows))).toEqual(figures);
});

it.each([
  ['a prepay slip', ['PREPAY PUMP 7', 'FUEL 1.000 50.00 50.00', 'TOTAL 50.00']],
  ['AdBlue', ['AdBlue Säule 3', '10,00 l 1,299 EUR/l', 'Gesamt 12,99']],
  ['a shop’s receipt', ['SCREWS 4.00 x 2.50 10.00', 'TOTAL 10.00']],
  ['figures that do not multiply out', ['GALLONS 11.308', 'PRICE/GAL 2.155', 'TOTAL 39.57']],
])('is sure of nothing on %s', (_, rows) => {
  expect(sureFigures(read(...rows))).toEqual([]);
});

it('mends one misread digit, with low confidence', () => {
  expect(read('34,92 Liter', '1,159 EUR/Liter', 'TOTAL 61,42').pricePerUnit).toEqual({
    value: '1.759',
    confidence: 0.4,
  });
});

it('finds the rest of a US receipt, with its month first', () => {
  expect(read(...US)).toMatchObject({
    date: { value: '2024-03-04' },
    time: { value: '17:42' },
    unit: { value: 'gal' },
    grade: { value: 'premium' },
    station: { value: 'Conoco' },
  });
});

it('takes a label from the row above its figure', () => {
  expect(read('This Sale', '$39.57', 'Gallons', '11.308')).toMatchObject({
    totalCost: { value: '39.57' },
    quantity: { value: '11.308' },
  });
});

it('takes "Regular Diesel" as diesel', () => {
  expect(read('Regular Diesel', '26.06 litre').grade?.value).toBe('diesel');
});

it('rebuilds rows from boxes given column by column', () => {
  const lines: TextLine[] = [
    { text: 'Volume', box: [0, 100, 200, 150] },
    { text: 'Prix', box: [0, 160, 120, 210] },
    { text: '1,812', box: [600, 150, 800, 200] },
    { text: '25,50', box: [600, 90, 800, 140] },
  ];

  expect(rowsOf(lines)).toEqual(['Volume 25,50', 'Prix 1,812']);
});

it('crops a photo to what the guide showed of it', () => {
  expect(guideWithin({ width: 3000, height: 4000 }, { width: 400, height: 800 })).toEqual({
    originX: 660,
    originY: 320,
    width: 1680,
    height: 3360,
  });
});
