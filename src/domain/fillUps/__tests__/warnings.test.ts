import { fuelHistory } from '@/domain/economy/fuelHistory';
import type { FillUp } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { aFillUp, aRecord, aVehicle, full, noonOn, week, weekly } from '@test/builders';
import { odometerWarning, readingsAround } from '../warnings';

function logOf(fillUps: FillUp[], rest?: Partial<Logbook>): Logbook {
  return { vehicle: aVehicle(), history: fuelHistory(fillUps), records: [], ...rest };
}

function warningFor(odometerKm: number, at: string, others: FillUp[], rest?: Partial<Logbook>) {
  return odometerWarning({ at, odometerKm }, undefined, readingsAround(logOf(others, rest), at))?.kind;
}

const MAY = [
  aFillUp({ at: noonOn('2024-05-01'), odometerKm: 1000 }),
  aFillUp({ at: noonOn('2024-05-20'), odometerKm: 2000 }),
];

it.each([
  ['later', week(1)],
  ['at the same time', week(0)],
])('warns of a lower reading entered %s', (_, at) => {
  expect(warningFor(1400, at, weekly(full(1500)))).toBe('belowPrevious');
});

it('warns of a first reading below the starting odometer', () => {
  expect(warningFor(900, week(0), [], { vehicle: aVehicle({ startOdometerKm: 1000 }) })).toBe('belowPrevious');
});

it('warns of a reading below that of a service since the last fill-up', () => {
  const records = [aRecord({ at: '2024-05-25', odometerKm: 2500 })];

  expect(warningFor(2300, noonOn('2024-05-30'), MAY, { records })).toBe('belowPrevious');
});

it('accepts a backdated reading that fits between its neighbours', () => {
  expect(warningFor(1500, noonOn('2024-05-10'), MAY)).toBeUndefined();
});

it('warns of a backdated reading above the next one', () => {
  expect(warningFor(2100, noonOn('2024-05-10'), MAY)).toBe('aboveNext');
});

it('does not question the reading after a rollover', () => {
  expect(warningFor(800, week(3), weekly(full(99_300), full(99_800), full(300)))).toBeUndefined();
});

it('does not question a saved reading that was left alone', () => {
  const original = aFillUp({ at: week(1), odometerKm: 1400 });
  const around = readingsAround(logOf(weekly(full(1500))), original.at);

  expect(odometerWarning({ ...original }, original, around)).toBeNull();
});

it('notes a jump past the limit', () => {
  expect(warningFor(4001, week(1), weekly(full(1000)))).toBe('longJump');
});

it('allows a longer step over a fill-up with no reading', () => {
  expect(warningFor(4001, week(2), weekly(full(1000), full(null)))).toBeUndefined();
});
