import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import { ProblemError } from '../http/problems';
import type { Device } from './schemas';

/** Makes `token` the session's only token, taking it from whoever registered it before. */
export function saveDevice(database: Database, session: Session, { token, platform, prefs }: Device): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // The lock orders this write against a concurrent sign-out or registration.
    const lockedSession = await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', session.id)
      .where('resident_id', '=', session.residentId)
      .forUpdate()
      .executeTakeFirst();
    if (!lockedSession) throw new ProblemError('invalid_token');

    const columns = { resident_id: session.residentId, session_id: session.id, platform, prefs };
    await transaction
      .deleteFrom('device_tokens')
      .where('session_id', '=', session.id)
      .where('token', '<>', token)
      .execute();
    await transaction
      .insertInto('device_tokens')
      .values({ token, ...columns })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(columns))
      .execute();
  });
}

export async function deleteDevice(database: Database, deviceId: string): Promise<void> {
  await database.deleteFrom('device_tokens').where('id', '=', deviceId).execute();
}
