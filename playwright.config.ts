import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: { ...PHONE_OPTIONS, baseURL: `http://127.0.0.1:${port}`, launchOptions: getLaunchOptions() },
  webServer: {
    command: `npm run -s preview:export && npm run -s preview:serve -- --port ${port}`,
    cwd: __dirname,
    env: { EXPO_OFFLINE: '1' },
    port,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
