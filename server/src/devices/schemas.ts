import { z } from 'zod';

const preferencesSchema = z
  .object({ statements: z.boolean(), notices: z.boolean(), issues: z.boolean(), reminders: z.boolean() })
  .meta({ id: 'NotificationPreferences' });

export const deviceSchema = z
  .object({
    token: z
      .string()
      .max(1024)
      .regex(/^[\x21-\x7e]+$/)
      .meta({ description: 'The native APNs or FCM token.' }),
    platform: z.enum(['ios', 'android']),
    prefs: preferencesSchema,
  })
  .meta({ id: 'Device' });

export type NotificationPreferences = z.infer<typeof preferencesSchema>;
export type Device = z.infer<typeof deviceSchema>;
