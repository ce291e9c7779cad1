import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { idSchema } from '../http/schemas';

const payloadSchema = z.object({ alertId: idSchema });

/** Notifies security again if the alert is still unacknowledged. notify_security schedules the next run. */
export async function repeatSosNotification(database: Database, payload: unknown): Promise<void> {
  const { alertId } = payloadSchema.parse(payload);
  await sql`SELECT notify_security(sos_alerts) FROM sos_alerts WHERE id = ${alertId} AND status = 'sent'`.execute(
    database,
  );
}
