import fc from 'fast-check';
import type { FillUp } from '@/domain/log/entities';
import { roundTo, sumOf } from '@/domain/numbers/arithmetic';
import { aFillUp, full, partial, week, weekly } from '@test/builders';
import { averageEconomy, fuelHistory, fuelSpend, litersPer100Km } from '../fuelHistory';

function outcome(...fillUps: Partial<FillUp>[]) {
  const { entries } = fuelHistory(weekly(...fillUps));
  const average = averageEconomy(entries);
  return {
    figures: entries.map(({ segment }) => segment && roundTo(litersPer100Km(segment), 2)),
    verdicts: entries.map((entry) => entry.verdict),
    average: average && roundTo(average, 2),
    distanceKm: sumOf(entries, (entry) => entry.stepKm),
    spend: fuelSpend(entries),
  };
}

describe('segments', () => {
  it('averages total fuel over total distance', () => {
    expect(outcome(full(1000), full(1500, 40), full(1600, 10))).toMatchObject({
      figures: [null, 8, 10],
      average: 8.33,
    });
  });

  it('takes a typed 0 as a real reading', () => {
    expect(outcome(full(0), partial(400, 19.67), partial(800, 12.71), full(1371, 53.8)).average).toBe(6.29);
  });

  it('skips the segment of a missed fill-up, whose cost still counts', () => {
    const missed = full(2500, 40, { missedPrevious: true });

    expect(outcome(full(1000), full(1500, 40), missed, full(3000, 35))).toMatchObject({
      figures: [null, 8, null, 7],
      average: 7.5,
      spend: 24_000,
    });
  });

  it('skips a segment when the missed fill-up came before a partial one', () => {
    expect(outcome(full(1000), partial(1400, 10, { missedPrevious: true }), full(1900, 30)).average).toBeNull();
  });

  it('leaves out partial fills before the first full tank and after the last', () => {
    expect(outcome(partial(900, 10), full(1000, 30), full(1500, 40), partial(1700, 5)).figures).toEqual([
      null,
      null,
      8,
      null,
    ]);
  });

  it('gives no figure for partial fills alone', () => {
    expect(outcome(partial(1000, 10), partial(1200, 10))).toMatchObject({ figures: [null, null], average: null });
  });

  it('orders fill-ups at the same time by odometer', () => {
    const at = week(1);

    expect(outcome(full(1000), full(2000, 35, { at }), full(1500, 40, { at })).figures).toEqual([null, 8, 7]);
  });

  it.each([
    ['full', full(1500, 5, { at: week(1).replace('12:00', '12:05') })],
    ['partial', partial(1501, 5, { at: week(1) })],
  ])('joins a %s top-off to the segment just closed', (_, topOff) => {
    expect(outcome(full(1000), full(1500, 35), topOff).figures).toEqual([null, 8, null]);
  });

  it('does not count a top-off again in the next segment', () => {
    const topOff = partial(1501, 5, { at: week(1) });

    expect(outcome(full(1000), full(1500, 35), topOff, full(2000, 35)).figures).toEqual([null, 8, null, 7]);
  });

  it('carries fuel with no reading into the next segment', () => {
    expect(outcome(full(1000), full(null, 30), full(2000, 50)).figures).toEqual([null, null, 8]);
  });
});

describe('odometer readings', () => {
  it.each([1100, 10_100, 110_000])('treats %d between 10500 and 11500 as a typo', (typo) => {
    expect(outcome(full(10_000), full(10_500), full(typo), full(11_500))).toMatchObject({
      verdicts: ['sound', 'sound', 'typo', 'sound'],
      figures: [null, 8, null, 8],
      distanceKm: 1500,
    });
  });

  it('sees past two typos in a row', () => {
    expect(outcome(full(10_000), full(10_500), full(1100), full(1150), full(12_000)).figures).toEqual([
      null,
      8,
      null,
      null,
      8,
    ]);
  });

  it('treats the same reading a week later as a typo', () => {
    expect(outcome(full(1000), full(1500), full(1500), full(2500)).figures).toEqual([null, 8, null, 8]);
  });

  it('counts nothing across months that went unlogged', () => {
    expect(outcome(full(1000), full(1500), full(2000), full(12_000), full(12_500))).toMatchObject({
      verdicts: ['sound', 'sound', 'sound', 'break', 'sound'],
      average: 8,
      distanceKm: 1500,
    });
  });

  it('carries on after a rollover', () => {
    expect(outcome(full(99_300), full(99_800), full(300), full(800)).figures).toEqual([null, 8, null, 8]);
  });

  it('allows longer steps to a vehicle that usually goes far', () => {
    const usual = [0, 1000, 2000, 3000, 4000].map((km) => full(km));

    expect(outcome(...usual, full(8500)).verdicts.at(-1)).toBe('sound');
  });
});

it('finds the same segments in whatever order the fill-ups were entered', () => {
  const fillUp = fc
    .record({
      id: fc.uuid(),
      at: fc.nat(6).map(week),
      odometerKm: fc.option(fc.nat(12).map((step) => step * 400)),
      liters: fc.integer({ min: 1, max: 60 }),
      filledTank: fc.boolean(),
      missedPrevious: fc.nat(9).map((chance) => chance === 0),
    })
    .map(aFillUp);
  const twoOrders = fc
    .uniqueArray(fillUp, { selector: ({ id }) => id })
    .chain((fillUps) => fc.tuple(fc.constant(fillUps), fc.shuffledSubarray(fillUps, { minLength: fillUps.length })));

  fc.assert(
    fc.property(twoOrders, ([entered, shuffled]) => {
      expect(fuelHistory(shuffled)).toEqual(fuelHistory(entered));
    }),
    { seed: 1 },
  );
});
