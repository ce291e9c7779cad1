import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { getEstateDate, IS_UNPAID } from '../finances/levyRules';
import { addDeliveryJobs } from './deliveryQueue';
import { isPreferenceOn } from './recipients';
import { deriveReminderStage, isPastReminderTime, REMINDER_LEAD_DAYS } from './reminderRules';

/** Records each reminder that applies now and queues its deliveries in one statement, so it is safe to repeat. */
export async function queueDueReminders(database: Database): Promise<void> {
  // Every estate's date is within a day of UTC's. These bounds let the query use levy_charges_due_date_index.
  const utcDate = getEstateDate('UTC');
  const stage = deriveReminderStage();
  await sql`
    WITH new_reminders AS (
      INSERT INTO due_reminders (levy_charge_id, resident_id, due_date, stage)
      SELECT levy_charges.id, resident_id, due_date, ${stage}
      FROM levy_charges JOIN occupancies USING (property_id)
      JOIN properties ON properties.id = property_id JOIN estates ON estates.id = estate_id
      WHERE due_date BETWEEN ${utcDate} - 1 AND ${utcDate} + ${REMINDER_LEAD_DAYS + 1}::integer
        AND ${IS_UNPAID} AND active AND ${stage} IS NOT NULL AND ${isPastReminderTime()}
        AND EXISTS (SELECT FROM device_tokens WHERE resident_id = occupancies.resident_id AND ${isPreferenceOn('reminder')})
      -- One order for every instance, so that concurrent runs cannot deadlock.
      ORDER BY levy_charges.id, resident_id
      ON CONFLICT DO NOTHING
      RETURNING levy_charge_id, resident_id, stage
    )
    ${addDeliveryJobs(sql`
      SELECT json_build_object(
        'event', json_build_object('kind', 'reminder', 'id', levy_charge_id, 'stage', stage),
        'deviceId', device_tokens.id
      )
      FROM new_reminders JOIN device_tokens USING (resident_id) WHERE ${isPreferenceOn('reminder')}
    `)}
  `.execute(database);
}
