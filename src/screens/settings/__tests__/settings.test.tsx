import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CONFIG } from '@/config';
import { paletteFor } from '@/theme/palette';
import { aFillUp } from '@test/builders';
import { choose, enter, tap } from '@test/driver';
import { renderApp } from '@test/renderApp';

it('keeps the units chosen at onboarding', async () => {
  await renderApp({ isFreshInstall: true });
  await tap('Continue');

  await choose('mpg (UK)');
  await tap('Start logging');
  await tap('Settings');

  expect(screen.getByRole('button', { name: 'Economy: mpg (UK)' })).toBeOnTheScreen();
});

it.each([
  ['Switch vehicles', 'mi'],
  ['Only new ones', 'km'],
])('after a change to miles, "%s" leaves the vehicle in %s', async (answer, distanceUnit) => {
  const { stored } = await renderApp();
  await tap('Settings');

  await tap(/^Distance/);
  await choose('Miles');
  await tap(answer);

  expect(await stored.vehicles()).toMatchObject([{ distanceUnit }]);
});

it('leaves a vehicle its currency when the default changes', async () => {
  const { stored } = await renderApp();
  await tap('Settings');

  await tap(/^Currency/);
  await enter({ Search: 'EUR' });
  await choose('EUR · Euro');

  expect(await screen.findByRole('button', { name: 'Currency: EUR · Euro' })).toBeOnTheScreen();
  expect(await stored.vehicles()).toMatchObject([{ currency: 'USD' }]);
});

it('deletes all data without tombstones and returns to onboarding', async () => {
  const { database } = await renderApp({ fillUps: [aFillUp()] });
  await tap('Settings');

  await tap('Delete all data');
  await tap('Delete everything');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(await database.read((sql) => sql.query('SELECT * FROM log_rows'))).toEqual([]);
});

it('applies a paid driver’s theme at once', async () => {
  await renderApp({ plan: 'paid' });
  await tap('Settings');

  await tap(/^Theme/);
  await choose('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: paletteFor('dark', 'amber').text });
});

it('leads Upgrade with appearance when a free driver taps Theme', async () => {
  await renderApp();
  await tap('Settings');

  await tap(/^Theme/);

  expect(screen.getByRole('heading', { name: 'Your own look' })).toBeOnTheScreen();
});

it('flags a paid driver’s support mail as priority', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ plan: 'paid' });
  await tap('Settings');

  await tap(/^Contact support/);

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringContaining(encodeURIComponent(`[Priority] Brimlog ${CONFIG.version}`)),
  );
});
