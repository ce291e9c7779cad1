import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger';
import { createPushSender } from '../../src/push/createPushSender';
import { readApnsSettings, readFcmSettings } from '../../src/push/pushSettings';
import { createConfig, MESSAGE, writeTemporaryFile } from './mockProvider';

const APNS_IDS = { APNS_KEY_ID: 'KEY123', APNS_TEAM_ID: 'TEAM123', APNS_BUNDLE_ID: 'app.gatehouse.resident' };

it('skips every message without keys, and logs that once', async () => {
  const logLines: string[] = [];
  const sender = createPushSender(createConfig({}), createLogger('info', { write: (line) => logLines.push(line) }));

  const results = [
    await sender.send({ token: 'a', platform: 'ios' }, MESSAGE),
    await sender.send({ token: 'b', platform: 'android' }, MESSAGE),
  ];

  expect(results).toEqual([{ outcome: 'skipped' }, { outcome: 'skipped' }]);
  expect(logLines).toEqual([expect.stringContaining('push is disabled')]);
});

it('names the missing variables of a partial configuration', () => {
  expect(() => readApnsSettings(createConfig(APNS_IDS))).toThrow('missing APNS_URL, APNS_KEY_FILE');
});

it('refuses a provider URL that is not https', () => {
  const config = createConfig({ ...APNS_IDS, APNS_URL: 'ftp://127.0.0.1', APNS_KEY_FILE: 'unused' });

  expect(() => readApnsSettings(config)).toThrow('APNS_URL must be an https:// URL');
});

it('names an invalid key file without quoting its content', () => {
  const filePath = writeTemporaryFile('secret');
  const config = createConfig({ FCM_URL: 'https://127.0.0.1', FCM_SERVICE_ACCOUNT_FILE: filePath });

  expect(() => readFcmSettings(config)).toThrow(
    `FCM_SERVICE_ACCOUNT_FILE must be a readable service account key in JSON, received "${filePath}"`,
  );
});
