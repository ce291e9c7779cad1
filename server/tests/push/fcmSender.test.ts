import { generateKeyPairSync } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { afterEach, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/logger';
import { createPushSender } from '../../src/push/createPushSender';
import { createConfig, exportPem, MESSAGE, startMockProvider, writeTemporaryFile } from './mockProvider';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

afterEach(() => void vi.useRealTimers());

async function startFcm() {
  let tokenCount = 0;
  const oauth = await startMockProvider('http1', () => ({ access_token: `access-${++tokenCount}`, expires_in: 3600 }));
  const fcm = await startMockProvider('http1');
  const account = {
    project_id: 'estate-app',
    client_email: 'push@example.com',
    private_key: exportPem(privateKey),
    token_uri: `${oauth.url}/token`,
  };
  const config = createConfig({
    FCM_URL: fcm.url,
    FCM_SERVICE_ACCOUNT_FILE: writeTemporaryFile(JSON.stringify(account)),
  });
  const sender = createPushSender(config, createLogger('silent'));
  return {
    ...fcm,
    oauth,
    sender,
    sendMessage: () => sender.send({ token: 'abc:123', platform: 'android' }, MESSAGE),
    listAuthorizations: () => fcm.requests.map(({ headers }) => headers.authorization),
  };
}

function createErrorBody(errorCode: string) {
  return { error: { details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }] } };
}

it("posts a notification with flat data on its kind's channel", async () => {
  const { sendMessage, requests } = await startFcm();

  expect(await sendMessage()).toEqual({ outcome: 'sent' });
  expect(requests[0].path).toBe('/v1/projects/estate-app/messages:send');
  expect(JSON.parse(requests[0].body).message).toEqual({
    token: 'abc:123',
    notification: { title: 'Wasser aus 🚧', body: 'New notice' },
    data: MESSAGE.target,
    android: { priority: 'HIGH', ttl: '259200s', notification: { channel_id: 'notice', tag: 'notice:notice-1' } },
  });
});

it('exchanges an RS256 assertion for the access token', async () => {
  const { sendMessage, oauth } = await startFcm();

  await sendMessage();

  const form = new URLSearchParams(oauth.requests[0].body);
  expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(jwt.verify(String(form.get('assertion')), publicKey, { algorithms: ['RS256'] })).toMatchObject({
    iss: 'push@example.com',
    aud: `${oauth.url}/token`,
    scope: expect.stringMatching(/firebase\.messaging$/),
  });
});

it('shares one access token until shortly before it expires', async () => {
  const { sendMessage, listAuthorizations } = await startFcm();
  await Promise.all([sendMessage(), sendMessage()]);

  vi.setSystemTime(Date.now() + 58 * 60_000);
  await sendMessage();

  expect(listAuthorizations()).toEqual(['Bearer access-1', 'Bearer access-1', 'Bearer access-2']);
});

it('renews the access token after a 401', async () => {
  const { sendMessage, listAuthorizations, queuedResponses } = await startFcm();
  queuedResponses.push({ status: 401 });

  const results = [await sendMessage(), await sendMessage()];

  expect(results).toMatchObject([{ outcome: 'retry' }, { outcome: 'sent' }]);
  expect(listAuthorizations()).toEqual(['Bearer access-1', 'Bearer access-2']);
});

it('recovers from a failed token exchange', async () => {
  const { sendMessage, oauth } = await startFcm();
  oauth.queuedResponses.push({ status: 503 });

  await expect(sendMessage()).rejects.toThrow('answered 503');

  expect(await sendMessage()).toEqual({ outcome: 'sent' });
});

it.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [404, 'UNSPECIFIED_ERROR', 'rejected'],
  [400, 'INVALID_ARGUMENT', 'rejected'],
  [403, 'SENDER_ID_MISMATCH', 'rejected'],
  [503, 'UNAVAILABLE', 'retry'],
])('reports %i %s as %s', async (status, errorCode, outcome) => {
  const { sendMessage, queuedResponses } = await startFcm();
  queuedResponses.push({ status, body: createErrorBody(errorCode) });

  expect(await sendMessage()).toMatchObject({ outcome });
});

it('reports the Retry-After of a 429', async () => {
  const { sendMessage, queuedResponses } = await startFcm();
  queuedResponses.push({ status: 429, headers: { 'retry-after': '120' }, body: createErrorBody('QUOTA_EXCEEDED') });

  expect(await sendMessage()).toMatchObject({ outcome: 'retry', retryAfterSeconds: 120 });
});

it('skips an iPhone when only FCM has keys', async () => {
  const { sender, requests } = await startFcm();

  expect(await sender.send({ token: 'abc123', platform: 'ios' }, MESSAGE)).toEqual({ outcome: 'skipped' });
  expect(requests).toEqual([]);
});
