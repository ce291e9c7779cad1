// Importing this module gives the test file its own database, so that no other file's worker takes its jobs.
import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, vi } from 'vitest';
import { connectBackOffice } from '../../dev/back-office/connection';
import { createTemporaryDatabase } from '../../dev/databases';
import { parseConfig } from '../../src/config';
import { closeContext, createContext } from '../../src/context';
import type { NotificationPreferences } from '../../src/devices/schemas';
import { createTaskList, createWorkerLogger, createWorkerPool } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';
import type { PushDevice, PushSender, SendResult } from '../../src/push/pushSender';
import type { PushMessage } from '../../src/push/schemas';
import { connectDatabaseOwner } from '../support/databaseOwner';
import { createResident, type ResidentOptions } from '../support/fixtures';

class FakeRecordingSender implements PushSender {
  attempts: { token: string; message: PushMessage }[] = [];
  /** Replaces the successful result for a token. */
  readonly responders = new Map<string, () => Promise<SendResult>>();

  async send({ token }: PushDevice, message: PushMessage): Promise<SendResult> {
    this.attempts.push({ token, message });
    return this.responders.get(token)?.() ?? { outcome: 'sent' };
  }

  close() {}

  listMessages(token: string) {
    return this.attempts.filter((attempt) => attempt.token === token).map(({ message }) => message);
  }

  listTitles(token: string) {
    return this.listMessages(token).map(({ title }) => title);
  }
}

const database = await createTemporaryDatabase();
export const sender = new FakeRecordingSender();
export const context = createContext(parseConfig({ DATABASE_URL: database.url }), createLogger('error'), sender);
export const backOffice = connectBackOffice(database.url);
export const databaseOwner = connectDatabaseOwner(database.url);
const workerPool = createWorkerPool(context);

beforeEach(async () => {
  vi.useRealTimers();
  sender.attempts = [];
  await databaseOwner.query(
    'DELETE FROM device_tokens; SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs',
  );
});

afterAll(async () => {
  await Promise.all([closeContext(context), backOffice.end(), databaseOwner.end(), workerPool.end()]);
  await database.drop();
});

export async function addDevice(residentId: string, prefs: Partial<NotificationPreferences> = {}) {
  const token = randomUUID();
  await databaseOwner.query("INSERT INTO device_tokens (token, resident_id, platform) VALUES ($1, $2, 'ios')", [
    token,
    residentId,
  ]);
  await setPreferences(token, prefs);
  return token;
}

export async function setPreferences(token: string, prefs: Partial<NotificationPreferences>) {
  await databaseOwner.query('UPDATE device_tokens SET prefs = prefs || $2 WHERE token = $1', [token, prefs]);
}

export async function createResidentWithDevice(options: ResidentOptions = {}) {
  const resident = await createResident(backOffice, options);
  return { ...resident, token: await addDevice(resident.residentId) };
}

export type ResidentWithDevice = Awaited<ReturnType<typeof createResidentWithDevice>>;

async function countLockedJobs() {
  return (await databaseOwner.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL')).rowCount;
}

/** Runs the due jobs one at a time, until none is left. */
export async function runJobs(...taskNames: string[]) {
  const { fan_out_push, deliver_push } = createTaskList(context);
  const tasks = Object.entries({ fan_out_push, deliver_push });
  const taskList = Object.fromEntries(tasks.filter(([name]) => taskNames.length === 0 || taskNames.includes(name)));
  await runOnce({ pgPool: workerPool, taskList, noHandleSignals: true, logger: createWorkerLogger(context) });
  // runOnce resolves before it has deleted its last job.
  await vi.waitUntil(async () => (await countLockedJobs()) === 0, { timeout: 20_000, interval: 10 });
}

export async function listPushJobs() {
  const { rows } = await databaseOwner.query(
    `SELECT run_at AS "runAt", extract(epoch FROM run_at - created_at)::float AS "delaySeconds"
     FROM graphile_worker.jobs WHERE task_identifier LIKE '%_push'`,
  );
  return rows;
}

/** Makes every scheduled job due now. */
export async function advanceJobs() {
  await databaseOwner.query('SELECT graphile_worker.reschedule_jobs(array_agg(id), now()) FROM graphile_worker.jobs');
}
