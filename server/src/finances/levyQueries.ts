import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { createPage, parseCursor, type Page, type PageQuery } from '../http/pagination';
import { requireRecord } from '../http/problems';
import type { Occupancy } from '../properties/access';
import { deriveLevyStatus, getEstateDate, IS_UNPAID, OUTSTANDING_AMOUNT, sumOutstandingAmount } from './levyRules';
import { dateSortKeySchema, type Account, type Levy } from './schemas';

/** One statement, so that the balance and the levy totals come from one snapshot. */
export async function getAccount(database: Database, { propertyId, timezone }: Occupancy): Promise<Account> {
  const today = getEstateDate(timezone);
  const { rows } = await sql<Account>`
    WITH unpaid AS (
      SELECT amount, paid_amount, due_date, min(due_date) FILTER (WHERE due_date >= ${today}) OVER () AS next_due_date
      FROM levy_charges WHERE property_id = ${propertyId} AND ${IS_UNPAID}
    ), totals AS (
      SELECT ${sumOutstandingAmount()} AS "outstandingAmount",
        ${sumOutstandingAmount(sql`due_date < ${today}`)} AS "overdueAmount",
        min(next_due_date) AS "nextDueDate",
        nullif(${sumOutstandingAmount(sql`due_date = next_due_date`)}, 0) AS "nextDueAmount"
      FROM unpaid
    )
    SELECT ${propertyId}::uuid AS "propertyId", balance, totals.*, updated_at AS "updatedAt"
    FROM totals LEFT JOIN accounts ON property_id = ${propertyId}
  `.execute(database);
  return requireRecord(rows[0]);
}

/** The first page holds every unpaid levy, oldest first. Paid levies follow, newest first, `limit` to a page. */
export async function listLevies(
  database: Database,
  { propertyId, timezone, historyStartDate }: Occupancy,
  { cursor, limit }: PageQuery,
): Promise<Page<Levy>> {
  const sortKey = parseCursor(cursor, dateSortKeySchema);
  const levies = sql`
    SELECT id, property_id AS "propertyId", description, amount, paid_amount AS "paidAmount", due_date AS "dueDate",
      ${OUTSTANDING_AMOUNT} AS "outstandingAmount", ${deriveLevyStatus(getEstateDate(timezone))} AS status
    FROM levy_charges WHERE property_id = ${propertyId}`;

  // One statement for both groups, so that a levy paid meanwhile appears exactly once.
  const { rows } = await sql<Levy>`
    (${levies} AND ${sortKey ? sql`false` : IS_UNPAID} ORDER BY due_date, id)
    UNION ALL (
      ${levies} AND NOT ${IS_UNPAID} AND due_date >= ${historyStartDate}
        AND ${sortKey ? sql`(due_date, id) < (${sortKey[0]}, ${sortKey[1]})` : sql`true`}
      ORDER BY due_date DESC, id DESC
      LIMIT ${limit + 1}
    )
  `.execute(database);

  const unpaidRows = rows.filter(({ status }) => status !== 'paid');
  const paidRows = rows.filter(({ status }) => status === 'paid');
  const paidPage = createPage(paidRows, limit, ({ dueDate, id }) => [dueDate, id]);
  return { items: [...unpaidRows, ...paidPage.items], nextCursor: paidPage.nextCursor };
}
