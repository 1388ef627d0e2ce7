import { Client } from 'pg';

import type { ServerContext } from '../context';
import { CONNECTION_OPTIONS } from '../database/database';
import { describeError } from '../logging';
import { BOAT_CHANGES_CHANNEL, type BoatChange } from './boatChanges';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;

interface ChangeHandler {
  handleChange(change: BoatChange): void;
  /** Called after each connection, since notifications sent before it are lost. */
  refreshAll(): void;
}

/** Holds one LISTEN connection open, and replaces it when it fails. */
export class ChangeListener {
  private client: Client | null = null;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly context: ServerContext,
    private readonly handler: ChangeHandler,
  ) {}

  async connect(): Promise<void> {
    const connectionString = this.context.config.databaseUrl;
    const client = new Client({ connectionString, ...CONNECTION_OPTIONS });
    this.client = client;
    client.on('error', (error) => this.reconnect(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) this.handler.handleChange(JSON.parse(payload));
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${BOAT_CHANGES_CHANNEL}`);
      this.handler.refreshAll();
      this.scheduleProbe(client);
    } catch (error) {
      this.reconnect(client, error);
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  /** A connection that only listens would never notice that its peer has vanished. */
  private scheduleProbe(client: Client): void {
    if (client !== this.client) return;
    this.timer = setTimeout(() => {
      client.query('SELECT 1').then(
        () => this.scheduleProbe(client),
        (error) => this.reconnect(client, error),
      );
    }, PROBE_INTERVAL_MS);
  }

  private reconnect(failedClient: Client, error: unknown): void {
    if (failedClient !== this.client) return;
    this.context.logger.warn(describeError(error), 'LISTEN connection lost');
    void this.close();
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
