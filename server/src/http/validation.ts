import type { z } from 'zod';
import { ProblemError } from './problems';

/** Parses a query or body. A field error's code is zod's issue code, or the message of a refinement. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const errors = result.error.issues.map((issue) => ({
    field: issue.path.join('.'),
    code: issue.code === 'custom' ? issue.message : issue.code,
  }));
  throw new ProblemError('validation_failed', { errors });
}

/** Parses path parameters. A malformed id names no record, so it is 404 like any other unknown id. */
export function parseParams<Output>(schema: z.ZodType<Output>, params: unknown): Output {
  const result = schema.safeParse(params);
  if (result.success) return result.data;
  throw new ProblemError('not_found');
}
