import type { Page } from '@playwright/test';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tap(page: Page, name: string | RegExp) {
  return button(page, name).click();
}

export async function enter(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Leaves the page on an empty Vehicles screen, in kilometers and liters. */
export async function onboard(page: Page) {
  await page.goto('/');
  await tap(page, 'Continue');
  for (const name of ['Kilometers', 'Liters', 'L/100 km']) await page.getByRole('radio', { name }).click();
  await tap(page, 'Start logging');
}

export async function openDemoGarage(page: Page) {
  await page.goto('/');
  await button(page, 'Continue').waitFor();
  await page.evaluate(() => brimlogDev.seedDemo());
  await page.goto('/');
}

export async function addVehicle(page: Page, name: string) {
  await tap(page, 'Add vehicle');
  await enter(page, { Name: name });
  await tap(page, 'Save vehicle');
}

export function vehicleCard(page: Page, name = 'Civic') {
  return button(page, new RegExp(`^${name}, odometer`));
}

/** From Vehicles and back to it. */
export async function logFillUp(page: Page, odometer: string, quantity: string) {
  await tap(page, 'Add fill-up to Civic');
  await enter(page, { Odometer: odometer, Quantity: quantity, Total: '60' });
  await tap(page, 'Save fill-up');
  await button(page, 'Add fill-up').waitFor();
  await tap(page, 'Back');
}

export async function tapInTurn(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await tap(page, name);
}

/** Gives the path of the file that a button downloads. */
export async function download(page: Page, name: string): Promise<string> {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return file.path();
}

export async function pickFiles(page: Page, name: string, paths: string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles(paths);
}

/** From Vehicles and back to it. */
export async function buyPlus(page: Page) {
  await tapInTurn(page, 'Settings', /^Plan/, /^Buy/);
  await page.getByText('Your plan: Brimlog Plus').waitFor();
  await tapInTurn(page, 'Back', 'Back');
}

/** From Vehicles to the moment before the code is sent back. */
export async function startSigningIn(page: Page, email: string, name = '') {
  await tapInTurn(page, 'Settings', /^Sync & Sharing: /);
  await enter(page, { Email: email });
  await tap(page, 'Send code');
  await button(page, 'Sign in').waitFor();
  await enter(page, { Code: await (await page.request.get(`/inbox/${email}`)).text(), 'Your name': name });
}

async function backOnceUpToDate(page: Page) {
  await page
    .getByRole('status')
    .getByText(/^Up to date/)
    .waitFor();
  await tapInTurn(page, 'Back', 'Back');
}

/** From Vehicles and back to it. */
export async function signIn(page: Page, email: string, name = '') {
  await startSigningIn(page, email, name);
  await tap(page, 'Sign in');
  await backOnceUpToDate(page);
}

/** From Vehicles and back to it, online. */
export async function syncNow(page: Page) {
  await page.context().setOffline(false);
  await tapInTurn(page, 'Settings', /^Sync & Sharing: /);
  await Promise.all([page.waitForResponse(/sync\/pull/), tap(page, 'Sync now')]);
  await backOnceUpToDate(page);
}
