import { defineConfig } from '@playwright/test';
import which from 'which';

const APP_URL = 'http://localhost:8090';

function findChromium(): string | undefined {
  const names = [String(process.env.CHROMIUM_PATH ?? 'chromium'), 'chromium-browser', 'google-chrome'];
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

/** Each project drives an optimised build of the dev entry in a phone-sized Chromium. */
export default defineConfig({
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'npm run preview --workspace dev',
      url: APP_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
  ],
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'dev/bench', testMatch: '*.bench.ts', timeout: 600_000, workers: 1 },
  ],
});
