import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createMailer } from './auth/signInMail';
import { createBatchedQueries } from './batchedQueries';
import type { ServerConfig } from './config';
import type { ServerContext, ServerDependencies } from './context';
import { startCleanup } from './database/cleanup';
import { Database } from './database/database';
import { applyMigrations } from './database/migrate';
import { createApp } from './http/app';
import { startPushServer } from './push/pushServer';

const SHUTDOWN_TIMEOUT_MS = 5000;
/** Longer than the 60 s for which common load balancers keep an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface RunningServer {
  port: number;
  /** Lets requests in progress finish, then releases every connection. */
  close(): Promise<void>;
}

export async function startServer(
  config: ServerConfig,
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const { logger } = dependencies;
  await applyMigrations(config.databaseUrl);

  const database = new Database(config.databaseUrl, logger);
  const batchedQueries = createBatchedQueries(database);
  const mailer = createMailer(config.smtpUrl);
  const context: ServerContext = { ...dependencies, config, database, batchedQueries, mailer };
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(context));
  const pushServer = await startPushServer(httpServer, context);
  const stopCleanup = startCleanup(context);

  async function close(): Promise<void> {
    stopCleanup();
    const timeout = setTimeout(() => {
      httpServer.closeAllConnections();
      pushServer.terminateSockets();
    }, SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(httpServer.close(), 'close'), pushServer.close()]);
    clearTimeout(timeout);
    mailer.close();
    await database.close();
    logger.info('Server stopped');
  }

  try {
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'Server listening');
  return { port, close };
}
