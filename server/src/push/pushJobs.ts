import { sql } from 'kysely';
import type { Context } from '../context';
import { deleteDevice } from '../devices/queries';
import { addDeliveryJobs } from './deliveryQueue';
import { composeMessage } from './messages';
import { deliverySchema, fanOutSchema, type Delivery } from './pushEvent';
import type { SendResult } from './pushSender';
import { findRecipient, selectRecipients } from './recipients';

// The delay doubles from 10 seconds, so the last retry comes about 6 hours after the first attempt.
const FIRST_RETRY_DELAY_SECONDS = 10;
export const MAX_RETRY_COUNT = 11;

/** Turns an event that a trigger queued into one delivery per device. */
export async function fanOutPush({ database, bulkDatabase }: Context, payload: unknown): Promise<void> {
  const { event } = fanOutSchema.parse(payload);
  const deliveries = sql`
    SELECT json_build_object('event', ${JSON.stringify(event)}::json, 'deviceId', "deviceId")
    FROM (${selectRecipients(event)}) AS recipients`;
  // A notice reaches a whole estate, and any other event one property.
  await addDeliveryJobs(deliveries).execute(event.kind === 'notice' ? bulkDatabase : database);
}

/** Queues a new job rather than failing this one, because graphile-worker's own backoff cannot honour Retry-After. */
async function scheduleRetry({ database }: Context, delivery: Delivery, retryAfterSeconds = 0): Promise<void> {
  const delaySeconds = Math.max(FIRST_RETRY_DELAY_SECONDS * 2 ** delivery.retryCount, retryAfterSeconds);
  const nextDelivery: Delivery = { ...delivery, retryCount: delivery.retryCount + 1 };
  await addDeliveryJobs(sql`SELECT ${JSON.stringify(nextDelivery)}::json`, delaySeconds).execute(database);
}

/** Checks the record, the resident's access and the preference again, since the job may have waited. */
export async function deliverPush(context: Context, payload: unknown): Promise<void> {
  const { database, logger, pushSender } = context;
  const delivery = deliverySchema.parse(payload);
  const recipient = await findRecipient(database, delivery.event, delivery.deviceId);
  if (!recipient) return;

  const { token, platform } = recipient;
  const result = await pushSender
    .send({ token, platform }, composeMessage(delivery.event, recipient))
    .catch((error: unknown): SendResult => ({ outcome: 'retry', reason: String(error) }));

  if (result.outcome === 'unregistered') await deleteDevice(database, delivery.deviceId);
  if (!('reason' in result)) return;

  const willRetry = result.outcome === 'retry' && delivery.retryCount < MAX_RETRY_COUNT;
  logger.warn({ platform, kind: delivery.event.kind, reason: result.reason, willRetry }, 'push not delivered');
  if (willRetry) await scheduleRetry(context, delivery, result.retryAfterSeconds);
}
