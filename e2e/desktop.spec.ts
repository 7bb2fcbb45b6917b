import { expect, test } from '@playwright/test';
import { button, enter, openDemoGarage, tap, tapInTurn, vehicleCard } from './steps';

test.use({ viewport: { width: 1280, height: 800 } });
test.beforeEach(({ page }) => openDemoGarage(page));

test('the vehicles stay beside the one that is open', async ({ page }) => {
  await vehicleCard(page).click();

  await expect(page.getByRole('tab', { name: 'Fuel' })).toBeVisible();
  await expect(vehicleCard(page, 'Family van')).toBeVisible();
});

test('a tab of a vehicle survives a reload', async ({ page }) => {
  await vehicleCard(page).click();
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.waitForURL(/\/vehicles\/.+\/records$/);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Records', selected: true })).toBeVisible();
});

test('the browser’s Back returns to the screen before', async ({ page }) => {
  await tapInTurn(page, 'Settings', 'Backup');
  await page.waitForURL(/backup$/);

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a fill-up can be logged with Tab and Enter', async ({ page }) => {
  await tap(page, 'Add fill-up to Civic');
  await expect(page.getByRole('textbox', { name: 'Odometer' })).toBeFocused();

  for (const key of ['Tab', '9', 'Tab', 'Tab', '7', '7', 'Enter']) await page.keyboard.press(key);

  await expect(button(page, /\$77\.00, 9\.000 gal/)).toBeVisible();
});

test('Escape asks before leaving a changed editor', async ({ page }) => {
  await tap(page, 'Add fill-up to Civic');
  await enter(page, { Quantity: '9' });

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('opening another vehicle asks before dropping what was typed', async ({ page }) => {
  await vehicleCard(page).click();
  await tap(page, 'Add fill-up');
  await enter(page, { Quantity: '9' });

  await vehicleCard(page, 'Family van').click();
  await tap(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('9');
});

test('a long list still draws only the rows in view after an editor has covered it', async ({ page }) => {
  await vehicleCard(page).click();

  await tap(page, 'Add fill-up');
  await enter(page, { Quantity: '9', Total: '77' });
  await tap(page, 'Save fill-up');
  await button(page, /\$77\.00/).waitFor();

  expect(await button(page, / gal · \$/).count()).toBeLessThan(30);
});
