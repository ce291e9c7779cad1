import { Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import { Client, Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config';
import { createPreparingPool } from './preparedStatements';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;
// A database that is alive reports its own statement timeout within this margin.
const RESPONSE_MARGIN_MS = 2_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export interface PoolOptions extends Pick<PoolConfig, 'max' | 'connectionTimeoutMillis' | 'options' | 'types'> {
  statementTimeoutMs?: number;
}

/** The timeout is below the lock age at which JobRecovery releases a job that is still running. */
export const BULK_POOL_OPTIONS: PoolOptions = { max: 2, statementTimeoutMs: 90_000 };

// Dates and timestamps stay strings: a Date shifts a date by the process's time zone and drops microseconds.
const typeParsers = new TypeOverrides();
typeParsers.setTypeParser(types.builtins.DATE, (value) => value);
typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, (value) => value.replace(' ', 'T').replace('+00', 'Z'));

export function createPool(databaseUrl: string, logger: Logger, poolOptions: PoolOptions = {}): Pool {
  const { statementTimeoutMs = STATEMENT_TIMEOUT_MS, ...overrides } = poolOptions;
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // An instance that freezes inside a transaction would otherwise hold its row locks until TCP times out.
    idle_in_transaction_session_timeout: statementTimeoutMs,
    // These detect a database host that vanishes. Only in pipeline mode does query_timeout close the connection;
    // otherwise it returns to the pool still waiting. keepAlive is for the job queue's LISTEN, which sends no query.
    query_timeout: statementTimeoutMs + RESPONSE_MARGIN_MS,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: '-c TimeZone=UTC -c DateStyle=ISO',
    types: typeParsers,
    ...overrides,
  });
  // Without these listeners, a dropped connection (idle or checked out) terminates the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'database connection lost')));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<DB>({ dialect: new PostgresDialect({ pool: createPreparingPool(pool) }) });
}

/** Runs `operation` in a transaction that triggers attribute to the resident (see is_resident_write). */
export function runResidentTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction<DB>) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT set_config('gatehouse.writer', 'resident', true)`.execute(transaction);
    return operation(transaction);
  });
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
  } catch (error) {
    const address = `${client.user}@${client.host}:${client.port}/${client.database}`;
    const reason = (error instanceof Error && error.message) || 'connection refused';
    throw new StartupError(`Cannot connect to PostgreSQL at ${address} (${reason}). Start it, or set DATABASE_URL.`);
  } finally {
    await client.end();
  }
}
