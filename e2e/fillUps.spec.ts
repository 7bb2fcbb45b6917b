import { expect, test } from '@playwright/test';
import { addVehicle, button, logFillUp, onboard, tap, vehicleCard } from './steps';

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await addVehicle(page, 'Civic');
});

test('fill-ups logged with no network are there after a reload', async ({ page, context }) => {
  await context.setOffline(true);
  await logFillUp(page, '1000', '35');
  await logFillUp(page, '1500', '40');
  await context.setOffline(false);

  await page.reload();

  await expect(vehicleCard(page)).toHaveAccessibleName('Civic, odometer 1,500 km, last tank 8.0 L/100 km');
});

test('a usual fill-up takes four taps', async ({ page }) => {
  await tap(page, 'Add fill-up to Civic');
  await expect(page.getByRole('textbox', { name: 'Odometer' })).toBeFocused();
  await page.keyboard.type('1000');
  await page.getByRole('textbox', { name: 'Quantity' }).click();
  await page.keyboard.type('40');
  await page.getByRole('textbox', { name: 'Total' }).click();
  await page.keyboard.type('60');
  await tap(page, 'Save fill-up');

  await expect(button(page, /\$60\.00, 40\.00 L · \$1\.500 · 1,000 km/)).toBeVisible();
});

test('a second tab waits for the first to close', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Brimlog is open in another tab')).toBeVisible();

  await page.close();

  await expect(vehicleCard(second)).toBeVisible();
});
