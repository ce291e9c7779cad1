import { Client } from 'pg';
import type { Logger } from 'pino';
import { changeSchema, type Change } from './schemas';

export const LISTENER_APPLICATION_NAME = 'gatehouse-live-updates';
const RECONNECT_DELAY_MS = 1_000;
const PING_INTERVAL_MS = 30_000;
const TIMEOUT_MS = 10_000;

interface ChangeListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onChange: (change: Change) => void;
  /** Called after every connection. PostgreSQL does not replay the changes published before it. */
  onConnect: () => void;
}

/** The instance's one LISTEN connection. Once started, it reconnects until it is stopped. */
export class ChangeListener {
  private connection?: { client: Client; listening: Promise<void> };
  private reconnectTimer?: NodeJS.Timeout;

  constructor(private readonly options: ChangeListenerOptions) {}

  /** Resolves once the connection is listening, and rejects if the current attempt fails. */
  start(): Promise<void> {
    if (!this.connection) {
      const client = new Client({
        connectionString: this.options.databaseUrl,
        application_name: LISTENER_APPLICATION_NAME,
        connectionTimeoutMillis: TIMEOUT_MS,
        query_timeout: TIMEOUT_MS,
      });
      this.connection = { client, listening: this.listen(client) };
    }
    return this.connection.listening;
  }

  async stop(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    const { connection } = this;
    this.connection = undefined;
    // pg never settles a connect() that end() interrupts.
    await connection?.listening.catch(() => undefined);
    await connection?.client.end();
  }

  private async listen(client: Client): Promise<void> {
    const handleError = (error: unknown): void => this.scheduleReconnect(client, error);
    client.on('error', handleError);
    client.on('notification', ({ payload = '' }) => this.handleNotification(payload));
    try {
      await client.connect();
      await client.query('LISTEN gatehouse_changes');
    } catch (error) {
      handleError(error);
      throw error;
    }
    // A connection that only listens would never notice that its peer has gone, as in a failover.
    const pingTimer = setInterval(() => void client.query('SELECT 1').catch(handleError), PING_INTERVAL_MS).unref();
    client.on('end', () => clearInterval(pingTimer));
    this.options.onConnect();
  }

  private scheduleReconnect(failedClient: Client, error: unknown): void {
    if (failedClient !== this.connection?.client) return;
    this.options.logger.warn({ error }, 'change listener disconnected');
    void this.stop();
    // A failed attempt schedules the next one itself.
    this.reconnectTimer = setTimeout(() => void this.start().catch(() => undefined), RECONNECT_DELAY_MS);
  }

  private handleNotification(payload: string): void {
    // Any database role may notify any channel, so the payload is validated.
    try {
      this.options.onChange(changeSchema.parse(JSON.parse(payload)));
    } catch (error) {
      this.options.logger.warn({ error }, 'change notification ignored');
    }
  }
}
