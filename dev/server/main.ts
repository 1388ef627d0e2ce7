import { pino } from 'pino';

import { readConfig } from '../../server/config';
import { waitForShutdownSignal } from '../../server/shutdownSignal';
import { startServer } from '../../server/startServer';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './localDatabase';
import { startSmtpSink, type ReceivedMail } from './smtpSink';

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

  const smtpSink = await startSmtpSink(printMail);
  try {
    const config = readConfig({
      PUBLIC_URL: `http://127.0.0.1:${process.env.PORT || 3000}`,
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpSink.url,
      MAIL_FROM: 'Riding Light <sign-in@example.com>',
    });
    const logger = pino({ level: 'warn' });
    const server = await startServer({ ...config, host: '127.0.0.1' }, { logger });
    console.log(`Server listening at ${config.publicUrl}. Sign-in mail is printed here.`);
    await waitForShutdownSignal();
    await server.close();
  } finally {
    await smtpSink.close();
  }
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
