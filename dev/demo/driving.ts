import { randomLcg } from 'd3-random';
import dayjs from 'dayjs';
import { totalFor } from '@/domain/money/purchase';
import { roundTo } from '@/domain/numbers/arithmetic';
import { toMetric } from '@/domain/units/units';
import type { FillUpData, Grade } from '@contract/rows';

export interface Habits {
  seed: number;
  fillUps: number;
  daysApart: number;
  daysSinceLast: number;
  startMiles: number;
  milesPerTank: number;
  mpg: number;
  grade: Grade;
}

const STATIONS = [
  { stationName: 'Costco', lat: 39.7876, lng: -105.0818 },
  { stationName: 'Shell', lat: 39.7402, lng: -104.9563 },
  { stationName: 'Conoco', lat: 39.6784, lng: -104.9874 },
  { stationName: 'Sinclair', lat: 40.0176, lng: -105.2587 },
] as const;

const PARTIAL_SHARE = 0.07;
const TOWING_SHARE = 0.03;

/** Made-up fill-ups with seasons, drifting prices, the odd partial fill and the odd thirsty tank. Oldest first. */
export function drive(habits: Habits): FillUpData[] {
  const random = randomLcg(habits.seed);
  const around = (value: number, spread: number) => value * (1 + spread * (2 * random() - 1));
  const fillUps: FillUpData[] = [];
  let miles = habits.startMiles;
  let gallonsBurnt = 0;

  for (let left = habits.fillUps - 1; left >= 0; left--) {
    const daysAgo = habits.daysSinceLast + (left + random() / 3) * habits.daysApart;
    const moment = dayjs()
      .subtract(daysAgo * 24 * 60, 'minute')
      .startOf('minute');
    const summer = -Math.cos((moment.month() / 6) * Math.PI);
    const isTowing = random() < TOWING_SHARE;
    const driven = Math.round(around(habits.milesPerTank, 0.12));
    miles += driven;
    gallonsBurnt += driven / around(habits.mpg * (1 + summer / 20) * (isTowing ? 0.72 : 1), 0.03);

    const filledTank = random() > PARTIAL_SHARE;
    const gallons = roundTo(filledTank ? gallonsBurnt : gallonsBurnt * 0.8, 3);
    gallonsBurnt -= gallons;
    const pricePerUnit = roundTo(roundTo(around(3.25 + summer / 5, 0.03), 2) + 0.009, 3);

    fillUps.push({
      ...(STATIONS[Math.floor(random() ** 2 * STATIONS.length)] ?? STATIONS[0]),
      at: moment.format(),
      odometerKm: toMetric(miles, 'mi'),
      liters: toMetric(gallons, 'gal'),
      quantityUnit: 'gal',
      currency: 'USD',
      totalCost: totalFor(gallons, pricePerUnit, 'USD'),
      pricePerUnit,
      grade: habits.grade,
      tags: isTowing ? ['road trip'] : [],
      notes: isTowing ? 'Roof box on, over the pass' : null,
      filledTank,
      missedPrevious: false,
      source: 'manual',
    });
  }
  return fillUps;
}
