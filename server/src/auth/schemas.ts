import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from '../http/schemas';

export const credentialsSchema = z
  .object({ email: textSchema.trim().min(1).max(254), password: textSchema.min(1).max(1024) })
  .meta({ id: 'Credentials' });
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(256) });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const residentSchema = z
  .object({
    id: idSchema,
    fullName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    createdAt: timestampSchema,
    deletionRequestedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Resident' });
export type Resident = z.infer<typeof residentSchema>;
