import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { idSchema } from '../http/schemas';
import { IS_CURRENT_NOTICE } from '../notices/queries';

const jobPayloadSchema = z.object({ noticeId: idSchema });

/** The job that notify_notice queues for the `posted_at` of a future-dated notice. */
export async function publishScheduledNotice(database: Database, payload: unknown): Promise<void> {
  await sql`
    SELECT publish_change('notices', jsonb_build_object('estateId', estate_id))
    FROM notices WHERE id = ${jobPayloadSchema.parse(payload).noticeId} AND ${IS_CURRENT_NOTICE}
  `.execute(database);
}
