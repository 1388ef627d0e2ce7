import type { BrowserContext } from '@playwright/test';

import { startTestServer, type TestServer } from '../../backend/support/testServer';
import { PhoneDriver, test as phoneTest } from './phoneDriver';

interface TestFixtures {
  /** The real server, with its own database and SMTP sink. Its rate limits start empty. */
  server: TestServer;
  /** Opens another phone in its own browser context. */
  createPhone: () => Promise<PhoneDriver>;
  secondPhone: PhoneDriver;
}

/** `test` for flows that need the backend. Every phone is configured with the server's URL. */
export const test = phoneTest.extend<TestFixtures, { workerServer: TestServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer();
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, provideFixture) => {
    await workerServer.resetRateLimits();
    await provideFixture(workerServer);
  },
  phone: ({ page, server }, provideFixture) => provideFixture(new PhoneDriver(page, server.url)),
  createPhone: async ({ browser, server }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return new PhoneDriver(await context.newPage(), server.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  secondPhone: async ({ createPhone }, provideFixture) => provideFixture(await createPhone()),
});

export { expect } from '@playwright/test';
