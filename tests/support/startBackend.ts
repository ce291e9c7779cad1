import { createTemporaryDatabase } from '../../server/dev/databases';
import { startServerProcess } from '../../server/tests/support/serverProcess';

/** Starts the real server on a new database, and passes their addresses to the test workers through the environment. */
export async function startBackend() {
  const database = await createTemporaryDatabase();
  const server = await startServerProcess(database.url);
  process.env.TEST_DATABASE_URL = database.url;
  process.env.TEST_API_URL = server.url;

  return async function stopBackend() {
    await server.stop();
    await database.drop();
  };
}
