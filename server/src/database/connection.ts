import { Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import { Client, Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config';
import { createPreparingPool } from './preparedStatements';
import type { DB } from './schema.generated';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 10_000;

// Dates and timestamps stay strings: a Date shifts a date by the process's time zone and drops microseconds.
const typeParsers = new TypeOverrides();
typeParsers.setTypeParser(types.builtins.DATE, (value) => value);
typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, (value) => value.replace(' ', 'T').replace('+00', 'Z'));

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    options: '-c TimeZone=UTC -c DateStyle=ISO',
    types: typeParsers,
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
