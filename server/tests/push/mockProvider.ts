import type { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import http, { type IncomingHttpHeaders } from 'node:http';
import http2 from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config';
import type { PushMessage } from '../../src/push/schemas';

export const MESSAGE: PushMessage = {
  title: 'Wasser aus 🚧',
  body: 'New notice',
  target: { kind: 'notice', recordId: 'notice-1', estateId: 'estate-1', propertyId: 'property-1' },
};

type MockResponse = { status: number; headers?: Record<string, string>; body?: object } | 'hang' | 'disconnect';

/** A loopback server that records requests. It answers with `queuedResponses` first, then 200 with `createBody()`. */
export async function startMockProvider(protocol: 'http1' | 'http2', createBody?: () => object) {
  const requests: { path?: string; headers: IncomingHttpHeaders; body: string }[] = [];
  const queuedResponses: MockResponse[] = [];
  const sockets: Socket[] = [];
  const disconnect = () => sockets.forEach((socket) => socket.destroy());

  const server = protocol === 'http2' ? http2.createServer() : http.createServer();
  server.on('connection', (socket: Socket) => sockets.push(socket));
  server.on('request', async (request: http.IncomingMessage, response: http.ServerResponse) => {
    requests.push({ path: request.url, headers: request.headers, body: await readText(request) });
    const mockResponse = queuedResponses.shift() ?? { status: 200, body: createBody?.() };
    if (mockResponse === 'disconnect') disconnect();
    else if (mockResponse !== 'hang') {
      response.writeHead(mockResponse.status, mockResponse.headers).end(JSON.stringify(mockResponse.body) ?? '');
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    disconnect();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests, queuedResponses, sockets };
}

export function exportPem(privateKey: KeyObject) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export function writeTemporaryFile(content: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'gatehouse-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'key'), content);
  return path.join(directory, 'key');
}

export function createConfig(environment: NodeJS.ProcessEnv) {
  return parseConfig({ DATABASE_URL: 'postgres://127.0.0.1/unused', ...environment });
}
