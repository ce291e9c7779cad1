import express, { type Express } from 'express';
import type { Context } from './context';
import { createErrorHandler } from './http/errorHandler';
import { ProblemError } from './http/problems';
import { createRequestLogger } from './http/requestLogger';
import { createPageHeaderHandlers, setCommonHeaders } from './http/responseHeaders';
import { routes } from './routes';

export function createApp(context: Context): Express {
  const app = express();
  app.disable('etag').disable('x-powered-by');
  app.set('trust proxy', context.config.TRUST_PROXY ?? false);

  app.use(createRequestLogger(context.logger));
  app.use(setCommonHeaders);

  // Express tries routes in order, so the reads, which are most of the traffic, come first.
  const reads = routes.filter(({ spec }) => spec.method === 'get');
  const writes = routes.filter(({ spec }) => spec.method !== 'get');
  for (const { spec, createHandler } of [...reads, ...writes]) {
    app[spec.method](spec.path, ...createPageHeaderHandlers(spec), createHandler(context));
  }

  app.use(() => {
    throw new ProblemError('not_found');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
