import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import { consumeWriteAllowance } from '../auth/rateLimits';
import { authenticateRequest, type Session } from '../auth/sessions';
import type { Context } from '../context';
import { JSON_BODY_FORMAT, readBody, type BodyFormat } from './requestBody';
import { parseInput, parseParams } from './validation';

type ObjectSchema<Output> = z.ZodObject & z.ZodType<Output>;

export interface RouteSpec<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In Express's syntax: `/statements/:id`. */
  path: string;
  operationId: string;
  summary: string;
  params?: ObjectSchema<Params>;
  query?: ObjectSchema<Query>;
  body?: z.ZodType<Body>;
  /** JSON unless set. */
  bodyFormat?: BodyFormat;
  /** The JSON that the handler returns. With neither this nor `responseContentType`, the route answers 204. */
  result?: z.ZodType<Result>;
  /** Set when the handler writes a file, page or stream to `response` itself. */
  responseContentType?: string;
  /** Documents the JSON messages of a stream. */
  streamMessage?: z.ZodType;
  /** Set when the handler answers 201 for a new record and 200 for a repeated request. */
  isIdempotentCreate?: boolean;
  /** Exempts a write from the per-resident rate limit. */
  isRateLimitExempt?: boolean;
}

interface HandlerInput<Params, Query, Body> extends Context {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

type RouteDefinition<Params, Query, Body, Result, Extra> = RouteSpec<Params, Query, Body, Result> & {
  handle: (input: HandlerInput<Params, Query, Body> & Extra) => Promise<NoInfer<Result>>;
};

export interface Route {
  spec: RouteSpec;
  isPublic: boolean;
  createHandler: (context: Context) => RequestHandler;
}

/** `response.json` also negotiates a charset and checks freshness on every call, which no route needs. */
function sendJson(response: Response, result: unknown): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(JSON.stringify(result));
}

async function runRoute<Params, Query, Body, Result, Extra>(
  definition: RouteDefinition<Params, Query, Body, Result, Extra>,
  input: Context & Extra & { request: Request; response: Response },
): Promise<void> {
  const { request, response } = input;
  // Where a schema is absent, its type parameter is `unknown` and the value is undefined.
  const params = (definition.params && parseParams(definition.params, request.params)) as Params;
  const query = (definition.query && parseInput(definition.query, request.query)) as Query;
  if (definition.body) await readBody(definition.bodyFormat ?? JSON_BODY_FORMAT, request, response);
  const body = (definition.body && parseInput(definition.body, request.body ?? {})) as Body;

  const result = await definition.handle(Object.assign(input, { params, query, body }));

  if (definition.result) sendJson(response, result);
  else if (!definition.responseContentType) response.status(204).end();
}

/** Defines a route that requires a resident's access token. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, { session: Session }>,
): Route {
  const isRateLimited = definition.method !== 'get' && !definition.isRateLimitExempt;
  return {
    spec: definition,
    isPublic: false,
    createHandler: (context) => async (request, response) => {
      const session = await authenticateRequest(context.database, request);
      if (isRateLimited) await consumeWriteAllowance(context.rateLimiters, session.residentId);
      await runRoute(definition, { session, request, response, ...context });
    },
  };
}

export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, unknown>,
): Route {
  return {
    spec: definition,
    isPublic: true,
    createHandler: (context) => (request, response) => runRoute(definition, { request, response, ...context }),
  };
}
