import type { FillUp } from '@/domain/log/entities';
import { logbookOf } from '@/domain/log/logbook';
import { aVehicle, full, weekly } from '@test/builders';
import { anomaliesIn } from '../anomalies';

function anomaliesAmong(fillUps: Partial<FillUp>[]) {
  return anomaliesIn([logbookOf(aVehicle(), weekly(...fillUps), [])], { from: '2024-01-01', to: '2030-01-01' });
}

/** An opening tank, then one of each of these sizes every 500 km. */
function tanks(...liters: number[]) {
  return [40, ...liters].map((size, index) => full(1000 + 500 * index, size));
}

function priced(...prices: number[]) {
  return prices.map((pricePerUnit) => full(null, 40, { pricePerUnit, totalCost: pricePerUnit * 4000 }));
}

it.each([
  [50, 0],
  [50.1, 1],
  [30, 0],
  [29.9, 1],
])('against tanks of 40 L, finds in one of %d L %d anomalies', (liters, count) => {
  expect(anomaliesAmong(tanks(40, 40, 40, liters))).toHaveLength(count);
});

it('judges economy in L/100 km, where 10.4 against 8.0 is 30% more', () => {
  expect(anomaliesAmong(tanks(40, 40, 40, 52))).toMatchObject([{ kind: 'economy', change: 0.3 }]);
});

it('needs three earlier tanks to judge by', () => {
  expect(anomaliesAmong(tanks(40, 40, 80))).toEqual([]);
});

it.each([
  [1.95, 0],
  [1.951, 1],
  [1.05, 0],
  [1.049, 1],
])('against a price of 1.50, finds at %d %d anomalies', (price, count) => {
  expect(anomaliesAmong(priced(1.5, 1.5, 1.5, price))).toHaveLength(count);
});

it('leaves free fills out', () => {
  expect(anomaliesAmong(priced(1.5, 1.5, 1.5, 0, 0, 0, 0, 1.5))).toEqual([]);
});

it('compares a price per gallon with prices per liter', () => {
  expect(anomaliesAmong([...priced(1, 1, 1), full(null, 40, { quantityUnit: 'gal', pricePerUnit: 3.785 })])).toEqual(
    [],
  );
});

it('does not flag slow inflation', () => {
  expect(anomaliesAmong(priced(...Array.from({ length: 100 }, (_, index) => 1.01 ** index)))).toEqual([]);
});
