import { expect, test } from '@playwright/test';
import { enter, openDemoGarage, tap, vehicleCard } from './steps';

test('the history prints from a frame of its own, with a note as it was typed', async ({ page }) => {
  await page.addInitScript(() => {
    window.print = () => console.log(document.body.textContent);
  });
  await openDemoGarage(page);
  await vehicleCard(page).click();
  await page.getByRole('tab', { name: 'Records' }).click();
  await tap(page, 'Add record');
  await enter(page, { Notes: '<b>x</b>' });
  await tap(page, 'Save record');
  await tap(page, 'Ownership and history');

  const printed = page.waitForEvent('console', (message) => message.text().includes('Service history'));
  await tap(page, 'Share history');

  expect((await printed).text()).toContain('<b>x</b>');
});
