import { parseConfig } from './config';
import { assertDatabaseReachable } from './database/connection';
import { migrateDatabase } from './database/migrations';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { DATABASE_URL } = parseConfig(process.env);
  await assertDatabaseReachable(DATABASE_URL);
  const migrationNames = await migrateDatabase(DATABASE_URL);
  console.log(migrationNames.length > 0 ? `Applied: ${migrationNames.join(', ')}` : 'The database is up to date.');
});
