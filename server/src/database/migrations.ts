import path from 'node:path';
import { runMigrations as migrateWorkerSchema } from 'graphile-worker';
import { runner as runMigrationFiles } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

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
