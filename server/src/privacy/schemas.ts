import { z } from 'zod';
import { dateSchema, timestampSchema } from '../http/schemas';

export const deletionRequestSchema = z
  .object({
    reference: z.int().meta({ description: 'The number that the resident quotes to the estate office.' }),
    status: z.enum(['pending', 'cancelled', 'declined', 'completed']),
    requestedAt: timestampSchema,
    dueDate: dateSchema,
    closedAt: timestampSchema.nullable(),
    declineReason: z.string().nullable(),
  })
  .meta({ id: 'DeletionRequest' });
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const latestDeletionRequestSchema = z.union([deletionRequestSchema, z.null()]);

/** Accepts any text, so that the page can report an invalid field in HTML. */
export const deleteAccountFormSchema = z.object({ email: z.string().default(''), password: z.string().default('') });
export type DeleteAccountForm = z.infer<typeof deleteAccountFormSchema>;
