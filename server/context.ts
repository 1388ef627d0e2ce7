import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';

import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { PurchaseVerifiers } from './purchases/purchaseVerifier';

/** What an entry point injects into the server. */
export interface ServerDependencies {
  logger: Logger;
  purchaseVerifiers?: PurchaseVerifiers;
  /** Called before a user is refused premium. Resolves to a renewed expiry time, or null. */
  findRenewal?(userId: string, database: Database): Promise<Date | null>;
}

export interface ServerContext extends ServerDependencies {
  config: ServerConfig;
  database: Database;
  mailer: Transporter;
}
