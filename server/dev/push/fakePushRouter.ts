import { Router } from 'express';
import { sql } from 'kysely';
import type { Database } from '../../src/database/connection';
import type { PushTarget } from '../../src/push/schemas';
import type { FakePushSender } from './FakePushSender';

// Short, because the server waits for open requests when it shuts down.
const POLL_TIMEOUT_MS = 2000;

async function findLatestTarget(database: Database, token: string, kind: string): Promise<PushTarget | undefined> {
  const { rows } = await sql<PushTarget>`
    SELECT kind, record_id AS "recordId", estate_id AS "estateId", properties.id AS "propertyId"
    FROM device_tokens JOIN occupancies USING (resident_id) JOIN properties ON properties.id = property_id,
    LATERAL (
      SELECT 'statement', id, issued_at FROM statements WHERE property_id = properties.id
      UNION ALL SELECT 'notice', id, posted_at FROM notices WHERE estate_id = properties.estate_id AND posted_at <= now()
      UNION ALL SELECT 'issue', id, created_at FROM issues WHERE property_id = properties.id AND reporter_id = resident_id
      UNION ALL SELECT 'reminder', id, due_date FROM levy_charges WHERE property_id = properties.id
      -- An SOS message opens the SOS tab, whatever its id.
      UNION ALL SELECT 'sos', properties.id, now()
    ) AS record (kind, record_id, sort_time)
    WHERE token = ${token} AND active AND kind = ${kind}
    ORDER BY sort_time DESC LIMIT 1
  `.execute(database);
  return rows[0];
}

/** The routes that the app's FakePushGateway calls. */
export function createFakePushRouter(pushSender: FakePushSender, database: Database): Router {
  return Router()
    .get('/dev/push/:token/messages', async ({ params }, response) => {
      await pushSender.waitForMessage(params.token, AbortSignal.timeout(POLL_TIMEOUT_MS));
      const messages = response.closed ? [] : pushSender.takeMessages(params.token);
      response.set({ 'Cache-Control': 'no-store', Connection: 'close' }).json(messages);
    })
    .get('/dev/push/:token/targets/:kind', async ({ params }, response) => {
      const target = await findLatestTarget(database, params.token, params.kind);
      response
        .set('Cache-Control', 'no-store')
        .status(target ? 200 : 404)
        .json(target);
    });
}
