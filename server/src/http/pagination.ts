import { z } from 'zod';
import { ProblemError } from './problems';

const CURSOR_SEPARATOR = '|';

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional().meta({ description: 'The `nextCursor` of the previous page.' }),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a keyset page from a query that selected `limit + 1` rows. */
export function createPage<Item>(rows: Item[], limit: number, getSortKey: (item: Item) => string[]): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(getSortKey(lastItem).join(CURSOR_SEPARATOR)).toString('base64url') };
}

/** Returns the sort key that createPage encoded in `cursor`, or undefined for the first page. */
export function parseCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  const result = sortKeySchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR));
  if (result.success) return result.data;
  throw new ProblemError('validation_failed', { errors: [{ field: 'cursor', code: 'invalid_format' }] });
}
