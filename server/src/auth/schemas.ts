import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from '../http/schemas';

export const credentialsSchema = z
  .object({ email: textSchema.trim().min(1).max(254), password: textSchema.min(1).max(1024) })
  .meta({ id: 'Credentials' });
export type Credentials = z.infer<typeof credentialsSchema>;

const MIN_PASSWORD_LENGTH = 10;
/** bcrypt ignores every byte after the 72nd. */
const MAX_PASSWORD_BYTE_COUNT = 72;

export const passwordChangeSchema = z
  .object({
    currentPassword: credentialsSchema.shape.password,
    newPassword: textSchema
      .refine((password) => [...password].length >= MIN_PASSWORD_LENGTH, 'too_small')
      .refine((password) => Buffer.byteLength(password) <= MAX_PASSWORD_BYTE_COUNT, 'too_big')
      .meta({ description: `From ${MIN_PASSWORD_LENGTH} characters to ${MAX_PASSWORD_BYTE_COUNT} bytes of UTF-8.` }),
  })
  .meta({ id: 'PasswordChange' });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(256) });

export const accountStatusBodySchema = z.object({ residentId: idSchema });

export const accountStatusSchema = z.object({ isDeleted: z.boolean() }).meta({ id: 'AccountStatus' });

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
