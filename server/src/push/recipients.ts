import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { NotificationPreferences } from '../devices/schemas';
import { IS_UNPAID } from '../finances/levyRules';
import type { PushEvent } from './pushEvent';
import type { PushKind } from './schemas';
import type { PushDevice } from './pushSender';
import { countDaysUntilDue, deriveReminderStage } from './reminderRules';

/** A device that should get an event now, with what its message says. */
export interface Recipient extends PushDevice {
  deviceId: string;
  recordId: string;
  propertyId: string;
  estateId: string;
  unitLabel: string;
  estateName: string;
  /** The title of the notice or the issue. */
  subject: string;
  /** The issue's current status or `comment`, or the number of days until a levy is due. */
  variant: string;
}

const PREFERENCE_BY_KIND: Record<PushKind, keyof NotificationPreferences | undefined> = {
  statement: 'statements',
  notice: 'notices',
  issue: 'issues',
  reminder: 'reminders',
  sos: undefined,
};

/** A condition on device_tokens. */
export function isPreferenceOn(kind: PushKind): RawBuilder<boolean> {
  const preference = PREFERENCE_BY_KIND[kind];
  return preference ? sql`device_tokens.prefs -> ${preference}::text = 'true'` : sql`true`;
}

/** Selects (resident_id, property_id, record_id, subject, variant), and no row once the event no longer applies. */
function selectAudience(event: PushEvent): RawBuilder<unknown> {
  switch (event.kind) {
    case 'statement':
      return sql`
        SELECT resident_id, property_id, id, '', '' FROM statements JOIN occupancies USING (property_id)
        WHERE id = ${event.id} AND active AND period_end >= coalesce(history_start_date, '-infinity')`;
    case 'notice':
      return sql`
        SELECT resident_id, property_id, notices.id, title, ''
        FROM notices JOIN properties USING (estate_id) JOIN occupancies ON property_id = properties.id
        WHERE notices.id = ${event.id} AND active AND posted_at <= now() AND coalesce(expires_at, 'infinity') > now()`;
    case 'issue':
      return sql`
        SELECT resident_id, property_id, issues.id, title, CASE kind WHEN 'status' THEN issues.status::text ELSE 'comment' END
        FROM issue_events JOIN issues ON issues.id = issue_id JOIN occupancies USING (property_id)
        WHERE issue_events.id = ${event.id} AND active AND resident_id = reporter_id`;
    case 'reminder':
      return sql`
        SELECT resident_id, property_id, levy_charges.id, '', ${countDaysUntilDue()}::text
        FROM levy_charges JOIN occupancies USING (property_id)
        JOIN properties ON properties.id = property_id JOIN estates ON estates.id = estate_id
        WHERE levy_charges.id = ${event.id} AND active AND ${IS_UNPAID} AND ${deriveReminderStage()} = ${event.stage}`;
    case 'sos':
      return sql`
        SELECT resident_id, property_id, id, '', '' FROM sos_alerts WHERE id = ${event.id} AND status = ${event.status}`;
  }
}

/** One row per device, although a resident may have several properties in a notice's estate. */
export function selectRecipients(
  event: PushEvent,
  deviceFilter: RawBuilder<boolean> = sql`true`,
): RawBuilder<Recipient> {
  return sql`
    SELECT DISTINCT ON (device_tokens.id) device_tokens.id AS "deviceId", token, platform, record_id AS "recordId",
      property_id AS "propertyId", estate_id AS "estateId", unit_label AS "unitLabel", estates.name AS "estateName",
      subject, variant
    FROM (${selectAudience(event)}) AS audience (resident_id, property_id, record_id, subject, variant)
    JOIN device_tokens USING (resident_id)
    JOIN properties ON properties.id = property_id
    JOIN estates ON estates.id = estate_id
    WHERE ${isPreferenceOn(event.kind)} AND ${deviceFilter}
    ORDER BY device_tokens.id, unit_label`;
}

export async function findRecipient(
  database: Database,
  event: PushEvent,
  deviceId: string,
): Promise<Recipient | undefined> {
  const { rows } = await selectRecipients(event, sql`device_tokens.id = ${deviceId}`).execute(database);
  return rows[0];
}
