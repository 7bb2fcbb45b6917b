import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { button, buyPlus, download, openDemoGarage, pickFiles, signIn, tapInTurn } from './steps';

const CIVIC = /^Civic, odometer/;

/** Each screen, and the controls that lead to it from Vehicles. */
const SCREENS: Record<string, (string | RegExp)[]> = {
  Vehicles: ['Archived (1)'],
  'the Fuel tab': [CIVIC],
  'the Records tab': [CIVIC, 'Records'],
  'the Stats tab': [CIVIC, 'Stats'],
  'the Vehicle Editor': [CIVIC, 'Edit vehicle'],
  Archive: [CIVIC, 'Edit vehicle', 'Archive vehicle'],
  'the Fill-up Editor with errors': ['Add fill-up to Civic', /^Tags/, 'Save fill-up'],
  'the Record Editor': [CIVIC, 'Records', 'Renew'],
  Ownership: [CIVIC, 'Records', 'Ownership and history'],
  Sharing: [CIVIC, 'Sharing'],
  Scan: ['Add fill-up to Civic', 'Scan'],
  Analytics: ['Analytics'],
  'the map': ['Analytics', 'Open map'],
  Settings: ['Settings'],
  'a picker': ['Settings', /^Currency/],
  'a dialog': ['Settings', 'Delete all data'],
  'Import and export': ['Settings', 'Import and export'],
  Backup: ['Settings', 'Backup'],
  'Sync & Sharing': ['Settings', /^Sync/],
  Upgrade: ['Settings', /^Plan/],
  Privacy: ['Settings', 'Privacy'],
};

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  return serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(`in the ${colorScheme} theme, axe finds nothing serious on`, () => {
    let page: Page;

    test.beforeAll(async ({ browser }) => {
      page = await (await browser.newContext({ colorScheme })).newPage();
      await openDemoGarage(page);
      await buyPlus(page);
      await signIn(page, `${randomUUID()}@example.com`);
    });
    test.beforeEach(() => page.goto('/'));
    test.afterAll(() => page.context().close());

    for (const [screen, controls] of Object.entries(SCREENS)) {
      test(screen, async () => {
        for (const name of controls) await button(page, name).or(page.getByRole('tab', { name })).click();

        expect(await seriousFindings(page)).toEqual([]);
      });
    }

    test('Scan Review', async () => {
      await tapInTurn(page, 'Add fill-up to Civic', 'Scan');
      await pickFiles(page, 'Choose a photo', ['assets/notification.png']);
      await button(page, 'Use values').waitFor();

      expect(await seriousFindings(page)).toEqual([]);
    });

    for (const [screen, save, choose, confirm] of [
      ['Import and export', 'Export records', 'Choose files', 'Import'],
      ['Backup', 'Create backup', 'Choose a backup', 'Restore'],
    ] as const) {
      test(`the preview before ${confirm}`, async () => {
        await tapInTurn(page, 'Settings', screen);
        await pickFiles(page, choose, [await download(page, save)]);
        await button(page, confirm).waitFor();

        expect(await seriousFindings(page)).toEqual([]);
      });
    }

    for (const [screen, controls] of Object.entries({
      'the privacy note': [],
      'the units': ['Continue'],
      'sign-in': ['Continue', 'Start logging', /^Sync/],
    })) {
      test(screen, async ({ page: fresh }) => {
        await fresh.emulateMedia({ colorScheme });
        await fresh.goto('/');
        await button(fresh, 'Continue').waitFor();
        await tapInTurn(fresh, ...controls);

        expect(await seriousFindings(fresh)).toEqual([]);
      });
    }
  });
}
