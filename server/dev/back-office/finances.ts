import type { Pool } from 'pg';
import { queryId, runTransaction, type BackOffice } from './connection';

export interface LevyChargeInput {
  propertyId: string;
  amount: string;
  dueDate: string;
  description?: string;
  paidAmount?: string;
}

export interface StatementLineInput {
  date: string;
  description: string;
  amount: string;
}

export interface StatementInput {
  propertyId: string;
  periodStart: string;
  periodEnd: string;
  openingBalance?: string;
  /** Defaults to the opening balance plus the lines. */
  closingBalance?: string;
  issuedAt?: string;
  lines?: StatementLineInput[];
}

export async function setBalance(backOffice: BackOffice, propertyId: string, balance: string): Promise<void> {
  await backOffice.query(
    `INSERT INTO accounts (property_id, balance) VALUES ($1, $2)
     ON CONFLICT (property_id) DO UPDATE SET balance = excluded.balance`,
    [propertyId, balance],
  );
}

export function insertLevyCharge(backOffice: BackOffice, levy: LevyChargeInput): Promise<string> {
  return queryId(
    backOffice,
    `INSERT INTO levy_charges (property_id, description, amount, due_date, paid_amount)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [levy.propertyId, levy.description ?? 'Monthly levy', levy.amount, levy.dueDate, levy.paidAmount ?? '0'],
  );
}

/** Lowers the balance by `amount` and allocates it to the unpaid levies, oldest first. */
export function recordPayment(pool: Pool, propertyId: string, amount: string): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await transaction.query('UPDATE accounts SET balance = balance - $2 WHERE property_id = $1', [propertyId, amount]);
    await transaction.query(
      `WITH unpaid AS (
         SELECT id, sum(amount - paid_amount) OVER (ORDER BY due_date, id) - (amount - paid_amount) AS earlier_total
         FROM levy_charges WHERE property_id = $1 AND paid_amount < amount
       )
       UPDATE levy_charges SET paid_amount = least(amount, paid_amount + $2 - earlier_total)
       FROM unpaid WHERE unpaid.id = levy_charges.id AND earlier_total < $2`,
      [propertyId, amount],
    );
  });
}

export function insertStatement(backOffice: BackOffice, statement: StatementInput): Promise<string> {
  return queryId(
    backOffice,
    `WITH line AS (
       SELECT * FROM json_to_recordset($7) AS line (date date, description text, amount numeric)
     ), statement AS (
       INSERT INTO statements (property_id, period_start, period_end, opening_balance, closing_balance, issued_at)
       SELECT $1, $2, $3, $4::numeric, coalesce($5, $4::numeric + coalesce(sum(amount), 0)), coalesce($6, now())
       FROM line RETURNING id
     ), inserted_line AS (
       INSERT INTO statement_lines (statement_id, date, description, amount)
       SELECT statement.id, date, description, amount FROM statement, line
     )
     SELECT id FROM statement`,
    [
      statement.propertyId,
      statement.periodStart,
      statement.periodEnd,
      statement.openingBalance ?? '0',
      statement.closingBalance,
      statement.issuedAt,
      JSON.stringify(statement.lines ?? []),
    ],
  );
}
