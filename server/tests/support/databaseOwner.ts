// Shared by the server, app and browser tests, so it imports no test framework.
import { Pool } from 'pg';

/** The database owner's connection, for what neither staff nor the API can do (such as ageing a session). */
export function connectDatabaseOwner(databaseUrl: string) {
  // `end()` resolves before the connections have closed, so dropping the database next may still terminate one.
  return new Pool({ connectionString: databaseUrl, max: 2 }).on('error', () => undefined);
}

export async function expireAccessToken(databaseOwner: Pool, residentId: string) {
  await databaseOwner.query('UPDATE sessions SET access_expires_at = now() WHERE resident_id = $1', [residentId]);
}

export async function expireSession(databaseOwner: Pool, residentId: string) {
  await databaseOwner.query('UPDATE sessions SET expires_at = now() WHERE resident_id = $1', [residentId]);
}
