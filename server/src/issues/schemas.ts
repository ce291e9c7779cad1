import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { dateSchema, idSchema, textSchema, timestampSchema } from '../http/schemas';

/** Trimmed text whose length is counted in code points, as PostgreSQL, JSON Schema and the app count it. */
function createBoundedTextSchema(minLength: number, maxLength: number): z.ZodString {
  return textSchema
    .trim()
    .refine((text) => [...text].length >= minLength, 'too_small')
    .refine((text) => [...text].length <= maxLength, 'too_big')
    .meta({ minLength, maxLength });
}

const locationTypeSchema = z.enum(['unit', 'common']);
const categorySchema = z
  .enum(['plumbing', 'electrical', 'gate_access', 'grounds', 'security', 'other'])
  .meta({ id: 'IssueCategory' });
const statusSchema = z
  .enum(['submitted', 'acknowledged', 'in_progress', 'resolved', 'closed', 'withdrawn'])
  .meta({ id: 'IssueStatus' });

export const issueListQuerySchema = pageQuerySchema.extend({
  propertyId: idSchema,
  state: z
    .enum(['open', 'closed'])
    .optional()
    .meta({ description: 'Open is submitted, acknowledged or in progress. Without it, every issue is listed.' }),
});
export type IssueListQuery = z.infer<typeof issueListQuerySchema>;

export const timestampSortKeySchema = z.tuple([timestampSchema, idSchema]);
export const photoParamsSchema = z.object({ id: idSchema, photoId: idSchema });

export const newIssueSchema = z
  .object({
    clientId: idSchema,
    propertyId: idSchema,
    locationType: locationTypeSchema,
    commonArea: createBoundedTextSchema(0, 80).nullish(),
    category: categorySchema,
    title: createBoundedTextSchema(3, 80),
    description: createBoundedTextSchema(0, 1000).nullish(),
  })
  .refine((issue) => issue.locationType !== 'common' || issue.commonArea, { path: ['commonArea'], error: 'required' })
  .refine((issue) => issue.locationType !== 'unit' || !issue.commonArea, { path: ['commonArea'], error: 'not_allowed' })
  .meta({ id: 'NewIssue', description: '`commonArea` is required exactly when `locationType` is `common`.' });
export type NewIssue = z.infer<typeof newIssueSchema>;

export const newCommentSchema = z
  .object({ clientId: idSchema, text: createBoundedTextSchema(1, 1000) })
  .meta({ id: 'NewComment' });
export type NewComment = z.infer<typeof newCommentSchema>;

export const newPhotoSchema = z.object({
  clientId: idSchema,
  photo: z
    .custom<Buffer>((value) => Buffer.isBuffer(value), 'required')
    .meta({ type: 'string', format: 'binary', description: 'A JPEG of at most 10 MB and 50 megapixels.' }),
});

export const issueSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    referenceNumber: z.int().meta({ description: 'The number that the resident quotes to the office.' }),
    propertyId: idSchema,
    reporterId: idSchema,
    locationType: locationTypeSchema,
    commonArea: z.string().nullable(),
    category: categorySchema,
    title: z.string(),
    description: z.string(),
    status: statusSchema,
    photoCount: z.int(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema.meta({ description: 'The time of the latest status change or comment.' }),
  })
  .meta({ id: 'Issue' });
export type Issue = z.infer<typeof issueSchema>;

export const issuePageSchema = createPageSchema(issueSchema)
  .extend({ openCount: z.int(), closedCount: z.int() })
  .meta({ id: 'IssuePage' });
export type IssuePage = z.infer<typeof issuePageSchema>;

export const issuePhotoSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    issueId: idSchema,
    objectKey: z.string(),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'IssuePhoto' });
export type IssuePhoto = z.infer<typeof issuePhotoSchema>;

export const issueEventSchema = z
  .object({
    id: idSchema,
    clientId: idSchema.nullable(),
    issueId: idSchema,
    kind: z.enum(['status', 'comment']),
    status: z.union([statusSchema, z.null()]),
    text: z.string().nullable(),
    byStaff: z.boolean(),
    at: timestampSchema,
  })
  .meta({ id: 'IssueEvent' });
export type IssueEvent = z.infer<typeof issueEventSchema>;

export const issueDetailSchema = z
  .object({
    ...issueSchema.shape,
    lastReopenDate: dateSchema.nullable().meta({ description: "In the estate's time zone. Null unless resolved." }),
    photos: z.array(issuePhotoSchema),
    events: z.array(issueEventSchema),
  })
  .meta({ id: 'IssueDetail' });
export type IssueDetail = z.infer<typeof issueDetailSchema>;
