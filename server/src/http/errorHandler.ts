import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/errors';
import { PROBLEM_TYPES, ProblemError } from './problems';

/** Express and its body parsers report a client's fault as an error with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : undefined;
}

export function convertToProblem(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus) return new ProblemError(clientErrorStatus === 413 ? 'payload_too_large' : 'malformed_request');
  if (isDatabaseUnavailable(error)) return new ProblemError('service_unavailable', { retryAfterSeconds: 5 });
  return new ProblemError('internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { code, details } = convertToProblem(error);
    const { status, title } = PROBLEM_TYPES[code];
    if (status >= 500) logger.error({ error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    if (details.retryAfterSeconds) response.setHeader('Retry-After', details.retryAfterSeconds);
    response.status(status).type('application/problem+json').json({ title, status, code, errors: details.errors });
  };
}
