import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

/** Each project renders at a pixel size that its store accepts. */
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreens.ts',
  outputDir: '../../test-results',
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
  projects: [
    { name: 'iphone', use: { viewport: { width: 440, height: 956 }, deviceScaleFactor: 3 } },
    { name: 'ipad', use: { viewport: { width: 1032, height: 1376 }, deviceScaleFactor: 2 } },
    { name: 'android', use: { viewport: { width: 400, height: 800 }, deviceScaleFactor: 3 } },
  ],
});
