import { z } from 'zod';
import { idSchema, moneySchema } from '../http/schemas';

const estateSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    securityPhone: z.string(),
    timezone: z.string(),
    currency: z.string(),
    officePhone: z.string().nullable(),
    officeEmail: z.string().nullable(),
    bankName: z.string().nullable(),
    bankAccountName: z.string().nullable(),
    bankAccountNumber: z.string().nullable(),
    bankBranchCode: z.string().nullable(),
  })
  .meta({ id: 'Estate' });
export type Estate = z.infer<typeof estateSchema>;

export const propertySchema = z
  .object({
    id: idSchema,
    estateId: idSchema,
    unitLabel: z.string(),
    role: z.enum(['owner', 'tenant']),
    paymentReference: z.string().nullable(),
    balance: moneySchema.nullable(),
    overdueAmount: moneySchema,
    estate: estateSchema,
  })
  .meta({ id: 'Property' });
export type Property = z.infer<typeof propertySchema>;
