import { expect, it } from 'vitest';
import { assertEncryptedTransport, parseConfig } from '../src/config';
import { assertDatabaseReachable } from '../src/database/connection';

const DATABASE_URL = 'postgres://gatehouse:secret@127.0.0.1:1/gatehouse';

it('requires DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL is required');
});

it('names the variable and the value of an invalid PORT', () => {
  expect(() => parseConfig({ DATABASE_URL, PORT: 'abc' })).toThrow(
    'PORT must be an integer from 1 to 65535, received "abc"',
  );
});

it('refuses plain HTTP beyond loopback', () => {
  expect(() => assertEncryptedTransport(parseConfig({ DATABASE_URL, HOST: '0.0.0.0' }))).toThrow('TLS_CERT_FILE');
});

it.each([{}, { HOST: '0.0.0.0', TRUST_PROXY: '1' }, { HOST: '0.0.0.0', TLS_CERT_FILE: 'a', TLS_KEY_FILE: 'b' }])(
  'accepts the transport settings %o',
  (environment) => {
    expect(() => assertEncryptedTransport(parseConfig({ DATABASE_URL, ...environment }))).not.toThrow();
  },
);

it('names the address of an unreachable database without its password', async () => {
  const error = await assertDatabaseReachable(DATABASE_URL).catch((rejection) => rejection);

  expect(error.message).toMatch(/gatehouse@127\.0\.0\.1:1\/gatehouse.*DATABASE_URL/);
  expect(error.message).not.toContain('secret');
});
