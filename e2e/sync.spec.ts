import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { addVehicle, logFillUp, onboard, signIn, syncNow, vehicleCard } from './steps';

test('two browsers that log fill-ups offline end with the same log', async ({ page: laptop, browser }) => {
  const desktop = await browser.newPage();
  const email = `${randomUUID()}@example.com`;
  await onboard(laptop);
  await addVehicle(laptop, 'Civic');
  await signIn(laptop, email);
  await onboard(desktop);
  await signIn(desktop, email);

  for (const page of [laptop, desktop]) await page.context().setOffline(true);
  await logFillUp(laptop, '1000', '35');
  await logFillUp(desktop, '1500', '40');
  for (const page of [laptop, desktop, laptop]) await syncNow(page);

  for (const page of [laptop, desktop]) await expect(vehicleCard(page)).toContainText('8.0 L/100 km');
});
