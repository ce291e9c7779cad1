import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { insertIssue, insertIssuePhoto } from '../../dev/back-office/issues';
import { insertNotice } from '../../dev/back-office/notices';
import { createApp } from '../../src/app';
import { createHttpServer, HTTP_TIMEOUTS, type HttpTimeouts } from '../../src/http/httpServer';
import { HEARTBEAT_INTERVAL_MS } from '../../src/live-updates/EventHub';
import { openEventStream } from '../live-updates/eventStreamClient';
import { createJpeg } from '../support/images';
import { backOffice, context, createSignedInResident, databaseOwner } from '../support/testServer';
import { formatRequestHead, MULTIPART_HEADERS, openRawConnection, PHOTO_PART_HEAD } from './rawConnection';

const APP_UPLOAD_TIMEOUT_MS = 120_000;
const SHORT_TIMEOUT_MS = 1_500;

async function startServer(timeouts: Partial<HttpTimeouts>) {
  const server = createHttpServer(context.config, createApp(context), { ...HTTP_TIMEOUTS, ...timeouts });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return server;
}

/** Resolves once the headers timeout has passed for a connection that starts now, and so for every earlier one. */
async function sendUnfinishedHeaders(server: Server) {
  const connection = openRawConnection(server);
  await connection.write('GET /health HTTP/1.1\r\nHost: local');
  await connection.closure;
  return connection.waitForJsonResponse();
}

it('answers 408 and disconnects a client that never finishes its headers', async () => {
  const server = await startServer({ headersMs: SHORT_TIMEOUT_MS });

  const response = await sendUnfinishedHeaders(server);

  expect(response).toMatchObject({ status: 408, body: { code: 'request_timeout' } });
});

it('answers 408 and disconnects a client that never finishes its body', async () => {
  const connection = openRawConnection(await startServer({ headersMs: SHORT_TIMEOUT_MS, requestMs: SHORT_TIMEOUT_MS }));
  const headers = { 'Content-Type': 'application/json', 'Content-Length': 100 };

  await connection.write(`${formatRequestHead('POST /auth/login', 'unused', headers)}{"email":`);

  await connection.closure;
  expect(await connection.waitForJsonResponse()).toMatchObject({ status: 408, body: { code: 'request_timeout' } });
});

it('disconnects a client that stops reading a download', async () => {
  const resident = await createSignedInResident();
  const issueId = await insertIssue(backOffice, resident);
  // Larger than the sockets' buffers.
  const photoId = await insertIssuePhoto(backOffice, issueId, Buffer.concat([await createJpeg()], 16 * 1024 * 1024));
  const server = await startServer({ inactivityMs: SHORT_TIMEOUT_MS });
  const { socket } = openRawConnection(server);

  socket.pause().write(formatRequestHead(`GET /issues/${issueId}/photos/${photoId}`, resident.accessToken));

  const [, response] = await once(server, 'request');
  await once(response, 'close');
  expect(response.req.socket.destroyed).toBe(true);
});

it('accepts a 10 MB photo that stalls for longer than the headers timeout', async () => {
  const resident = await createSignedInResident();
  const requestLine = `POST /issues/${await insertIssue(backOffice, resident)}/photos`;
  const body = Buffer.concat([
    Buffer.from(PHOTO_PART_HEAD),
    Buffer.concat([await createJpeg()], 10 * 1024 * 1024),
    Buffer.from(`\r\n--b\r\nContent-Disposition: form-data; name="clientId"\r\n\r\n${randomUUID()}\r\n--b--\r\n`),
  ]);
  const headers = { ...MULTIPART_HEADERS, 'Content-Length': body.length };
  const server = await startServer({ headersMs: SHORT_TIMEOUT_MS });
  const connection = openRawConnection(server);

  await connection.write(formatRequestHead(requestLine, resident.accessToken, headers));
  await connection.write(body.subarray(0, 1_000));
  await sendUnfinishedHeaders(server);
  await connection.write(body.subarray(1_000));

  expect(await connection.waitForJsonResponse()).toMatchObject({ status: 201 });
});

it('keeps an event stream open beyond the request timeout', async () => {
  const { accessToken, estateId } = await createSignedInResident();
  const server = await startServer({ headersMs: SHORT_TIMEOUT_MS, requestMs: SHORT_TIMEOUT_MS });
  const stream = await openEventStream(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, accessToken);

  await sendUnfinishedHeaders(server);
  await insertNotice(backOffice, { estateId, title: 'Water off' });

  expect(await stream.waitForTopic('notices')).toEqual(['notices']);
});

it("has default timeouts that exceed the app's upload timeout and the heartbeat interval", () => {
  const shortestMs = Math.min(HTTP_TIMEOUTS.requestMs, HTTP_TIMEOUTS.inactivityMs);

  expect(shortestMs).toBeGreaterThan(Math.max(APP_UPLOAD_TIMEOUT_MS, HEARTBEAT_INTERVAL_MS));
});

it('answers 503 when a query exceeds the statement timeout', async () => {
  const resident = await createSignedInResident();
  const issueId = await insertIssue(backOffice, resident);
  const lockHolder = await databaseOwner.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN');
  await lockHolder.query('SELECT FROM issues WHERE id = $1 FOR UPDATE', [issueId]);

  const response = await resident.client.post(`/issues/${issueId}/withdraw`);

  expect(response.body).toMatchObject({ status: 503, code: 'service_unavailable' });
});
