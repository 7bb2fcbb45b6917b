import { act, screen } from '@testing-library/react-native';
import { aFillUp, anotherVehicle, aRecord, aVehicle, full, weekly } from '@test/builders';
import { aFamily } from '@test/device';
import { enter, letTimePass, logFillUp, openVehicle, tap, tapInTurn } from '@test/driver';
import { fakeLocator } from '@test/fakePump';
import { renderApp } from '@test/renderApp';
import { fakeServer } from '../../dev/fakeServer/fakeServer';

test('1. Fresh install: onboarding leads to an empty Vehicles screen', async () => {
  await renderApp({ isFreshInstall: true });

  await tap('Continue');
  await tap('Start logging');

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

test('2. Free limit: Add opens Upgrade for a free driver with one vehicle', async () => {
  await renderApp({ plan: 'free' });

  await tap('Add vehicle');

  expect(await screen.findByRole('heading', { name: 'Unlimited vehicles' })).toBeOnTheScreen();
});

test('3. Price calculation: 40 L for 60.00 is 1.500 a liter', async () => {
  await renderApp();

  await tap('Add fill-up to Civic');
  await enter({ Quantity: '40', Total: '60.00' });

  expect(screen.getByLabelText('Price / L')).toHaveDisplayValue('1.500');
});

test('4. Economy: 40 L between full tanks 500 km apart is 8.0 L/100 km', async () => {
  await renderApp();
  await openVehicle();

  await logFillUp('1000', '35');
  await logFillUp('1500', '40');

  expect(await screen.findByRole('button', { name: /1,500 km, 8\.0 L\/100 km/ })).toBeOnTheScreen();
});

test('5. Partial fills: they count toward the next full tank', async () => {
  await renderApp();
  await openVehicle();

  await logFillUp('1000', '35');
  await logFillUp('1200', '20', { isPartial: true });
  await logFillUp('1500', '20');

  expect(await screen.findByRole('button', { name: /1,500 km, 8\.0 L\/100 km/ })).toBeOnTheScreen();
});

test('6. Odometer check: a lower reading is saved only once confirmed', async () => {
  const { stored } = await renderApp({ fillUps: [aFillUp({ odometerKm: 1500 })] });

  await tap('Add fill-up to Civic');
  await enter({ Odometer: '1400', Quantity: '40', Total: '60' });
  expect(screen.getByRole('alert')).toHaveTextContent('This is lower than the previous reading, 1,500 km.');

  await tap('Save fill-up');
  expect(await stored.fillUps()).toHaveLength(1);

  await tap('Save anyway');
  expect(await stored.fillUps()).toHaveLength(2);
});

test('7. Scan review: nothing is stored until Save is pressed', async () => {
  const { stored } = await renderApp({ plan: 'paid' });

  await tapInTurn('Add fill-up to Civic', 'Scan', 'Choose a photo');
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('60.00');

  await tap('Use values');
  expect(await stored.fillUps()).toEqual([]);

  await tap('Save fill-up');
  expect(await stored.fillUps()).toMatchObject([{ liters: 40, totalCost: 6000, grade: 'diesel', source: 'scan' }]);
});

test('8. Location denied: there is no station list, only a field to type in', async () => {
  await renderApp({ services: { locator: fakeLocator('denied') } });

  await tap('Add fill-up to Civic');

  expect(screen.queryByLabelText(/nearby stations/i)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Type station')).toBeOnTheScreen();
});

test('9. CSV round trip: export, delete all data and import give the same log', async () => {
  const { stored } = await renderApp({ fillUps: weekly(full(1000), full(1500)), records: [aRecord()] });
  const original = await stored.logbooks();

  await tapInTurn('Settings', 'Import and export', 'Export fill-ups', 'Export records', 'Export vehicles', 'Back');
  await tapInTurn('Delete all data', 'Delete everything', 'Continue', 'Start logging');
  await tapInTurn('Import from another app', 'Choose files', 'Import');

  expect(await screen.findByText('Imported')).toBeOnTheScreen();
  expect(await stored.logbooks()).toEqual(original);
});

test('10. Backup and restore: a fill-up added since the backup is gone', async () => {
  await renderApp({ fillUps: [aFillUp({ odometerKm: 1000 })] });
  await tapInTurn('Settings', 'Backup', 'Create backup', 'Back', 'Back');
  await openVehicle();
  await logFillUp('1500', '40');

  await tapInTurn('Back', 'Settings', 'Backup', 'Choose a backup', 'Restore', 'Replace', 'Back', 'Back');

  expect(screen.getByRole('button', { name: /^Civic, odometer 1,000 km/ })).toBeOnTheScreen();
});

test('11. Shared sync failure: an offline edit outlasts a partial response, marked pending', async () => {
  const server = fakeServer();
  await renderApp({ server, device: (await aFamily(server)).member });
  server.setSwitches({ offline: true });
  await openVehicle();
  await logFillUp('1500', '40');
  await letTimePass(5000);

  server.setSwitches({ partial: true });
  await tapInTurn('Back', 'Settings', /^Sync & Sharing/, 'Sync now');
  expect(screen.getByRole('status')).toHaveTextContent(/Error.*incomplete/);
  await tapInTurn('Back', 'Back');
  await openVehicle();

  expect(screen.getByRole('button', { name: /1,500 km, 8\.0 L\/100 km, Pending/ })).toBeOnTheScreen();
});

test('12. Lapsed tier: two of three vehicles turn read-only and none is lost', async () => {
  const vehicles = [aVehicle(), anotherVehicle({ name: 'Van' }), anotherVehicle({ name: 'Pickup' })];
  const { billing } = await renderApp({ plan: 'paid', vehicles });

  await act(() => billing.changeTo('lapsed'));

  expect(await screen.findAllByText('Read-only')).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /, odometer/ })).toHaveLength(3);
});
