import type { Pool } from 'pg';
import { queryRow, runTransaction } from '../connection';
import { insertLevyCharge, insertStatement, recordPayment } from '../finances';
import { findPropertyId } from '../residents';
import { attachStatementPdf } from '../statementPdf';
import type { Command } from './command';

/** Posts the month after the property's latest statement, with one line. */
function postNextStatement(pool: Pool, propertyId: string, description: string, amount: string): Promise<string> {
  return runTransaction(pool, async (transaction) => {
    const period = await queryRow<{ periodStart: string; periodEnd: string; openingBalance: string }>(
      transaction,
      `SELECT (period_end + 1)::text AS "periodStart", closing_balance AS "openingBalance",
         (period_end + 1 + interval '1 month - 1 day')::date::text AS "periodEnd"
       FROM statements WHERE property_id = $1 ORDER BY period_end DESC LIMIT 1`,
      [propertyId],
    );
    const lines = [{ date: period.periodStart, description, amount }];
    await attachStatementPdf(transaction, await insertStatement(transaction, { propertyId, ...period, lines }));
    return `Posted the statement for ${period.periodStart} to ${period.periodEnd}.`;
  });
}

export const financeCommands: Command[] = [
  {
    name: 'post-statement',
    parameterNames: ['unit', 'line description', 'line amount'],
    run: async (backOffice, unitLabel, description, amount) =>
      postNextStatement(backOffice, await findPropertyId(backOffice, unitLabel), description, amount),
  },
  {
    name: 'post-levy',
    parameterNames: ['unit', 'description', 'amount', 'due date'],
    run: (backOffice, unitLabel, description, amount, dueDate) =>
      runTransaction(backOffice, async (transaction) => {
        const propertyId = await findPropertyId(transaction, unitLabel);
        await insertLevyCharge(transaction, { propertyId, description, amount, dueDate });
        await transaction.query('UPDATE accounts SET balance = balance + $2 WHERE property_id = $1', [
          propertyId,
          amount,
        ]);
        return `Charged ${amount} to ${unitLabel}.`;
      }),
  },
  {
    name: 'record-payment',
    parameterNames: ['unit', 'amount'],
    run: async (backOffice, unitLabel, amount) => {
      await recordPayment(backOffice, await findPropertyId(backOffice, unitLabel), amount);
      return `Recorded a payment of ${amount} for ${unitLabel}.`;
    },
  },
];
