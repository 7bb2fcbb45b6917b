import { screen } from '@testing-library/react-native';
import type { FillUp } from '@/domain/log/entities';
import { aFillUp, full, noonOn, partial, weekly } from '@test/builders';
import { enter, openVehicle } from '@test/driver';
import { renderApp } from '@test/renderApp';

async function openFuelTab(fillUps: FillUp[]) {
  await renderApp({ fillUps });
  await openVehicle();
}

it('lists the newest month first', async () => {
  await openFuelTab([aFillUp({ at: noonOn('2024-03-09') }), aFillUp({ at: noonOn('2024-04-02') })]);

  const [first, second] = screen.getAllByRole('heading', { name: /2024/ });

  expect(first).toHaveTextContent('April 2024');
  expect(second).toHaveTextContent('March 2024');
});

it('keeps a fill-up in the month of the place where it was logged', async () => {
  await openFuelTab([aFillUp({ at: '2024-01-31T21:30:00-06:00' })]);

  expect(screen.getByRole('heading', { name: 'January 2024' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Jan 31/ })).toBeOnTheScreen();
});

it('says why partial fills give no figure', async () => {
  await openFuelTab(weekly(partial(1000, 10), partial(1200, 10)));

  expect(screen.getByText(/Partial fills alone give no economy/)).toBeOnTheScreen();
});

it('marks the row whose reading looks mistyped', async () => {
  await openFuelTab(weekly(full(10_000), full(1100), full(11_000)));

  expect(screen.getByRole('button', { name: /1,100 km, Odometer typo\?/ })).toBeOnTheScreen();
});

it('finds a fill-up by its tag', async () => {
  await openFuelTab(weekly(full(1000, 30, { tags: ['Holiday'] }), full(1500, 40)));

  await enter({ 'Search stations, tags and notes': 'holi' });

  expect(screen.getByRole('button', { name: / L · / })).toHaveAccessibleName(/30\.00 L/);
});
