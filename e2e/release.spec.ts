import { expect, test } from '@playwright/test';
import { addVehicle, onboard, tapInTurn, vehicleCard } from './steps';

test('the web app starts with no network, at any address', async ({ page, context }) => {
  await onboard(page);
  await addVehicle(page, 'Civic');
  await vehicleCard(page).click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText('No fill-ups yet')).toBeVisible();
});

test('the browser finds nothing against installing it', async ({ page, context }) => {
  await page.goto('/');

  const { installabilityErrors } = await (await context.newCDPSession(page)).send('Page.getInstallabilityErrors');

  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the release has no way to buy on desktop', async ({ page }) => {
  await onboard(page);

  await tapInTurn(page, 'Settings', /^Plan/);

  await expect(page.getByText(/bought in the Brimlog app on a phone/)).toBeVisible();
});
