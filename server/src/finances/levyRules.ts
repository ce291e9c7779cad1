import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Levy } from './schemas';

// SQL fragments over levy_charges: the single definition of "unpaid", "outstanding" and a levy's status.

/** Matches the predicate of levy_charges_unpaid_index. */
export const IS_UNPAID = sql<boolean>`paid_amount < amount`;

export const OUTSTANDING_AMOUNT = sql<string>`greatest(amount - paid_amount, 0.00)`;

/** Today's date in `timezone`, by the server's clock. */
export function getEstateDate(timezone: string | Expression<unknown>): RawBuilder<string> {
  return sql`(${new Date().toISOString()}::timestamptz AT TIME ZONE ${timezone})::date`;
}

export function sumOutstandingAmount(filter: Expression<unknown> = sql`true`): RawBuilder<string> {
  return sql`coalesce(sum(${OUTSTANDING_AMOUNT}) FILTER (WHERE ${filter}), 0.00)`;
}

export function deriveLevyStatus(today: Expression<string>): RawBuilder<Levy['status']> {
  return sql`CASE
    WHEN NOT ${IS_UNPAID} THEN 'paid'
    WHEN due_date < ${today} THEN 'overdue'
    WHEN paid_amount > 0 THEN 'partial'
    ELSE 'due'
  END`;
}
