import { z } from 'zod';

/** Every error that the API returns. A code is part of the public contract and never changes meaning. */
export const PROBLEM_TYPES = {
  malformed_request: { status: 400, title: 'The request cannot be parsed' },
  validation_failed: { status: 400, title: 'One or more fields are invalid' },
  invalid_credentials: { status: 401, title: 'The email or password is incorrect' },
  invalid_token: { status: 401, title: 'The token is missing, unknown or expired' },
  account_deleted: { status: 401, title: 'The account has been deleted' },
  not_found: { status: 404, title: 'The record does not exist or is not visible to this resident' },
  request_timeout: { status: 408, title: 'The request did not arrive in time' },
  issue_status_conflict: { status: 409, title: "The issue's current status does not allow this change" },
  photo_limit_reached: { status: 409, title: 'The issue already has 5 photos' },
  sos_request_cancelled: { status: 409, title: 'The SOS request was cancelled before it arrived' },
  photo_too_large: { status: 413, title: 'The photo exceeds 10 MB or 50 megapixels' },
  photo_not_jpeg: { status: 415, title: 'The photo is not a JPEG' },
  photo_corrupt: { status: 422, title: 'The JPEG is truncated or corrupt' },
  payload_too_large: { status: 413, title: 'The request body exceeds the size limit' },
  rate_limited: { status: 429, title: 'Too many requests' },
  headers_too_large: { status: 431, title: 'The URL and headers exceed the size limit' },
  internal_error: { status: 500, title: 'Unexpected server error' },
  service_unavailable: { status: 503, title: 'The database is unavailable' },
} as const;

export type ProblemCode = keyof typeof PROBLEM_TYPES;

const fieldErrorSchema = z.object({ field: z.string(), code: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_TYPES) as ProblemCode[]),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem document.' });

interface ProblemDetails {
  errors?: FieldError[];
  retryAfterSeconds?: number;
}

export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: ProblemDetails = {},
  ) {
    super(PROBLEM_TYPES[code].title);
  }
}

export function requireRecord<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new ProblemError('not_found');
  return row;
}
