import { pino } from 'pino';

import { readConfig } from '../../server/config';
import { waitForShutdownSignal } from '../../server/shutdownSignal';
import { startServer } from '../../server/startServer';
import { createDevPurchaseVerifiers } from '../billing/devPurchaseVerifiers';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './localDatabase';
import { startSmtpSink, type ReceivedMail } from './smtpSink';
import { TEST_LOGIN_PORT } from './testLogin';
import { startTestLoginServer } from './testLoginServer';

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`Mail to ${to}: ${subject}\n${text}`);
}

async function runDevServer(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('riding_light');
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.log(
      `PostgreSQL is not available (${(error as Error).message}). The watch runs without it; ` +
        'for accounts and crew, set DATABASE_URL=postgres://user:password@host:5432/riding_light',
    );
    return;
  }

  const mails: ReceivedMail[] = [];
  const smtpSink = await startSmtpSink((mail) => {
    mails.push(mail);
    printMail(mail);
  });
  const testLoginServer = await startTestLoginServer(mails, TEST_LOGIN_PORT);
  const config = readConfig({
    PUBLIC_URL: `http://127.0.0.1:${process.env.PORT || 3000}`,
    ...process.env,
    HOST: '127.0.0.1',
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'Riding Light <sign-in@example.com>',
  });
  const server = await startServer(config, {
    logger: pino({ level: 'warn' }),
    purchaseVerifiers: createDevPurchaseVerifiers(),
  });
  console.log(`Server listening at ${config.publicUrl}. Sign-in mail is printed here.`);

  await waitForShutdownSignal();
  await Promise.all([server.close(), testLoginServer.close(), smtpSink.close()]);
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
