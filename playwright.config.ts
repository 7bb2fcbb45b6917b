import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_URL = 'http://localhost:8090';
const RELEASE_URL = 'http://localhost:8091';

const building = {
  timeout: 600_000,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

function findChromium(): string | undefined {
  const names = [String(process.env.CHROMIUM_PATH ?? 'chromium'), 'chromium-browser', 'google-chrome'];
  return names.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
}

/** A phone-sized Chromium drives an optimised build of the dev entry, and in `release` the web release itself. */
export default defineConfig({
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    { ...building, command: 'npm run preview --workspace dev', url: PREVIEW_URL },
    { ...building, command: 'npm run build:web && npx tsx dev/server/release.ts', url: RELEASE_URL },
  ],
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'release.spec.ts' },
    { name: 'release', testDir: 'e2e', testMatch: 'release.spec.ts', use: { baseURL: RELEASE_URL } },
    { name: 'bench', testDir: 'dev/bench', testMatch: '*.bench.ts', timeout: 600_000, workers: 1 },
  ],
});
