import { z } from 'zod';
import { idSchema } from '../http/schemas';

/** What happened. `id` names a statement, a notice, an issue event, a levy charge or an SOS alert. */
const pushEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['statement', 'notice', 'issue']), id: idSchema }),
  z.object({ kind: z.literal('reminder'), id: idSchema, stage: z.enum(['upcoming', 'due']) }),
  z.object({ kind: z.literal('sos'), id: idSchema, status: z.enum(['acknowledged', 'resolved', 'cancelled']) }),
]);

/** The payload of a fan_out_push job. */
export const fanOutSchema = z.object({ event: pushEventSchema });

/** The payload of a deliver_push job: one event for one device. */
export const deliverySchema = z.object({ event: pushEventSchema, deviceId: idSchema, retryCount: z.int().default(0) });

export type PushEvent = z.infer<typeof pushEventSchema>;
export type Delivery = z.infer<typeof deliverySchema>;
