import { screen } from '@testing-library/react-native';
import type { FillUp } from '@/domain/log/entities';
import type { Locator } from '@/services/location';
import { aFillUp } from '@test/builders';
import { choose, enter, tap, tapInTurn } from '@test/driver';
import { fakeLocator, FORECOURT } from '@test/fakePump';
import { renderApp } from '@test/renderApp';

async function openEditor(locator: Locator, fillUps: FillUp[] = []) {
  const app = await renderApp({ fillUps, services: { locator } });
  await tap('Add fill-up to Civic');
  await enter({ Quantity: '40', Total: '60' });
  return app;
}

it('lists stations only after the tap that asks for location', async () => {
  await openEditor(fakeLocator());
  expect(screen.queryByLabelText('Nearby stations')).not.toBeOnTheScreen();

  await tap('Find nearby stations');

  expect(screen.getByRole('radio', { name: 'Aral · 1 km' })).toBeOnTheScreen();
});

it('fills name and place from a pick, with no tap needed once allowed', async () => {
  const { stored } = await openEditor(fakeLocator('granted'));

  await choose(/^Aral/);
  await tap('Save fill-up');

  expect(await stored.fillUps()).toMatchObject([{ stationName: 'Aral', lat: 52.529, lng: 13.405 }]);
});

it('gives a typed station the current position', async () => {
  const { stored } = await openEditor(fakeLocator('granted'));

  await enter({ Station: 'Farm pump' });
  await tapInTurn('Save my position as the place', 'Save fill-up');

  expect(await stored.fillUps()).toMatchObject([{ stationName: 'Farm pump', ...FORECOURT }]);
});

it('offers the driver’s own stations too', async () => {
  await openEditor(fakeLocator('granted'), [aFillUp({ stationName: 'Farm pump', ...FORECOURT })]);

  expect(screen.getByRole('radio', { name: 'Farm pump · 0 km' })).toBeOnTheScreen();
});

it('offers the system’s settings after a refusal', async () => {
  await openEditor(fakeLocator('undetermined', 'denied'));

  await tap('Find nearby stations');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
