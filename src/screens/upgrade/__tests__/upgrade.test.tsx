import { screen } from '@testing-library/react-native';
import { Refusal } from '@/domain/log/refusal';
import { paidUntil } from '@/domain/tier/entitlement';
import type { Billing } from '@/services/billing/billing';
import { aFillUp, anotherVehicle, aVehicle } from '@test/builders';
import { letTimePass, openVehicle, tap } from '@test/driver';
import { entitlementFor, fakeBilling, type Plan } from '@test/fakeBilling';
import { renderApp } from '@test/renderApp';

async function openUpgrade(store: Partial<Billing> = {}) {
  await renderApp({ services: { billing: { ...fakeBilling('free'), ...store } } });
  await tap('Add vehicle');
}

const unreachable = () => Promise.reject(new Refusal('storeUnavailable'));

describe('buying', () => {
  it('unlocks a second vehicle', async () => {
    await openUpgrade();

    await tap('Buy for $11.99 a year');
    await tap('Back');
    await tap('Add vehicle');

    expect(screen.getByRole('heading', { name: 'New vehicle' })).toBeOnTheScreen();
  });

  it.each<[string, Billing['buy'], RegExp]>([
    ['pending', async () => 'pending', /waiting for approval/],
    ['cancelled', async () => 'cancelled', /you were not charged/],
    ['failed', () => Promise.reject(new Refusal('purchaseFailed')), /did not go through/],
  ])('explains a %s purchase and stays free', async (_, buy, message) => {
    await openUpgrade({ buy });

    await tap(/^Buy/);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Your plan: Free')).toBeOnTheScreen();
  });

  it('says when the store is unavailable', async () => {
    await openUpgrade({ getPrice: unreachable });

    expect(await screen.findByRole('alert')).toHaveTextContent(/The store cannot be reached/);
  });

  it('restores an earlier purchase', async () => {
    await openUpgrade({ restore: async () => entitlementFor('paid') });

    await tap('Restore purchases');

    expect(screen.getByText('Your plan: Brimlog Plus')).toBeOnTheScreen();
  });

  it('points to the phone where there is no store', async () => {
    await renderApp({ services: { billing: null } });

    await tap('Add vehicle');

    expect(screen.getByText(/bought in the Brimlog app on a phone/)).toBeOnTheScreen();
  });
});

describe('a paying driver at a cold start', () => {
  it('is trusted from the cache when the store cannot be reached', async () => {
    await renderApp({ plan: 'paid', services: { billing: { ...fakeBilling('paid'), getStatus: unreachable } } });

    await tap('Add vehicle');

    expect(screen.getByRole('heading', { name: 'New vehicle' })).toBeOnTheScreen();
  });

  it('waits for a slow store when the cache predates a renewal', async () => {
    const slowAnswer = new Promise<Plan>((resolve) => setTimeout(resolve, 3000, 'paid'));
    await renderApp({ plan: 'lapsed', services: { billing: fakeBilling(slowAnswer) } });

    await tap('Add vehicle');
    await letTimePass(3000);

    expect(screen.getByRole('heading', { name: 'New vehicle' })).toBeOnTheScreen();
  });
});

describe('at the free limit', () => {
  it('sends unarchiving to Upgrade', async () => {
    await renderApp({ vehicles: [aVehicle(), anotherVehicle({ status: 'archived' })] });
    await tap('Archived (1)');
    await openVehicle('Van');
    await tap('Edit vehicle');

    await tap('Unarchive vehicle');

    expect(screen.getByRole('heading', { name: 'Brimlog Plus' })).toBeOnTheScreen();
  });

  it('lets the driver choose which vehicle stays editable', async () => {
    await renderApp({ plan: 'lapsed', vehicles: [aVehicle(), anotherVehicle()] });
    await openVehicle('Van');
    expect(screen.queryByRole('button', { name: 'Add fill-up' })).not.toBeOnTheScreen();

    await tap('Make this my editable vehicle');

    expect(screen.getByRole('button', { name: 'Add fill-up' })).toBeOnTheScreen();
  });

  it('still shows the notes of a read-only fill-up', async () => {
    const van = anotherVehicle();
    await renderApp({ vehicles: [aVehicle(), van], fillUps: [aFillUp({ vehicleId: van.id, notes: 'Towing' })] });
    await openVehicle('Van');

    await tap(/40\.00 L/);

    expect(screen.getByText('Towing')).toBeOnTheScreen();
  });
});

it('locks the extra vehicle when the subscription runs out with the app open', async () => {
  const endingSoon = paidUntil(Date.now() + 60_000);
  const billing = { ...fakeBilling('paid'), getStatus: async () => endingSoon };
  await renderApp({ plan: 'paid', vehicles: [aVehicle(), anotherVehicle()], services: { billing } });
  expect(screen.queryByText('Read-only')).not.toBeOnTheScreen();

  await letTimePass(70_000);

  expect(screen.getByText('Read-only')).toBeOnTheScreen();
});
