import { pino } from 'pino';

import { readConfig } from './config';
import { waitForShutdownSignal } from './shutdownSignal';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const server = await startServer(readConfig(process.env), { logger: pino() });
  await waitForShutdownSignal();
  await server.close();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
