import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runMigrations as migrateWorkerSchema } from 'graphile-worker';
import { runner as runMigrationFiles } from 'node-pg-migrate';
import { Client, DatabaseError } from 'pg';
import { StartupError } from '../config';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  // Triggers call graphile_worker.add_job, so that schema comes first.
  await migrateWorkerSchema({ connectionString: databaseUrl });
  const migrations = await runMigrationFiles({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return migrations.map(({ name }) => name);
}

async function listAppliedMigrations(databaseUrl: string): Promise<string[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const { rows } = await client.query<{ name: string }>('SELECT name FROM schema_migrations');
    return rows.map(({ name }) => name);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) return [];
    throw error;
  } finally {
    await client.end();
  }
}

/** A database that is ahead of this release passes, so that instances can be replaced one at a time. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((fileName) => fileName.endsWith('.sql'));
  const pendingName = fileNames.find((fileName) => !appliedNames.includes(path.parse(fileName).name));
  if (pendingName) throw new StartupError(`Migration ${pendingName} is not applied. Run "npm run migrate".`);
}
