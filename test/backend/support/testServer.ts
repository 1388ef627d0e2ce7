import { pino } from 'pino';

import { createHttpBackend } from '@data/backend/httpBackend';

import { createDevPurchaseVerifiers } from '../../../dev/billing/devPurchaseVerifiers';
import { findSignInCode, startSmtpSink, type ReceivedMail } from '../../../dev/server/smtpSink';
import { readConfig } from '../../../server/config';
import type { ServerDependencies } from '../../../server/context';
import { Database } from '../../../server/database/database';
import { startServer } from '../../../server/startServer';
import { createTestDatabase } from './testDatabase';

interface TestServerOptions {
  settings?: Record<string, string>;
  dependencies?: Partial<ServerDependencies>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server in this process, on loopback, with its own database and SMTP sink. */
export async function startTestServer(options: TestServerOptions = {}) {
  const testDatabase = await createTestDatabase();
  const mails: ReceivedMail[] = [];
  const smtpSink = await startSmtpSink((mail) => mails.push(mail));
  const logLines: string[] = [];
  const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
  const dependencies = {
    logger,
    purchaseVerifiers: createDevPurchaseVerifiers(),
    ...options.dependencies,
  };
  const settings = {
    DATABASE_URL: testDatabase.url,
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'sign-in@example.com',
    PUBLIC_URL: 'http://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
    ...options.settings,
  };

  const config = readConfig(settings);
  let server = await startServer(config, dependencies).catch(async (error) => {
    await Promise.all([smtpSink.close(), testDatabase.drop()]);
    throw error;
  });
  // The port is known only now. Share links need it, and a restart reuses it.
  const url = `http://127.0.0.1:${server.port}`;
  Object.assign(config, { port: server.port, publicUrl: url });
  const database = new Database(testDatabase.url, pino({ enabled: false }));

  return {
    url,
    /** The environment for `startServerProcess` on the same database. */
    settings,
    backend: createHttpBackend(url),
    database,
    testDatabase,
    mails,
    logLines,
    /** The code in the newest mail to `email`. */
    readCode(email: string): string {
      const code = findSignInCode(mails, email);
      if (!code) throw new Error(`No sign-in code was mailed to ${email}`);
      return code;
    },
    async setPremiumUntil(email: string, until: Date | null) {
      await database.query('UPDATE users SET premium_until = $2 WHERE email = $1', [email, until]);
    },
    async resetRateLimits() {
      await database.query('DELETE FROM rate_limits');
    },
    async restart() {
      await server.close();
      server = await startServer(config, dependencies);
    },
    async close() {
      await Promise.all([server.close(), database.close(), smtpSink.close()]);
      await testDatabase.drop();
    },
  };
}
