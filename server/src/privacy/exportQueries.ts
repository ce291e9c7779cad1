import { CamelCasePlugin, sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

export interface ExportPhoto {
  objectKey: string;
  fileName: string;
}

export interface ResidentRecords {
  /** Rows by table name. */
  tables: Record<string, unknown[]>;
  photos: ExportPhoto[];
}

/**
 * Selects a resident's rows, by table name. `*` is used where a whole row is the resident's own, so that a new column
 * is exported too. A table that holds a secret, or that co-residents share, names its columns.
 */
function createTableQueries(residentId: string): Record<string, RawBuilder<unknown>> {
  // A property's finances are limited to what the API shows this resident (see properties/access.ts).
  const visibleProperties = sql`(
    SELECT property_id, coalesce(history_start_date, '0001-01-01') AS history_start_date
    FROM occupancies WHERE resident_id = ${residentId} AND active
  ) AS visible_properties`;
  const visibleStatements = sql`
    statements JOIN ${visibleProperties} USING (property_id) WHERE period_end >= history_start_date`;

  return {
    residents: sql`
      SELECT id, full_name, email, phone, created_at, deletion_requested_at FROM residents WHERE id = ${residentId}`,
    occupancies: sql`
      SELECT estates.name AS estate_name, unit_label, currency, occupancies.* FROM occupancies
      JOIN properties ON properties.id = property_id JOIN estates ON estates.id = estate_id
      WHERE resident_id = ${residentId} ORDER BY estates.name, unit_label`,
    issues: sql`SELECT * FROM issues WHERE reporter_id = ${residentId} ORDER BY created_at`,
    issue_events: sql`
      SELECT issue_events.* FROM issue_events JOIN issues ON issues.id = issue_id
      WHERE reporter_id = ${residentId} ORDER BY issues.created_at, at, sequence_number`,
    sos_alerts: sql`SELECT * FROM sos_alerts WHERE resident_id = ${residentId} ORDER BY created_at`,
    sos_requests: sql`SELECT * FROM sos_requests WHERE resident_id = ${residentId} ORDER BY created_at`,
    notice_reads: sql`
      SELECT title AS notice_title, notice_reads.* FROM notice_reads JOIN notices ON notices.id = notice_id
      WHERE resident_id = ${residentId} ORDER BY read_at`,
    device_tokens: sql`SELECT platform, prefs FROM device_tokens WHERE resident_id = ${residentId}`,
    due_reminders: sql`SELECT * FROM due_reminders WHERE resident_id = ${residentId} ORDER BY due_date, stage`,
    sessions: sql`SELECT created_at, expires_at FROM sessions WHERE resident_id = ${residentId} ORDER BY created_at`,
    deletion_requests: sql`SELECT * FROM deletion_requests WHERE resident_id = ${residentId} ORDER BY reference`,
    accounts: sql`SELECT property_id, balance, updated_at FROM accounts JOIN ${visibleProperties} USING (property_id)`,
    levy_charges: sql`
      SELECT id, property_id, description, amount, paid_amount, due_date
      FROM levy_charges JOIN ${visibleProperties} USING (property_id)
      WHERE paid_amount < amount OR due_date >= history_start_date ORDER BY due_date`,
    statements: sql`
      SELECT id, property_id, period_start, period_end, opening_balance, closing_balance, issued_at
      FROM ${visibleStatements} ORDER BY period_end`,
    statement_lines: sql`
      SELECT statement_id, date, description, amount FROM statement_lines
      WHERE statement_id IN (SELECT id FROM ${visibleStatements}) ORDER BY date, sequence_number`,
  };
}

async function listPhotos(database: Database, residentId: string): Promise<ExportPhoto[]> {
  const { rows } = await sql<ExportPhoto>`
    SELECT issue_photos.*, 'photos/' || issue_photos.id || '.jpg' AS file_name
    FROM issue_photos JOIN issues ON issues.id = issue_id
    WHERE reporter_id = ${residentId} ORDER BY issues.created_at, sequence_number
  `.execute(database);
  return rows;
}

/** Reads every table from one snapshot. Photo content is left to getPhotoContent, to bound memory use. */
export function getResidentRecords(database: Database, residentId: string): Promise<ResidentRecords> {
  return database
    .withPlugin(new CamelCasePlugin())
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const photos = await listPhotos(transaction, residentId);
      const tables: ResidentRecords['tables'] = { issue_photos: photos };
      for (const [tableName, query] of Object.entries(createTableQueries(residentId))) {
        tables[tableName] = (await query.execute(transaction)).rows;
      }
      return { tables, photos };
    });
}

export async function getPhotoContent(database: Database, objectKey: string): Promise<Buffer> {
  const { content } = await database
    .selectFrom('media_objects')
    .select('content')
    .where('object_key', '=', objectKey)
    .executeTakeFirstOrThrow();
  return content;
}
