import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { pino } from 'pino';

import { readConfig } from './config';
import { createStoreVerifiers } from './purchases/storeVerifiers';
import { waitForShutdownSignal } from './shutdownSignal';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  const config = readConfig(process.env);
  const purchaseVerifiers = createStoreVerifiers(config.stores, {
    AppleApiClient: AppStoreServerAPIClient,
    fetchFromGoogle: fetch,
  });
  const logger = pino();
  for (const [store, verifier] of Object.entries(purchaseVerifiers)) {
    if (!verifier) logger.warn({ store }, 'Purchases are refused: the store has no credentials');
  }
  const server = await startServer(config, { logger, purchaseVerifiers });
  await waitForShutdownSignal();
  await server.close();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
