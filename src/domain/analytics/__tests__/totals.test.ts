import fc from 'fast-check';
import { logbookOf } from '@/domain/log/logbook';
import { sumOf } from '@/domain/numbers/arithmetic';
import { addToDay } from '@/domain/time/calendar';
import { arbitraryLog } from '@test/arbitraryLog';
import { aFillUp, aRecord, aVehicle, full, weekly } from '@test/builders';
import { economyTrend } from '../economyTrend';
import { periodsFor } from '../period';
import { costPerKm, monthlySpend, runningCost, totalsIn } from '../totals';

const YEAR_2024 = { from: '2024-01-01', to: '2024-12-31' };

it('works out 0.20 a km from fuel, a service and the starting odometer', () => {
  const vehicle = aVehicle({ startOdometerKm: 50_000, boughtOn: '2024-01-01', boughtPrice: 900_000 });
  const totals = totalsIn(
    [logbookOf(vehicle, weekly(full(50_400), full(null)), [aRecord({ odometerKm: 51_000 })])],
    YEAR_2024,
  );

  expect(costPerKm(runningCost(totals), totals)).toBe(20);
});

it('has no cost per distance without distance', () => {
  expect(costPerKm(6000, totalsIn([logbookOf(aVehicle(), [aFillUp()], [])], YEAR_2024))).toBeNull();
});

it('counts a step in the period in which it ends', () => {
  const logbook = logbookOf(aVehicle(), weekly(full(1000), full(1500), full(1900)), []);

  expect(totalsIn([logbook], { from: '2024-01-08', to: '2024-01-08' }).distanceKm).toBe(500);
});

describe('monthly spend', () => {
  const logbook = logbookOf(aVehicle(), [aFillUp({ at: '2024-01-31T21:30:00-06:00' })], []);
  const [january, ...later] = monthlySpend([logbook], { from: '2024-01-01', to: '2024-02-29' });

  it('keeps a late fill-up in its own month', () => {
    expect(january).toMatchObject({ fuelCost: 6000 });
  });

  it('has a zero for a month without fuel', () => {
    expect(later).toMatchObject([{ fuelCost: 0 }]);
  });
});

it('compares three months so far with the same stretch of the three before', () => {
  expect(periodsFor('months3', YEAR_2024, [], '2024-05-10')).toEqual({
    period: { from: '2024-03-01', to: '2024-05-10' },
    before: { from: '2023-12-01', to: '2024-02-10' },
  });
});

it('bounds the economy axis at half and twice the median', () => {
  const logbook = logbookOf(aVehicle(), weekly(full(1000), full(1500), full(2000), full(2010)), []);

  expect(economyTrend(logbook, YEAR_2024).bounds).toEqual([4, 16]);
});

it('has monthly bars that add up to the period’s total', () => {
  fc.assert(
    fc.property(arbitraryLog, fc.nat(9000), fc.nat(4000), ({ fillUps = [], records = [] }, start, length) => {
      const logbooks = [logbookOf(aVehicle(), fillUps, records)];
      const period = { from: addToDay('2000-01-01', start, 'day'), to: addToDay('2000-01-01', start + length, 'day') };

      expect(sumOf(monthlySpend(logbooks, period), runningCost)).toBe(runningCost(totalsIn(logbooks, period)));
    }),
    { seed: 1 },
  );
});
