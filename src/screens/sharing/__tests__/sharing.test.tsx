import { screen } from '@testing-library/react-native';
import { sendInvite } from '@/api/shares';
import { aFillUp, VEHICLE_ID } from '@test/builders';
import { aDevice, aFamily, anInvitation, type Device, MEMBER_EMAIL } from '@test/device';
import { choose, enter, letTimePass, logFillUp, openVehicle, tap, tapInTurn, waitUntilGone } from '@test/driver';
import type { Plan } from '@test/fakeBilling';
import { renderApp } from '@test/renderApp';
import { storeLog } from '@test/storedLog';
import { type FakeServer, fakeServer } from '../../../../dev/fakeServer/fakeServer';

let server: FakeServer;
beforeEach(() => void (server = fakeServer()));

async function openSharing(device: Device, plan: Plan = 'free') {
  await renderApp({ server, device, plan });
  await openVehicle();
  await tap('Sharing');
}

describe('the owner', () => {
  it('invites someone and sees them waiting', async () => {
    const owner = await aDevice(server);
    await storeLog(owner.database, { plan: 'paid' });
    await openSharing(owner, 'paid');

    await enter({ Email: MEMBER_EMAIL });
    await choose('Viewer');
    await tap('Invite');

    expect(await screen.findByText('Viewer · Invited')).toBeOnTheScreen();
  });

  it('changes a member’s role', async () => {
    await openSharing((await aFamily(server)).owner, 'paid');

    await tap('Make viewer');

    expect(await screen.findByText(/^Viewer · Joined/)).toBeOnTheScreen();
  });

  it('removes a member, even after a lapse', async () => {
    await openSharing((await aFamily(server)).owner, 'lapsed');
    expect(screen.getByText('People')).toBeOnTheScreen();

    await tapInTurn('Remove', 'Remove from the share');

    await waitUntilGone('People');
  });
});

describe('an invitee', () => {
  it('accepts on Vehicles and gets the history', async () => {
    await renderApp({ server, device: (await anInvitation(server)).member });

    await tap('Accept');

    expect(await screen.findByRole('button', { name: /^Civic, odometer 1,000 km.*Shared$/ })).toBeOnTheScreen();
  });

  it('declines, and the invitation goes', async () => {
    await renderApp({ server, device: (await anInvitation(server)).member });
    expect(await screen.findByText('owner invited you to Civic')).toBeOnTheScreen();

    await tap('Decline');

    await waitUntilGone('owner invited you to Civic');
  });
});

describe('a member', () => {
  it('sees who added each entry', async () => {
    await renderApp({ server, device: (await aFamily(server)).member });

    await openVehicle();

    expect(screen.getByText('Added by owner')).toBeOnTheScreen();
  });

  it('has no editing controls as a viewer', async () => {
    await renderApp({ server, device: (await aFamily(server, 'viewer')).member });

    await openVehicle();

    expect(screen.queryByRole('button', { name: /^(Add|Edit) / })).not.toBeOnTheScreen();
  });

  it('finds the vehicle read-only, with the reason, after a 403', async () => {
    const { owner, member } = await aFamily(server);
    await renderApp({ server, device: member });
    await openVehicle();
    await sendInvite(owner.http, { vehicleId: VEHICLE_ID, email: MEMBER_EMAIL, role: 'viewer' });

    await logFillUp('1500', '40');
    await letTimePass(2000);

    expect(screen.getByText(/shared with you to view/)).toBeOnTheScreen();
  });

  it('is not told "Up to date" while a shared vehicle is still being fetched', async () => {
    const { owner, member } = await aFamily(server);
    await renderApp({ server, device: member });
    await tapInTurn('Settings', /^Sync & Sharing/);
    await owner.save(aFillUp());
    await owner.sync();
    server.setSwitches({ delayMs: 2000 });

    await tap('Sync now');
    await letTimePass(3000);
    expect(screen.getByRole('status')).toHaveTextContent(/Syncing/);

    await letTimePass(2000);
    expect(screen.getByRole('status')).toHaveTextContent(/Up to date/);
  });

  it('leaves, and the vehicle goes from the device', async () => {
    await openSharing((await aFamily(server)).member);

    await tapInTurn('Leave', 'Leave the share');
    await letTimePass(5000);

    expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
  });
});
