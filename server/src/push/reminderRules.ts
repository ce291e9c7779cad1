import { sql, type RawBuilder } from 'kysely';
import { getEstateDate } from '../finances/levyRules';

// SQL fragments over levy_charges joined to estates.

export const REMINDER_LEAD_DAYS = 3;
const REMINDER_START_TIME = '09:00';

export function countDaysUntilDue(): RawBuilder<number> {
  return sql`(levy_charges.due_date - ${getEstateDate(sql.ref('estates.timezone'))})`;
}

/** The one reminder that applies today, or NULL. A missed `upcoming` reminder applies until the due date. */
export function deriveReminderStage(): RawBuilder<'upcoming' | 'due' | null> {
  const dayCount = countDaysUntilDue();
  return sql`(CASE
    WHEN ${dayCount} = 0 THEN 'due'
    WHEN ${dayCount} BETWEEN 1 AND ${REMINDER_LEAD_DAYS} THEN 'upcoming'
  END)::reminder_stage`;
}

export function isPastReminderTime(): RawBuilder<boolean> {
  return sql`(${new Date().toISOString()}::timestamptz AT TIME ZONE estates.timezone)::time >= ${REMINDER_START_TIME}`;
}
