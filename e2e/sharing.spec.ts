import { randomUUID } from 'node:crypto';
import { expect, type Page, test } from '@playwright/test';
import {
  addVehicle,
  button,
  buyPlus,
  enter,
  logFillUp,
  onboard,
  signIn,
  syncNow,
  tap,
  tapInTurn,
  vehicleCard,
} from './steps';

let owner: Page;
let invitee: Page;

test.beforeEach(async ({ page, browser }) => {
  [owner, invitee] = [page, await browser.newPage()];
  const email = `${randomUUID()}@example.com`;
  await onboard(owner);
  await addVehicle(owner, 'Civic');
  await logFillUp(owner, '1000', '30');
  await buyPlus(owner);
  await signIn(owner, `${randomUUID()}@example.com`);
  await tapInTurn(owner, /^Civic, odometer/, 'Sharing');
  await enter(owner, { Email: email });
  await tap(owner, 'Invite');
  await owner.getByText('Editor · Invited').waitFor();
  await owner.goto('/');

  await onboard(invitee);
  await signIn(invitee, email, 'Invitee');
  await tap(invitee, 'Accept');
  await vehicleCard(invitee).getByText('1,000 km').waitFor();
});

test.afterEach(() => invitee.close());

test('the owner sees a fill-up that a free invitee added', async () => {
  await logFillUp(invitee, '1500', '40');

  for (const page of [invitee, owner]) await syncNow(page);
  await vehicleCard(owner).click();

  await expect(button(owner, /8\.0 L\/100 km, Added by Invitee$/)).toBeVisible();
});

test('fill-ups logged offline and synced out of order give both the same economy', async () => {
  for (const page of [owner, invitee]) await page.context().setOffline(true);
  await logFillUp(owner, '1500', '40');
  await logFillUp(invitee, '2000', '35');

  for (const page of [invitee, owner, invitee]) await syncNow(page);

  for (const page of [owner, invitee]) {
    await vehicleCard(page).click();
    await expect(button(page, /L\/100 km, Added by/)).toHaveText([/7\.0 L\/100 km/, /8\.0 L\/100 km/]);
  }
});
