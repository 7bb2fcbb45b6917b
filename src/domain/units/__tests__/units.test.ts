import { litersPer100Km } from '@/domain/economy/fuelHistory';
import { economyIn, toMetric } from '../units';

it.each([
  ['mpgUk', '35.6'],
  ['mpg', '29.6'],
  ['kmpl', '12.6'],
  ['l100km', '7.9'],
] as const)('gives 421 miles on 53.8 L in %s as %s', (unit, figure) => {
  const economy = litersPer100Km({ distanceKm: toMetric(214_269 - 213_848, 'mi'), liters: 53.8 });

  expect(economyIn(unit, economy).toFixed(1)).toBe(figure);
});
