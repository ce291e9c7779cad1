import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/schemas';

export const sosAlertSchema = z
  .object({
    id: idSchema,
    clientId: idSchema.meta({ description: 'Of the latest request for this alert.' }),
    propertyId: idSchema,
    status: z.enum(['sent', 'acknowledged', 'resolved', 'cancelled']),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    locatedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    triggeredAt: timestampSchema.meta({ description: 'When the resident raised the latest request.' }),
    sentAt: timestampSchema.meta({ description: 'When the latest request reached the server.' }),
    acknowledgedAt: timestampSchema.nullable(),
    closedAt: timestampSchema.nullable().meta({ description: 'When the alert was resolved or cancelled.' }),
  })
  .meta({ id: 'SosAlert' });
export type SosAlert = z.infer<typeof sosAlertSchema>;

export const latestSosAlertSchema = z.object({ alert: z.union([sosAlertSchema, z.null()]) }).meta({
  id: 'LatestSosAlert',
});

// An invalid optional value is dropped, because a refusal would lose the alert.
function createLenientNumberSchema(minimum: number, maximum?: number): z.ZodType<number | undefined> {
  return z
    .number()
    .min(minimum)
    .max(maximum ?? Number.MAX_VALUE)
    .optional()
    .catch(undefined)
    .meta({ type: 'number', description: 'Dropped if invalid or out of range.' });
}

const lenientTimestampSchema = timestampSchema
  .optional()
  .catch(undefined)
  .meta({ type: 'string', description: "ISO 8601 in UTC. The server's time if absent, invalid or in the future." });

export const sosLocationSchema = z
  .object({
    lat: createLenientNumberSchema(-90, 90),
    lng: createLenientNumberSchema(-180, 180),
    accuracyM: createLenientNumberSchema(0),
    locatedAt: lenientTimestampSchema,
  })
  .meta({ id: 'SosLocation' });
export type SosLocation = z.infer<typeof sosLocationSchema>;

const cancelledClientIdsSchema = z
  .array(idSchema)
  .optional()
  .catch(undefined)
  .meta({
    type: 'array',
    items: { type: 'string', format: 'uuid' },
    description: 'Earlier requests that the resident has cancelled, which may still be in transit. Dropped if invalid.',
  });

export const sosRequestSchema = z
  .object({
    clientId: idSchema,
    propertyId: idSchema,
    triggeredAt: lenientTimestampSchema,
    cancelledClientIds: cancelledClientIdsSchema,
    ...sosLocationSchema.shape,
  })
  .meta({ id: 'SosRequest' });
export type SosRequest = z.infer<typeof sosRequestSchema>;
