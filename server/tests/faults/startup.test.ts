import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app';
import { assertDatabaseMigrated } from '../../src/database/migrations';
import { createHttpServer, startListening } from '../../src/http/httpServer';
import { writeTemporaryFile } from '../push/mockProvider';
import { context, server } from '../support/testServer';
import { createDeployment } from './deployment';

function createSelfSignedCertificate() {
  const files = { TLS_CERT_FILE: writeTemporaryFile(''), TLS_KEY_FILE: writeTemporaryFile('') };
  const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  );
  execFileSync('openssl', [...options, '-out', files.TLS_CERT_FILE, '-keyout', files.TLS_KEY_FILE], { stdio: 'pipe' });
  return files;
}

it('serves HTTPS with the configured certificate', async () => {
  const files = createSelfSignedCertificate();
  const tlsServer = createHttpServer({ ...context.config, ...files }, createApp(context));
  await once(tlsServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => tlsServer.close().closeAllConnections());

  const response = await supertest(tlsServer).get('/health').ca(readFileSync(files.TLS_CERT_FILE));

  expect(response.request.url).toMatch(/^https:/);
  expect(response.status).toBe(200);
});

it('names the variables when the certificate is not PEM', () => {
  const config = { ...context.config, ...createSelfSignedCertificate(), TLS_CERT_FILE: writeTemporaryFile('text') };

  expect(() => createHttpServer(config, createApp(context))).toThrow(/TLS_CERT_FILE ".+" and TLS_KEY_FILE ".+" must/);
});

it('names the port when it is in use', async () => {
  const config = { ...context.config, PORT: (server.address() as AddressInfo).port };

  const listening = startListening(createHttpServer(config, createApp(context)), config);

  await expect(listening).rejects.toThrow(`Cannot listen on HOST "127.0.0.1" and PORT ${config.PORT}`);
});

it('names a migration that is not applied', async () => {
  const { databaseUrl, databaseOwner } = await createDeployment();
  await databaseOwner.query("DELETE FROM schema_migrations WHERE name = '002_sessions'");

  await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow('Migration 002_sessions.sql is not applied');
});
