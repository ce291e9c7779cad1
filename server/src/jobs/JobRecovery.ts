import { Client } from 'pg';
import type { Logger } from 'pino';

const CHECK_INTERVAL_MS = 2_000;
const TIMEOUT_MS = 10_000;

// A host that freezes or loses power closes no connection, so PostgreSQL ends the session once the checks stop.
const REGISTER_WORKER_SQL = `
  SELECT set_config('application_name', $1, false), set_config('idle_session_timeout', '15s', false)`;

// 5 seconds allow for a worker that has just started and is still connecting. No job runs for 2 minutes, since every
// query and push in it has a timeout, so an older lock means that a live worker failed to record the outcome.
const RELEASE_ABANDONED_JOBS_SQL = `
  SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
  FROM graphile_worker.jobs
  WHERE locked_at < now() - interval '5 seconds'
    AND (locked_by NOT IN (SELECT application_name FROM pg_stat_activity WHERE application_name IS NOT NULL)
      OR locked_at < now() - interval '2 minutes')
  HAVING count(*) > 0`;

/**
 * Releases the jobs of dead workers, which graphile-worker would keep locked for 4 hours.
 * Each worker holds one connection named after its id, so a lock whose owner has no connection is abandoned.
 */
export class JobRecovery {
  private client?: Client;
  private hasConnected = false;
  private isStopped = false;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly workerId: string,
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  start(): void {
    void this.runCheck();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.disconnect();
  }

  private async runCheck(): Promise<void> {
    try {
      const client = this.client ?? (await this.connect());
      const { rowCount } = await client.query(RELEASE_ABANDONED_JOBS_SQL);
      if (rowCount) this.logger.warn('released abandoned jobs');
    } catch (error) {
      if (!this.isStopped) this.logger.warn({ error }, 'job recovery check failed');
      await this.disconnect();
    }
    if (!this.isStopped) this.timer = setTimeout(() => void this.runCheck(), CHECK_INTERVAL_MS);
  }

  private async connect(): Promise<Client> {
    const client = new Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    // The next query reports a lost connection.
    this.client = client.on('error', () => undefined);
    await client.connect();
    await client.query(REGISTER_WORKER_SQL, [this.workerId]);
    // The outage may have lost the response that handed this worker a job, or the query that recorded a job's outcome.
    if (this.hasConnected) await client.query('SELECT graphile_worker.force_unlock_workers($1)', [[this.workerId]]);
    this.hasConnected = true;
    return client;
  }

  private async disconnect(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }
}
