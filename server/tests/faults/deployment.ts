import { generateKeyPairSync, randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { connectBackOffice } from '../../dev/back-office/connection';
import { insertNotice } from '../../dev/back-office/notices';
import { createTemporaryDatabase } from '../../dev/databases';
import { exportPem, startMockProvider, writeTemporaryFile } from '../push/mockProvider';
import { connectDatabaseOwner } from '../support/databaseOwner';
import { createResident, type ResidentOptions } from '../support/fixtures';
import { startServerProcess } from '../support/serverProcess';

/** For a test that starts server processes. */
export const PROCESS_TEST_OPTIONS = { timeout: 180_000 };

export function waitUntil(isSatisfied: () => unknown) {
  return vi.waitUntil(isSatisfied, { timeout: 60_000, interval: 50 });
}

export function createClient(serverUrl: string, accessToken: string) {
  return supertest.agent(serverUrl).auth(accessToken, { type: 'bearer' });
}

export function createIssueBody(propertyId: string) {
  return { clientId: randomUUID(), propertyId, locationType: 'unit', category: 'plumbing', title: 'Leaking tap' };
}

/** For the rest of the test: a database, a mock APNs server, and release instances that use both. */
export async function createDeployment() {
  const database = await createTemporaryDatabase();
  const backOffice = connectBackOffice(database.url);
  const databaseOwner = connectDatabaseOwner(database.url);
  onTestFinished(async () => {
    await Promise.all([backOffice.end(), databaseOwner.end()]);
    await database.drop();
  });

  const apns = await startMockProvider('http2');
  const apnsEnvironment = {
    APNS_URL: apns.url,
    APNS_KEY_FILE: writeTemporaryFile(exportPem(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey)),
    APNS_KEY_ID: 'key',
    APNS_TEAM_ID: 'team',
    APNS_BUNDLE_ID: 'app.gatehouse.resident',
  };

  async function startInstance(environment: NodeJS.ProcessEnv = {}) {
    const instanceEnvironment = { ...apnsEnvironment, LOG_LEVEL: 'silent', ...environment };
    const instance = await startServerProcess(database.url, instanceEnvironment, 'src/main.ts');
    onTestFinished(() => instance.stop());
    return instance;
  }

  async function createSignedInResident(serverUrl: string, options?: ResidentOptions) {
    const resident = await createResident(backOffice, options);
    const { email, password } = resident;
    const { body } = await supertest(serverUrl).post('/auth/login').send({ email, password }).expect(200);
    const tokens: { accessToken: string; refreshToken: string } = body;
    return { ...resident, ...tokens, client: createClient(serverUrl, tokens.accessToken) };
  }

  /** Creates an estate whose one resident has `deviceCount` phones, and returns their tokens in order. */
  async function createEstateWithDevices(deviceCount: number) {
    const { estateId, residentId } = await createResident(backOffice);
    const tokens = Array.from({ length: deviceCount }, () => randomUUID()).sort();
    await databaseOwner.query(
      "INSERT INTO device_tokens (token, resident_id, platform) SELECT unnest($1::text[]), $2, 'ios'",
      [tokens, residentId],
    );
    return { estateId, tokens };
  }

  async function countPushJobs() {
    const { rowCount } = await databaseOwner.query(
      "SELECT FROM graphile_worker.jobs WHERE task_identifier LIKE '%push'",
    );
    return rowCount;
  }

  /** Posts a notice, and resolves to the devices' tokens once each delivery waits for a response that APNs withholds. */
  async function beginPushDeliveries(deviceCount: number) {
    const { estateId, tokens } = await createEstateWithDevices(deviceCount);
    apns.queuedResponses.push(...tokens.map(() => 'hang' as const));
    await insertNotice(backOffice, { estateId, title: 'Water off' });
    await waitUntil(async () => apns.requests.length === deviceCount && (await countPushJobs()) === deviceCount);
    return tokens;
  }

  /** Resolves to the token of every request that APNs has received, sorted, once no push job is left. */
  async function waitForPushes() {
    await waitUntil(async () => (await countPushJobs()) === 0);
    return apns.requests.map(({ path }) => path?.replace('/3/device/', '')).sort();
  }

  return {
    databaseUrl: database.url,
    backOffice,
    databaseOwner,
    apns,
    startInstance,
    createSignedInResident,
    createEstateWithDevices,
    beginPushDeliveries,
    waitForPushes,
  };
}
