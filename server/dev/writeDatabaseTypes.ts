import { execFileSync } from 'node:child_process';
import { runCommand } from '../src/runCommand';
import { createTemporaryDatabase } from './databases';

// The options are in .kysely-codegenrc.json.
runCommand(async () => {
  const database = await createTemporaryDatabase();
  try {
    execFileSync('kysely-codegen', { env: { ...process.env, DATABASE_URL: database.url }, stdio: 'inherit' });
  } finally {
    await database.drop();
  }
});
