import { defaultSettings } from '../settings';

it.each([
  ['US', { distanceUnit: 'mi', volumeUnit: 'gal', economyUnit: 'mpg', currency: 'USD' }],
  ['GB', { distanceUnit: 'mi', volumeUnit: 'L', economyUnit: 'mpgUk', currency: 'GBP' }],
  ['DE', { distanceUnit: 'km', volumeUnit: 'L', economyUnit: 'l100km', currency: 'EUR' }],
  ['JP', { distanceUnit: 'km', volumeUnit: 'L', economyUnit: 'kmpl', currency: 'JPY' }],
])('starts a driver in %s with the units used there', (region, settings) => {
  expect(defaultSettings(region)).toMatchObject(settings);
});
