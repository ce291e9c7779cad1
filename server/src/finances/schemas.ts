import { z } from 'zod';
import { pageQuerySchema } from '../http/pagination';
import { dateSchema, idSchema, moneySchema, timestampSchema } from '../http/schemas';

export const propertyPageQuerySchema = pageQuerySchema.extend({ propertyId: idSchema });
export const dateSortKeySchema = z.tuple([dateSchema, idSchema]);

export const accountSchema = z
  .object({
    propertyId: idSchema,
    balance: moneySchema.nullable().meta({ description: 'Positive means owing. Null if there is no account.' }),
    outstandingAmount: moneySchema,
    overdueAmount: moneySchema,
    nextDueDate: dateSchema.nullable().meta({ description: 'The first unpaid due date from today on.' }),
    nextDueAmount: moneySchema.nullable(),
    updatedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const levySchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    description: z.string(),
    amount: moneySchema,
    paidAmount: moneySchema,
    outstandingAmount: moneySchema,
    dueDate: dateSchema,
    status: z.enum(['due', 'partial', 'paid', 'overdue']),
  })
  .meta({ id: 'Levy' });
export type Levy = z.infer<typeof levySchema>;

export const statementSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    periodStart: dateSchema,
    periodEnd: dateSchema,
    openingBalance: moneySchema,
    closingBalance: moneySchema,
    pdfKey: z.string().nullable().meta({ description: 'Null unless the PDF is stored.' }),
    issuedAt: timestampSchema,
  })
  .meta({ id: 'Statement' });
export type Statement = z.infer<typeof statementSchema>;

export const statementLineSchema = z
  .object({
    id: idSchema,
    statementId: idSchema,
    date: dateSchema,
    description: z.string(),
    amount: moneySchema,
    runningBalance: moneySchema,
  })
  .meta({ id: 'StatementLine' });
export type StatementLine = z.infer<typeof statementLineSchema>;

export const statementDetailSchema = z
  .object({
    ...statementSchema.shape,
    chargesAmount: moneySchema,
    paymentsAmount: moneySchema.meta({ description: 'The sum of the negative lines: zero or negative.' }),
    discrepancyAmount: moneySchema.meta({ description: 'closingBalance minus openingBalance minus every line.' }),
    lines: z.array(statementLineSchema),
  })
  .meta({ id: 'StatementDetail' });
export type StatementDetail = z.infer<typeof statementDetailSchema>;
