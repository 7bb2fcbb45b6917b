import { expect, test } from '@playwright/test';
import { buyPlus, openDemoGarage, pickFiles, tap, tapInTurn } from './steps';

const RECEIPT = `
CORNER PUMP
03/04/2024 17:42

PUMP# 4
UNLEADED      11.308G
PRICE/GAL      $3.499

FUEL TOTAL    $ 39.57
`;

test('a photo of a receipt fills the editor, with nothing fetched from elsewhere', async ({
  page,
  baseURL,
}, testInfo) => {
  const photo = testInfo.outputPath('receipt.png');
  await page.setContent(`<pre style="font-size: 26px; padding: 16px; rotate: 1deg">${RECEIPT}</pre>`);
  await page.screenshot({ path: photo });
  const origins = new Set<string>();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await openDemoGarage(page);
  await buyPlus(page);

  await tapInTurn(page, 'Add fill-up to Civic', 'Scan');
  await pickFiles(page, 'Choose a photo', [photo]);
  await tap(page, 'Use values');

  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('11.308');
  await expect(page.getByRole('textbox', { name: 'Total' })).toHaveValue('39.57');
  expect([...origins]).toEqual([baseURL]);
});
