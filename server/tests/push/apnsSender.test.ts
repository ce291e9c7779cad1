import { generateKeyPairSync } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { ApnsSender } from '../../src/push/apnsSender';
import { readApnsSettings, type ApnsSettings } from '../../src/push/pushSettings';
import { createConfig, exportPem, MESSAGE, startMockProvider, writeTemporaryFile } from './mockProvider';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

afterEach(() => void vi.useRealTimers());

async function startApns(timeoutMs?: number) {
  const apns = await startMockProvider('http2');
  const config = createConfig({
    APNS_URL: apns.url,
    APNS_KEY_FILE: writeTemporaryFile(exportPem(privateKey)),
    APNS_KEY_ID: 'KEY123',
    APNS_TEAM_ID: 'TEAM123',
    APNS_BUNDLE_ID: 'app.gatehouse.resident',
  });
  const sender = new ApnsSender(readApnsSettings(config) as ApnsSettings, timeoutMs);
  onTestFinished(() => sender.close());
  return {
    ...apns,
    sendMessage: (token = 'abc123') => sender.send({ token, platform: 'ios' }, MESSAGE),
    listProviderTokens: () => apns.requests.map(({ headers }) => String(headers.authorization).replace('bearer ', '')),
  };
}

it('posts an alert with the data where expo-notifications reads it', async () => {
  const { sendMessage, requests } = await startApns();

  expect(await sendMessage()).toEqual({ outcome: 'sent' });
  expect(requests[0]).toMatchObject({
    path: '/3/device/abc123',
    headers: {
      ':method': 'POST',
      'apns-topic': 'app.gatehouse.resident',
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-collapse-id': 'notice:notice-1',
    },
  });
  expect(JSON.parse(requests[0].body)).toEqual({
    aps: { alert: { title: 'Wasser aus 🚧', body: 'New notice' }, sound: 'default', 'thread-id': 'notice' },
    body: MESSAGE.target,
  });
});

it('keeps a device token within one path segment', async () => {
  const { sendMessage, requests } = await startApns();

  await sendMessage('a/b?c');

  expect(requests[0].path).toBe('/3/device/a%2Fb%3Fc');
});

it('signs the provider token with ES256', async () => {
  const { sendMessage, listProviderTokens } = await startApns();

  await sendMessage();

  expect(jwt.verify(listProviderTokens()[0], publicKey, { complete: true })).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY123' },
    payload: { iss: 'TEAM123', iat: expect.any(Number) },
  });
});

it.each([
  { minuteCount: 20, tokenCount: 1 },
  { minuteCount: 55, tokenCount: 2 },
])('has used $tokenCount provider tokens after $minuteCount minutes', async ({ minuteCount, tokenCount }) => {
  const { sendMessage, listProviderTokens } = await startApns();
  await sendMessage();

  vi.setSystemTime(Date.now() + minuteCount * 60_000);
  await sendMessage();

  expect(new Set(listProviderTokens()).size).toBe(tokenCount);
});

it('renews a provider token that APNs reports as expired', async () => {
  const { sendMessage, listProviderTokens, queuedResponses } = await startApns();
  queuedResponses.push({ status: 403, body: { reason: 'ExpiredProviderToken' } });

  const results = [await sendMessage(), await sendMessage()];

  expect(results).toMatchObject([{ outcome: 'retry' }, { outcome: 'sent' }]);
  expect(new Set(listProviderTokens()).size).toBe(2);
});

it.each([
  [410, 'Unregistered', 'unregistered'],
  [400, 'BadDeviceToken', 'rejected'],
  [403, 'InvalidProviderToken', 'rejected'],
  [429, 'TooManyRequests', 'retry'],
  [503, 'ServiceUnavailable', 'retry'],
])('reports %i %s as %s', async (status, reason, outcome) => {
  const { sendMessage, queuedResponses } = await startApns();
  queuedResponses.push({ status, body: { reason } });

  expect(await sendMessage()).toMatchObject({ outcome });
});

it('sends every message over one connection', async () => {
  const { sendMessage, sockets } = await startApns();

  await Promise.all([sendMessage(), sendMessage()]);
  await sendMessage();

  expect(sockets).toHaveLength(1);
});

it('reconnects after the connection drops', async () => {
  const { sendMessage, queuedResponses } = await startApns();
  queuedResponses.push('disconnect');

  await expect(sendMessage()).rejects.toThrow();

  expect(await sendMessage()).toEqual({ outcome: 'sent' });
});

it('rejects when no response arrives within the timeout', async () => {
  const { sendMessage, queuedResponses } = await startApns(100);
  queuedResponses.push('hang');

  await expect(sendMessage()).rejects.toThrow('aborted');
});
