import type { Pool } from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { connectBackOffice } from '../../dev/back-office/connection';
import { insertNotice } from '../../dev/back-office/notices';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/databases';
import { LISTENER_APPLICATION_NAME } from '../../src/live-updates/ChangeListener';
import { connectDatabaseOwner } from '../support/databaseOwner';
import { createResident } from '../support/fixtures';
import { startServerProcess } from '../support/serverProcess';
import { openEventStream } from './eventStreamClient';

const PROCESS_TIMEOUT_MS = 120_000;

let database: TemporaryDatabase;
let backOffice: Pool;
let databaseOwner: Pool;
let instance: Awaited<ReturnType<typeof startServerProcess>>;

// These tests run a job worker and terminate connections, so they need a database of their own.
beforeAll(async () => {
  database = await createTemporaryDatabase();
  backOffice = connectBackOffice(database.url);
  databaseOwner = connectDatabaseOwner(database.url);
  instance = await startServerProcess(database.url);
}, PROCESS_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all([instance.stop(), backOffice.end(), databaseOwner.end()]);
  await database.drop();
});

async function createSignedInResident() {
  const { email, password, estateId } = await createResident(backOffice);
  const response = await fetch(`${instance.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });
  const { accessToken } = (await response.json()) as { accessToken: string };
  return { estateId, accessToken };
}

async function startSecondInstance() {
  const secondInstance = await startServerProcess(database.url);
  onTestFinished(() => secondInstance.stop());
  return secondInstance;
}

function terminateListenerConnections() {
  return databaseOwner.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [LISTENER_APPLICATION_NAME],
  );
}

it('reports a future-dated notice when its time comes', async () => {
  const { estateId, accessToken } = await createSignedInResident();
  const stream = await openEventStream(instance.url, accessToken);
  const postedAt = new Date(Date.now() + 2_000);

  await insertNotice(backOffice, { estateId, title: 'Scheduled', postedAt });

  await stream.waitForTopic('notices');
  expect(Date.now()).toBeGreaterThanOrEqual(postedAt.getTime());
});

it('closes the streams that may have missed changes while its listener was disconnected', async () => {
  const stream = await openEventStream(instance.url, (await createSignedInResident()).accessToken);

  await terminateListenerConnections();

  expect(await stream.closure).toBe('ended');
});

it('delivers changes again after its listener has reconnected', async () => {
  const { estateId, accessToken } = await createSignedInResident();
  const interruptedStream = await openEventStream(instance.url, accessToken);
  await terminateListenerConnections();
  await interruptedStream.closure;
  const stream = await openEventStream(instance.url, accessToken);

  await insertNotice(backOffice, { estateId, title: 'Water off' });

  expect(await stream.waitForTopic('notices')).toEqual(['notices']);
});

it('delivers one write to the streams of two instances', { timeout: PROCESS_TIMEOUT_MS }, async () => {
  const { estateId, accessToken } = await createSignedInResident();
  const urls = [instance.url, (await startSecondInstance()).url];
  const streams = await Promise.all(urls.map((url) => openEventStream(url, accessToken)));

  await insertNotice(backOffice, { estateId, title: 'Water off' });

  expect(await Promise.all(streams.map((stream) => stream.waitForTopic('notices')))).toEqual([
    ['notices'],
    ['notices'],
  ]);
});

it('ends its streams and exits on SIGTERM', { timeout: PROCESS_TIMEOUT_MS }, async () => {
  const { url, child, stop } = await startSecondInstance();
  const stream = await openEventStream(url, (await createSignedInResident()).accessToken);

  await stop('SIGTERM');

  expect(await stream.closure).toBe('ended');
  expect(child.exitCode).toBe(0);
});
