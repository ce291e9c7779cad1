import type { AddressInfo } from 'node:net';
import type { Operation } from '../support/openApi';
import { server } from '../support/testServer';

export interface ApiRequest {
  accessToken?: string;
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  /** Rewrites the encoded body. */
  transformBody?: (bytes: Buffer) => Buffer;
  headers?: Record<string, string>;
}

export interface ApiResponse {
  status: number;
  contentType: string | undefined;
  text: string;
}

const MULTIPART_BOUNDARY = 'gatehouse-contract-test';

function getBodyContentType(operation: Operation) {
  return Object.keys(operation.requestBody?.content ?? {})[0];
}

/** An array repeats its field, and an undefined value omits it. */
function listFields(values: Record<string, unknown> = {}) {
  return Object.entries(values).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((item) => ({ name, item })),
  );
}

function formatValue(value: unknown) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

function encodeForm(values?: Record<string, unknown>) {
  return new URLSearchParams(listFields(values).map(({ name, item }) => [name, formatValue(item)])).toString();
}

/** FormData would choose a random boundary, which a seed could not reproduce. */
function encodeMultipart(values?: Record<string, unknown>) {
  const parts = listFields(values).flatMap(({ name, item }) => {
    const fileParameter = Buffer.isBuffer(item) ? '; filename="photo.jpg"' : '';
    const header = `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${fileParameter}\r\n\r\n`;
    return [Buffer.from(header), Buffer.isBuffer(item) ? item : Buffer.from(formatValue(item)), Buffer.from('\r\n')];
  });
  return Buffer.concat([...parts, Buffer.from(`--${MULTIPART_BOUNDARY}--\r\n`)]);
}

function encodeBody(contentType: string, values?: Record<string, unknown>) {
  if (contentType === 'multipart/form-data') {
    return { header: `${contentType}; boundary=${MULTIPART_BOUNDARY}`, bytes: encodeMultipart(values) };
  }
  const text = contentType === 'application/json' ? JSON.stringify(values) : encodeForm(values);
  return { header: contentType, bytes: Buffer.from(text) };
}

function createUrl(operation: Operation, request: ApiRequest) {
  // A percent sign is left as it is, so that a test can send an invalid escape.
  const path = operation.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    formatValue(request.path?.[name]).replace(/[/\\?#]/g, encodeURIComponent),
  );
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}?${encodeForm(request.query)}`;
}

export async function sendRequest(operation: Operation, request: ApiRequest): Promise<ApiResponse> {
  const { accessToken, transformBody = (bytes) => bytes } = request;
  const bodyContentType = getBodyContentType(operation);
  const body = bodyContentType ? encodeBody(bodyContentType, request.body) : undefined;

  const response = await fetch(createUrl(operation, request), {
    method: operation.method.toUpperCase(),
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(body && { 'Content-Type': body.header }),
      ...request.headers,
    },
    body: body && new Uint8Array(transformBody(body.bytes)),
  });

  const contentType = response.headers.get('Content-Type')?.split(';')[0];
  if (contentType !== 'text/event-stream') return { status: response.status, contentType, text: await response.text() };
  await response.body?.cancel();
  return { status: response.status, contentType, text: '' };
}
