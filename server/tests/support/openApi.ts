import document from '../../openapi.json';

interface Operation {
  operationId: string;
  security: unknown[];
}

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem as Record<string, Operation>).map(([method, operation]) => ({
    ...operation,
    path,
    method: method as 'get' | 'post' | 'put' | 'delete',
    isProtected: operation.security.length > 0,
  })),
);
