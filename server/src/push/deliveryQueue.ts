import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

/**
 * A SELECT that queues one deliver_push job per row of `deliveries`, whose only column is a Delivery as JSON.
 * Each device has its own job, so a failure neither delays nor repeats the others.
 */
export function addDeliveryJobs(deliveries: RawBuilder<unknown>, delaySeconds = 0): RawBuilder<unknown> {
  return sql`
    SELECT add_push_job('deliver_push', payload, now() + make_interval(secs => ${delaySeconds}))
    FROM (${deliveries}) AS deliveries (payload)`;
}

/** Runs a statement that may queue tens of thousands of jobs, which can exceed the pool's statement timeout. */
export function runBulkStatement(database: Database, statement: RawBuilder<unknown>): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await sql`SET LOCAL statement_timeout = '5min'`.execute(transaction);
    await statement.execute(transaction);
  });
}
