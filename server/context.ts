import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';

import type { BatchedQueries } from './batchedQueries';
import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { PurchaseVerifiers } from './purchases/purchaseVerifier';

/** What an entry point injects into the server. */
export interface ServerDependencies {
  logger: Logger;
  purchaseVerifiers?: PurchaseVerifiers;
}

export interface ServerContext extends ServerDependencies {
  config: ServerConfig;
  database: Database;
  batchedQueries: BatchedQueries;
  mailer: Transporter;
}
