import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { createPage, parseCursor, type Page, type PageQuery } from '../http/pagination';
import type { Occupancy } from '../properties/access';
import { dateSortKeySchema, type Statement, type StatementDetail } from './schemas';

const STATEMENT_COLUMNS = sql`
  id, property_id AS "propertyId", period_start AS "periodStart", period_end AS "periodEnd",
  opening_balance AS "openingBalance", closing_balance AS "closingBalance", issued_at AS "issuedAt",
  (SELECT object_key FROM media_objects WHERE object_key = pdf_key) AS "pdfKey"`;

export async function listStatements(
  database: Database,
  { propertyId, historyStartDate }: Occupancy,
  { cursor, limit }: PageQuery,
): Promise<Page<Statement>> {
  const sortKey = parseCursor(cursor, dateSortKeySchema);
  const { rows } = await sql<Statement>`
    SELECT ${STATEMENT_COLUMNS} FROM statements
    WHERE property_id = ${propertyId} AND period_end >= ${historyStartDate}
      AND ${sortKey ? sql`(period_end, id) < (${sortKey[0]}, ${sortKey[1]})` : sql`true`}
    ORDER BY period_end DESC, id DESC
    LIMIT ${limit + 1}
  `.execute(database);
  return createPage(rows, limit, ({ periodEnd, id }) => [periodEnd, id]);
}

export async function findStatementDetail(
  database: Database,
  statementId: string,
): Promise<StatementDetail | undefined> {
  // Amounts inside JSON are cast to text, because JSON numbers would be parsed as floats.
  const { rows } = await sql<StatementDetail>`
    SELECT ${STATEMENT_COLUMNS}, totals.*
    FROM statements, LATERAL (
      SELECT coalesce(sum(amount) FILTER (WHERE amount > 0), 0.00) AS "chargesAmount",
        coalesce(sum(amount) FILTER (WHERE amount < 0), 0.00) AS "paymentsAmount",
        closing_balance - opening_balance - coalesce(sum(amount), 0) AS "discrepancyAmount",
        coalesce(json_agg(json_build_object(
          'id', line.id, 'statementId', statement_id, 'date', date, 'description', description,
          'amount', amount::text, 'runningBalance', (opening_balance + running_total)::text
        ) ORDER BY date, sequence_number), '[]') AS lines
      FROM (
        SELECT *, sum(amount) OVER (ORDER BY date, sequence_number ROWS UNBOUNDED PRECEDING) AS running_total
        FROM statement_lines WHERE statement_id = statements.id
      ) AS line
    ) AS totals
    WHERE id = ${statementId}
  `.execute(database);
  return rows[0];
}

export function findStatementPdf(
  database: Database,
  statementId: string,
): Promise<{ propertyId: string; periodEnd: string; content: Buffer } | undefined> {
  return database
    .selectFrom('statements')
    .innerJoin('media_objects', 'object_key', 'pdf_key')
    .select(['property_id as propertyId', 'period_end as periodEnd', 'content'])
    .where('id', '=', statementId)
    .executeTakeFirst();
}
