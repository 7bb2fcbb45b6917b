import { dayOf } from '@/domain/time/calendar';
import { csv, imported } from '@test/importing';

const CLEAN = csv('Date,Odometer,Liters,Total', '2024-01-05,47671,40.5,60.75', '2024-02-20,48100,30.25,45.1');

async function figuresOf(file: string | Uint8Array) {
  const { fillUps, skipped, questions } = await imported(file);
  return {
    skipped,
    questions,
    rows: fillUps.map(({ at, odometerKm, liters, totalCost }) => [dayOf(at), odometerKm, liters, totalCost]),
  };
}

function withDates(first: string, second: string): string {
  return CLEAN.replace('2024-01-05', first).replace('2024-02-20', second);
}

it.each([
  ['nothing unusual', CLEAN],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a title', `My car, fuel log\nExported 2024-03-01\n\n${CLEAN}`],
  ['empty rows and remarks', CLEAN.replaceAll('\n', '\n,,,\n\nnew tyres\n')],
  ['a row of totals', `${CLEAN}\nTotal,,70.75,105.85`],
  ['one stray decimal comma', CLEAN.replace('45.1', '"45,1"')],
  ['formulas below the data', `${CLEAN}\n,,,0`],
  ['capitals', CLEAN.toUpperCase()],
  ['mixed line ends', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
  ['thousands and currency signs', CLEAN.replace('47671', ' "47,671"').replace('60.75', '$60.75')],
  ['day-first dates', withDates('05.01.24', '20.02.24')],
  ['month-first dates', withDates('1/5/2024 9:30 PM', '2/20/2024')],
  ['month names', withDates('5th January 2024', '"Tue, Feb 20, 2024"')],
  ['spreadsheet day numbers', withDates('45296', '45342')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
])('reads the same figures from a sheet with %s', async (_, file) => {
  expect(await figuresOf(file)).toEqual({
    skipped: [],
    questions: [],
    rows: [
      ['2024-01-05', 47_671, 40.5, 6075],
      ['2024-02-20', 48_100, 30.25, 4510],
    ],
  });
});

describe('what a file cannot settle', () => {
  it('asks when every date reads both ways', async () => {
    expect((await imported(withDates('05/01/2024', '06/02/2024'))).questions).toEqual([
      { about: 'dateOrder', example: '05/01/2024' },
    ]);
  });

  it('asks for the quantity when no column holds one', async () => {
    expect((await imported(csv('Date,Mileage', '2024-01-05,47671'))).questions).toEqual([{ about: 'quantityColumn' }]);
  });
});

describe('text in another encoding', () => {
  const file = Buffer.from(csv('Date,Liters,Station', '2024-01-05,40,Café'), 'latin1');

  it('is never stored garbled', async () => {
    expect(await imported(file)).toMatchObject({ fillUps: [], skipped: [{ line: 2, cause: 'encoding' }] });
  });

  it('reads once its encoding is chosen', async () => {
    expect((await imported(file, { encoding: 'windows-1252' })).fillUps).toMatchObject([{ stationName: 'Café' }]);
  });
});

it('finds the odometer and the total by their values, whatever they are called', async () => {
  const file = csv(
    'date,clock,liters,rate,sale',
    '2024-01-05,23678,40,1.5,60',
    '2024-01-15,24058,30,1.5,45',
    '2024-01-25,24488,20,1.5,28',
  );

  expect((await imported(file)).fillUps[2]).toMatchObject({ odometerKm: 24_488, totalCost: 2800 });
});

it('takes units and currency from the headers', async () => {
  const { vehicles } = await imported(csv('date,odometer,gallons,cost_eur,mpg', '2024-01-05,23678,10,30,31'));

  expect(vehicles).toMatchObject([{ distanceUnit: 'mi', currency: 'EUR' }]);
});

describe('a vague header', () => {
  it.each([
    ['the total', ['60.10', '31.20'], 6010],
    ['a unit price', ['1.50', '1.56'], 6000],
  ])('"Price" is %s when its values say so', async (_, [first, second], totalCost) => {
    const { fillUps } = await imported(csv('Date,Liters,Price', `2024-01-05,40,${first}`, `2024-01-15,20,${second}`));

    expect(fillUps[0]).toMatchObject({ totalCost });
  });

  it('"Price" is in pence when the total says so', async () => {
    expect((await imported(csv('Date,Litres,Price,Cost', '2024-01-05,20,139.9,£27.98'))).fillUps).toMatchObject([
      { pricePerUnit: 1.399 },
    ]);
  });

  it('"Mileage" that holds trips is added up', async () => {
    const { fillUps } = await imported(
      csv('Date,Mileage,Liters', '2024-01-25,450,30', '2024-01-15,520,40', '2024-01-05,480,35'),
    );

    expect(fillUps.map(({ odometerKm }) => odometerKm)).toEqual([480, 1000, 1450]);
  });
});

it.each([
  ['2024-02-30,1,40,60', 'badDate'],
  ['2024-03-01,1,forty,60', 'badNumber'],
  ['2024-03-01,1,40,-60', 'badNumber'],
  ['2024-03-01,1,40,5,60', 'extraCells'],
  ['2024-03-01,1,900,60', 'quantityRange'],
  ['2024-03-01,1,40 kWh,12', 'notLiquid'],
  ['2024-03-01,1,40,EUR 50.00', 'otherCurrency'],
  ['2024-03-01,1,40,"60\n2024-03-02,2,40,60', 'runOn'],
])('skips %j with its line and cause', async (row, cause) => {
  expect((await imported(csv(CLEAN, row))).skipped).toMatchObject([{ line: 4, cause }]);
});
