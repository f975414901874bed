import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/node/chromium';

const PREVIEW_URL = 'http://127.0.0.1:8765';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    locale: 'en-ID',
    timezoneId: 'Asia/Jakarta',
    viewport: { width: 390, height: 844 },
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'bench', testMatch: 'benchmark.ts' },
  ],
  webServer: { command: 'sirv dev/dist --host 127.0.0.1 --port 8765 --quiet', url: PREVIEW_URL },
});
