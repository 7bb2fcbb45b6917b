import { screen } from '@testing-library/react-native';
import { aFillUp, aVehicle, full, weekly } from '@test/builders';
import { choose, enter, openVehicle, tap } from '@test/driver';
import { renderApp } from '@test/renderApp';

async function openEditor() {
  await openVehicle();
  await tap('Edit vehicle');
}

it('adds a vehicle from a name alone, with a dash for its odometer', async () => {
  await renderApp({ vehicles: [] });

  await tap('Add vehicle');
  await enter({ Name: 'Golf' });
  await tap('Save vehicle');

  expect(await screen.findByRole('button', { name: 'Golf, odometer –, last tank –' })).toBeOnTheScreen();
});

it('asks for a name', async () => {
  await renderApp({ vehicles: [] });

  await tap('Add vehicle');
  await tap('Save vehicle');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the vehicle a name.');
});

it('shows the last odometer and economy on the card', async () => {
  await renderApp({ fillUps: weekly(full(1000), full(1500, 40)) });

  expect(
    await screen.findByRole('button', { name: 'Civic, odometer 1,500 km, last tank 8.0 L/100 km' }),
  ).toBeOnTheScreen();
});

it('moves an archived vehicle into the closed Archived section', async () => {
  await renderApp();
  await openEditor();

  await tap('Archive vehicle');
  await tap('Archive');

  expect(await screen.findByRole('button', { name: 'Archived (1)' })).toBeCollapsed();
});

it('records the sale while archiving', async () => {
  const { stored } = await renderApp();
  await openEditor();

  await tap('Archive vehicle');
  await enter({ 'Sale price': '7,200' });
  await tap('Archive');

  expect(await stored.vehicles()).toMatchObject([{ status: 'archived', soldPrice: 720_000 }]);
});

it('brings an archived vehicle back', async () => {
  await renderApp({ vehicles: [aVehicle({ status: 'archived' })] });
  await tap('Archived (1)');
  await openEditor();

  await tap('Unarchive vehicle');

  expect(await screen.findByRole('button', { name: 'Add fill-up to Civic' })).toBeOnTheScreen();
});

it('deletes a vehicle with its logs, after saying how many', async () => {
  const { stored } = await renderApp({ fillUps: weekly(full(1000), full(1500)) });
  await openEditor();

  await tap('Delete vehicle');
  expect(screen.getByText(/Its 2 logs go with it/)).toBeOnTheScreen();
  await tap('Delete');

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
  expect(await stored.fillUps()).toEqual([]);
});

it('keeps the figure of an amount when the currency changes', async () => {
  await renderApp({ fillUps: [aFillUp({ totalCost: 6000 })] });
  await openEditor();

  await tap(/^Currency/);
  await enter({ Search: 'yen' });
  await choose('JPY · Yen');
  expect(screen.getByText(/relabelled, not converted/)).toBeOnTheScreen();
  await tap('Save vehicle');

  expect(await screen.findByText('¥60')).toBeOnTheScreen();
});
