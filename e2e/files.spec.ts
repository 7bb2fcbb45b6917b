import { expect, test } from '@playwright/test';
import { addVehicle, download, logFillUp, onboard, pickFiles, tap, tapInTurn, vehicleCard } from './steps';

test.beforeEach(async ({ page }) => {
  await onboard(page);
  await addVehicle(page, 'Civic');
  await logFillUp(page, '1000', '35');
});

test('an exported file brings the log back after all data is deleted', async ({ page }) => {
  await tapInTurn(page, 'Settings', 'Import and export');
  const file = await download(page, 'Export fill-ups');
  await tapInTurn(page, 'Back', 'Delete all data', 'Delete everything', 'Continue', 'Start logging');

  await tap(page, 'Import from another app');
  await pickFiles(page, 'Choose files', [file]);
  await tapInTurn(page, 'Import', 'Done');

  await expect(vehicleCard(page)).toContainText('1,000 km');
});

test('restoring a backup file removes a later fill-up', async ({ page }) => {
  await tapInTurn(page, 'Settings', 'Backup');
  const file = await download(page, 'Create backup');
  await page.goto('/');
  await logFillUp(page, '1500', '40');

  await tapInTurn(page, 'Settings', 'Backup');
  await pickFiles(page, 'Choose a backup', [file]);
  await tapInTurn(page, 'Restore', 'Replace');
  await page.getByText('The backup was restored.').waitFor();
  await page.goto('/');

  await expect(vehicleCard(page)).toContainText('1,000 km');
});
