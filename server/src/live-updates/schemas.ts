import { z } from 'zod';

const topicSchema = z
  .enum(['account', 'levies', 'statements', 'issues', 'notices', 'sos', 'properties', 'resident', 'deletionRequest'])
  .meta({ id: 'ChangeTopic' });
export type Topic = z.infer<typeof topicSchema>;

/** A change reaches the streams that match every id that it holds. */
const audienceSchema = z.object({
  sessionId: z.string().optional(),
  residentId: z.string().optional(),
  propertyId: z.string().optional(),
  estateId: z.string().optional(),
});
export type Audience = z.infer<typeof audienceSchema>;

/** The payload of publish_change. The topic `access` means that a session or its occupancies have changed. */
export const changeSchema = audienceSchema.extend({ topic: z.union([topicSchema, z.literal('access')]) });
export type Change = z.infer<typeof changeSchema>;

export const changeEventSchema = z
  .object({
    topics: z.array(topicSchema),
    refetchDelayMs: z.int().meta({ description: 'How long to wait before refetching, so that clients take turns.' }),
  })
  .meta({ id: 'ChangeEvent', description: 'The data of a `change` event.' });
export type ChangeEvent = z.infer<typeof changeEventSchema>;
