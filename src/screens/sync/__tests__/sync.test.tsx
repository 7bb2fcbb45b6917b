import { act, screen } from '@testing-library/react-native';
import { aFillUp, anotherVehicle, aVehicle, METRIC, VEHICLE_ID } from '@test/builders';
import { OWNER_EMAIL } from '@test/device';
import { enter, flip, letTimePass, logFillUp, openVehicle, tap, tapInTurn, waitUntilGone } from '@test/driver';
import { fakeNetwork } from '@test/fakeNetwork';
import { fakeSecrets } from '@test/fakeSecrets';
import { renderApp } from '@test/renderApp';
import { storeLog } from '@test/storedLog';
import { FAKE_CODE } from '../../../../dev/fakeServer/accountRoutes';

function openSync() {
  return tapInTurn('Settings', /^Sync & Sharing/);
}

async function signIn(email = OWNER_EMAIL, code = FAKE_CODE) {
  await enter({ Email: email });
  await tap('Send code');
  await enter({ Code: code });
  await tap('Sign in');
}

async function renderSignedIn(setup?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ fillUps: [aFillUp()], ...setup });
  await openSync();
  await signIn();
  return app;
}

it('contacts no server without an account', async () => {
  const { server } = await renderApp();
  await openVehicle();

  await logFillUp('1000', '40');
  await letTimePass(5000);

  expect(server.requests).toEqual([]);
});

it('sends the log up after signing in', async () => {
  const { server } = await renderSignedIn();

  expect(await screen.findByText(/^Up to date · Today/)).toBeOnTheScreen();
  expect(server.state.vehicles.get(VEHICLE_ID)?.rows.size).toBe(2);
});

it('explains a wrong code', async () => {
  await renderApp();
  await openSync();

  await signIn(OWNER_EMAIL, '00000000');

  expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
});

it('marks a row pending until the network comes back', async () => {
  const network = fakeNetwork();
  const { server } = await renderSignedIn({ services: { network } });
  server.setSwitches({ offline: true });
  await tapInTurn('Back', 'Back');
  await openVehicle();
  await logFillUp('1500', '40');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  server.setSwitches({});
  await act(async () => network.reconnect());

  await waitUntilGone('Pending');
});

it('says Off once switched off', async () => {
  await renderSignedIn();

  await flip('Sync');

  expect(screen.getByRole('status')).toHaveTextContent(/Off/);
});

it('asks to sign in again after a 401', async () => {
  const { server } = await renderSignedIn();

  server.setSwitches({ status: 401 });
  await tap('Sync now');

  expect(screen.getByText('You have been signed out. Sign in again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
});

it('says on Vehicles that sync has stopped after a 401', async () => {
  const { server, restart } = await renderSignedIn();

  server.setSwitches({ status: 401 });
  await restart();

  expect(await screen.findByText(/^Sync has stopped/)).toBeOnTheScreen();
});

it('says when it last synced, once syncing fails', async () => {
  const { server } = await renderSignedIn();

  server.setSwitches({ status: 500 });
  await tap('Sync now');

  expect(screen.getByText(/^Last synced: Today/)).toBeOnTheScreen();
});

it.each([
  ['Copy its own vehicles to my account', 1],
  ['Remove it from this device', 0],
])('lets another account "%s"', async (choice, count) => {
  const { stored, server } = await renderSignedIn();
  await tap('Sign out');

  await signIn('other@example.com');
  await tap(choice);

  expect(await stored.vehicles()).toHaveLength(count);
  expect(server.state.vehicles.size).toBe(1 + count);
});

it('keeps the driver’s vehicles on the device when the account is deleted', async () => {
  const { stored, server } = await renderSignedIn();

  await tapInTurn('Delete account', 'Delete my account');

  expect(server.state.accounts).toEqual([]);
  expect(await stored.logbooks()).toMatchObject([{ history: { entries: [{}] } }]);
});

it('keeps the same vehicle editable once the account is deleted', async () => {
  const van = anotherVehicle();
  await renderSignedIn({ vehicles: [aVehicle(), van], settings: { ...METRIC, editableVehicleId: van.id } });

  await tapInTurn('Delete account', 'Delete my account', 'Back', 'Back');

  expect(screen.getByRole('button', { name: `Add fill-up to ${van.name}` })).toBeOnTheScreen();
});

it('restores a backup saved to the cloud', async () => {
  const { database, stored } = await renderSignedIn();
  await tapInTurn('Back', 'Backup', 'Save to cloud', 'Save');
  await storeLog(database, { fillUps: [aFillUp()] });

  await tapInTurn('Restore from cloud', 'Restore', 'Replace');

  expect(await stored.fillUps()).toHaveLength(1);
});

it('drops a token left by an earlier installation', async () => {
  const secrets = fakeSecrets('left over');

  await renderApp({ isFreshInstall: true, services: { secrets } });

  expect(await secrets.readToken()).toBeNull();
});
