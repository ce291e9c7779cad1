import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { pushMessageSchema } from '../push/schemas';
import { problemSchema } from './problems';
import { JSON_BODY_FORMAT } from './requestBody';
import type { Route, RouteSpec } from './route';

function describeSuccess(spec: RouteSpec): RouteConfig['responses'] {
  const { result, responseContentType, streamMessage, isIdempotentCreate } = spec;
  if (responseContentType) {
    const schema = streamMessage ?? { type: 'string' };
    return { 200: { description: 'OK', content: { [responseContentType]: { schema } } } };
  }
  if (!result) return { 204: { description: 'No content' } };

  const content = { 'application/json': { schema: result } };
  if (!isIdempotentCreate) return { 200: { description: 'OK', content } };
  return {
    200: { description: 'A repeated request: the existing record', content },
    201: { description: 'Created', content },
  };
}

function describeError({ responseContentType, body }: RouteSpec): RouteConfig['responses'] {
  // A submitted form is shown again with its error.
  const page = responseContentType === 'text/html' && body && { 'text/html': { schema: { type: 'string' as const } } };
  return {
    default: { description: 'Error', content: { 'application/problem+json': { schema: problemSchema }, ...page } },
  };
}

function describeRoute({ spec, isPublic }: Route): RouteConfig {
  const { contentType } = spec.bodyFormat ?? JSON_BODY_FORMAT;
  return {
    method: spec.method,
    path: spec.path.replace(/:(\w+)/g, '{$1}'),
    operationId: spec.operationId,
    summary: spec.summary,
    security: isPublic ? [] : [{ accessToken: [] }],
    request: {
      params: spec.params,
      query: spec.query,
      body: spec.body && { required: true, content: { [contentType]: { schema: spec.body } } },
    },
    responses: {
      ...describeSuccess(spec),
      ...describeError(spec),
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  // No route returns a push message, but the app's type for it is generated from this document too.
  return new OpenApiGeneratorV31([...registry.definitions, pushMessageSchema]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Gatehouse API', version: '1.0.0' },
  });
}
