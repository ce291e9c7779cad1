import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { RouteSpec } from './route';

/** Headers for every response. */
export const setCommonHeaders: RequestHandler = (_request, response, next) => {
  // React Native keeps its own HTTP cache on disk, which sign-out cannot clear.
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('Strict-Transport-Security', 'max-age=31536000');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};

/** The rest of helmet's headers govern how a browser treats a page, and would add 600 bytes to each JSON response. */
export function createPageHeaderHandlers({ responseContentType }: RouteSpec): RequestHandler[] {
  return responseContentType === 'text/html' ? [helmet()] : [];
}
