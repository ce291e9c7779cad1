import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { createErrorHandler } from './http/errorHandler';
import { ProblemError } from './http/problems';
import { createRequestLogger } from './http/requestLogger';
import { routes } from './routes';

export function createApp(context: Context): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.config.TRUST_PROXY ?? false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // React Native keeps its own HTTP cache on disk, which sign-out cannot clear.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  for (const route of routes) app[route.spec.method](route.spec.path, route.createHandler(context));

  app.use(() => {
    throw new ProblemError('not_found');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
