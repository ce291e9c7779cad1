import { z } from 'zod';
import { idSchema } from '../http/schemas';

const pushTargetSchema = z
  .object({
    kind: z.enum(['statement', 'notice', 'issue', 'reminder', 'sos']),
    recordId: idSchema,
    estateId: idSchema,
    propertyId: idSchema,
  })
  .meta({ id: 'PushTarget', description: 'The record that the app opens.' });

export const pushMessageSchema = z
  .object({ title: z.string(), body: z.string(), target: pushTargetSchema })
  .meta({ id: 'PushMessage', description: 'A notification, which reaches the app through APNs or FCM.' });

export type PushTarget = z.infer<typeof pushTargetSchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;
export type PushKind = PushTarget['kind'];
