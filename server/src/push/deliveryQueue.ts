import { sql, type RawBuilder } from 'kysely';

/**
 * A SELECT that queues one deliver_push job per row of `deliveries`, whose only column is a Delivery as JSON.
 * Each device has its own job, so a failure neither delays nor repeats the others.
 */
export function addDeliveryJobs(deliveries: RawBuilder<unknown>, delaySeconds = 0): RawBuilder<unknown> {
  return sql`
    SELECT add_push_job('deliver_push', payload, now() + make_interval(secs => ${delaySeconds}))
    FROM (${deliveries}) AS deliveries (payload)`;
}
