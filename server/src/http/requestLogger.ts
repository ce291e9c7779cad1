import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern rather than the URL, and no header or body, so that a log line holds no personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      logger.info({
        method: request.method,
        route: (request.route as IRoute | undefined)?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
