import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/errors';
import { PROBLEM_TYPES, ProblemError, type ProblemCode } from './problems';

const PROBLEM_CODES_BY_NODE_CODE: Partial<Record<string, ProblemCode>> = {
  ERR_HTTP_REQUEST_TIMEOUT: 'request_timeout',
  HPE_HEADER_OVERFLOW: 'headers_too_large',
};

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

/** Answers a request that Node rejects itself, for which there is a socket but no response object. */
export function handleClientError(error: NodeJS.ErrnoException, socket: Duplex): void {
  const code = PROBLEM_CODES_BY_NODE_CODE[error.code ?? ''] ?? 'malformed_request';
  const { status, title } = PROBLEM_TYPES[code];
  const body = JSON.stringify({ title, status, code });
  const headerLines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/problem+json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Cache-Control: no-store',
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
