import { z } from 'zod';

// z.uuid() rejects ids that PostgreSQL accepts. Lower case matches what PostgreSQL returns.
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const moneySchema = z
  .string()
  .regex(/^-?\d+\.\d{2}$/)
  .meta({ description: "A decimal with two places, in the estate's currency.", example: '600.00' });

// PostgreSQL has no year 0.
const YEAR_ZERO_PATTERN = /^0000/;
export const dateSchema = z.iso.date().refine((value) => !YEAR_ZERO_PATTERN.test(value), 'invalid_format');

// ISO 8601 allows any number of fractional digits, but PostgreSQL rejects an overlong timestamp.
const MAX_TIMESTAMP_LENGTH = '2026-01-01T00:00:00.123456789Z'.length;
export const timestampSchema = z.iso
  .datetime()
  .refine((value) => !YEAR_ZERO_PATTERN.test(value) && value.length <= MAX_TIMESTAMP_LENGTH, 'invalid_format');

/** A string that PostgreSQL can store: no NUL. A refinement's message becomes the field error's `code`. */
export const textSchema = z
  .string()
  .normalize('NFC')
  .refine((value) => !value.includes('\0'), 'invalid_character');

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
