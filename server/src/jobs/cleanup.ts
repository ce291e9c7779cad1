import { sql } from 'kysely';
import type { Database } from '../database/connection';

export async function deleteExpiredRows(database: Database): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where(sql<boolean>`expires_at < now()`)
    .execute();
  await database.deleteFrom('rate_limits').where('expire', '<', String(Date.now())).execute();
  await database
    .deleteFrom('due_reminders')
    .where(sql<boolean>`due_date < current_date - 7`)
    .execute();
}
