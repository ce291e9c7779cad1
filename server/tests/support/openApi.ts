import document from '../../openapi.json';

export interface JsonSchema {
  $ref?: string;
  properties?: Record<string, JsonSchema>;
}

type Content = Record<string, { schema: JsonSchema }>;

interface OperationObject {
  operationId: string;
  security: unknown[];
  parameters?: { in: 'path' | 'query'; name: string }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem as Record<string, OperationObject>).map(([method, operation]) => ({
    ...operation,
    path,
    method: method as 'get' | 'post' | 'put' | 'delete',
    isProtected: operation.security.length > 0,
  })),
);

export type Operation = (typeof operations)[number];

export const componentSchemas = document.components.schemas as Record<string, JsonSchema>;

export function resolveSchema(schema: JsonSchema): JsonSchema {
  return schema.$ref ? (componentSchemas[schema.$ref.replace('#/components/schemas/', '')] as JsonSchema) : schema;
}
