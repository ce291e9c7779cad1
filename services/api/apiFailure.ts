import { isAxiosError } from 'axios';
import type { Schemas } from './types';

type Problem = Schemas['Problem'];

/** A failed request as plain data, so that Redux can hold it. */
export interface ApiFailure {
  /**
   * The server's problem code, or:
   * `network_failure`: no response arrived (offline, timeout, dropped connection or a captive portal's page);
   * `unexpected_failure`: an error response that is not a problem document, or a fault on the phone.
   */
  code: Problem['code'] | 'network_failure' | 'unexpected_failure';
  status?: number;
  retryAfterSeconds?: number;
  fieldErrors?: Problem['errors'];
}

export const SESSION_ENDED_FAILURE: ApiFailure = { code: 'invalid_token', status: 401 };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`Request failed with code ${failure.code} and status ${failure.status ?? 'none'}`);
  }
}

function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && !(error instanceof Error) && 'code' in error;
}

/** Accepts whatever a request threw, or the `error` of an RTK Query hook. */
export function getApiFailure(error: unknown): ApiFailure {
  if (error instanceof ApiError) return error.failure;
  if (isApiFailure(error)) return error;
  if (!isAxiosError<Partial<Problem> | undefined>(error)) return { code: 'unexpected_failure' };
  if (!error.response || error.response.status < 400) return { code: 'network_failure' };

  const { status, headers, data } = error.response;
  const isProblem = String(headers['content-type']).startsWith('application/problem+json');
  return {
    code: (isProblem && data?.code) || 'unexpected_failure',
    status,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
    fieldErrors: isProblem ? data?.errors : undefined,
  };
}
