import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './test/browser/support/chromium';

const webPort = process.env.WEB_PORT ?? '8090';
const baseURL = `http://127.0.0.1:${webPort}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npx tsx test/browser/support/serveApp.ts',
    env: { WEB_PORT: webPort },
    url: baseURL,
    timeout: 600_000,
  },
});
