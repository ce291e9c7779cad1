import { z } from 'zod';
import { createPageSchema } from '../http/pagination';
import { idSchema, timestampSchema } from '../http/schemas';

export const MAX_COUNTED_NOTICES = 100;

export const noticeSchema = z
  .object({
    id: idSchema,
    estateId: idSchema,
    title: z.string(),
    bodyMarkdown: z.string(),
    pinned: z.boolean(),
    postedAt: timestampSchema,
    expiresAt: timestampSchema.nullable(),
    isRead: z.boolean(),
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;

export const noticePageSchema = createPageSchema(noticeSchema)
  .extend({
    unreadCount: z.int().meta({ description: `Of the list's first ${MAX_COUNTED_NOTICES} notices, on every page.` }),
  })
  .meta({ id: 'NoticePage' });
export type NoticePage = z.infer<typeof noticePageSchema>;

export const noticeSortKeySchema = z.tuple([timestampSchema, idSchema]);
