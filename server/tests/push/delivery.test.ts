import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { deleteNotice } from '../../dev/back-office/notices';
import { completeDeletion, recordDeletionRequest } from '../../dev/back-office/privacy';
import { endOccupancy } from '../../dev/back-office/residents';
import { startWorker } from '../../src/jobs/worker';
import { MAX_RETRY_COUNT } from '../../src/push/pushJobs';
import type { SendResult } from '../../src/push/pushSender';
import {
  addDevice,
  advanceJobs,
  backOffice,
  context,
  createResidentWithDevice,
  databaseOwner,
  listPushJobs,
  runJobs,
  sender,
  setPreferences,
  type ResidentWithDevice,
} from './pushScenario';
import { acknowledgeSos, postNotice, postStatement, startIssue } from './staffWrites';

describe('preferences', () => {
  it.each([
    { prefs: { statements: false }, expectedKinds: ['issue', 'notice', 'sos'] },
    { prefs: { notices: false }, expectedKinds: ['issue', 'sos', 'statement'] },
    { prefs: { issues: false }, expectedKinds: ['notice', 'sos', 'statement'] },
    { prefs: { statements: false, notices: false, issues: false, reminders: false }, expectedKinds: ['sos'] },
  ])('sends only $expectedKinds with $prefs', async ({ prefs, expectedKinds }) => {
    const resident = await createResidentWithDevice();
    await setPreferences(resident.token, prefs);

    for (const write of [postStatement, postNotice, startIssue, acknowledgeSos]) await write(backOffice, resident);
    await runJobs();

    expect(sender.attempts.map(({ message }) => message.target.kind).sort()).toEqual(expectedKinds);
  });
});

type Change = (resident: ResidentWithDevice, noticeId: string) => Promise<void>;

it.each<[string, Change]>([
  ['the preference is turned off', ({ token }) => setPreferences(token, { notices: false })],
  ['the occupancy ends', (resident) => endOccupancy(backOffice, resident)],
  ['the record is deleted', (_resident, noticeId) => deleteNotice(backOffice, noticeId)],
  [
    'the resident is deleted',
    async ({ residentId }) => {
      await recordDeletionRequest(backOffice, residentId);
      await completeDeletion(backOffice, residentId);
    },
  ],
])('drops a queued delivery when %s', async (_description, applyChange) => {
  const resident = await createResidentWithDevice();
  const noticeId = await postNotice(backOffice, resident);
  await runJobs('fan_out_push');

  await applyChange(resident, noticeId);
  await runJobs();

  expect(sender.attempts).toEqual([]);
  expect(await listPushJobs()).toEqual([]);
});

it('keeps the resident and the token out of job payloads', async () => {
  const resident = await createResidentWithDevice();
  await postNotice(backOffice, resident);

  await runJobs('fan_out_push');

  const { rows } = await databaseOwner.query('SELECT payload::text FROM graphile_worker._private_jobs');
  expect(rows).toEqual([{ payload: expect.not.stringMatching(`${resident.residentId}|${resident.token}`) }]);
});

it('sends an SOS update before statements that were queued earlier', async () => {
  const resident = await createResidentWithDevice();
  await Promise.all(Array.from({ length: 20 }, () => postStatement(backOffice, resident)));
  await runJobs('fan_out_push');

  await acknowledgeSos(backOffice, resident);
  await runJobs();

  expect(sender.listTitles(resident.token)[0]).toBe('Security has seen your SOS');
});

describe('a failing device', () => {
  /** Posts a notice to a resident whose first device answers with `respond`. */
  async function postToTwoDevices(respond: () => Promise<SendResult>) {
    const resident = await createResidentWithDevice();
    const workingToken = await addDevice(resident.residentId);
    sender.responders.set(resident.token, respond);
    await postNotice(backOffice, resident);
    return { failingToken: resident.token, workingToken };
  }

  it('is retried without repeating the other device', async () => {
    const { failingToken, workingToken } = await postToTwoDevices(() => Promise.reject(new Error('ECONNRESET')));
    await runJobs();

    await advanceJobs();
    await runJobs();

    expect(sender.listMessages(failingToken)).toHaveLength(2);
    expect(sender.listMessages(workingToken)).toHaveLength(1);
  });

  it('does not delay the other device while it hangs', async () => {
    let finishRequest = () => {};
    const response = new Promise<SendResult>((resolve) => (finishRequest = () => resolve({ outcome: 'sent' })));
    await postToTwoDevices(() => response);

    const worker = await startWorker(context);
    onTestFinished(() => {
      finishRequest();
      return worker.stop();
    });

    await vi.waitFor(() => expect(sender.attempts).toHaveLength(2), 20_000);
  });

  it('is retried no sooner than Retry-After', async () => {
    await postToTwoDevices(async () => ({ outcome: 'retry', reason: '429', retryAfterSeconds: 600 }));

    await runJobs();

    expect(await listPushJobs()).toMatchObject([{ delaySeconds: 600 }]);
  });

  it('is retried with a doubling delay, a limited number of times', async () => {
    await postToTwoDevices(async () => ({ outcome: 'retry', reason: '503' }));
    const delays = [];

    for (let attemptIndex = 0; attemptIndex <= MAX_RETRY_COUNT; attemptIndex += 1) {
      await runJobs();
      delays.push(...(await listPushJobs()).map(({ delaySeconds }) => delaySeconds));
      await advanceJobs();
    }

    expect(delays).toEqual([10, 20, 40, 80, 160, 320, 640, 1280, 2560, 5120, 10240]);
  });

  it('loses its token when it is unregistered', async () => {
    const { workingToken } = await postToTwoDevices(async () => ({ outcome: 'unregistered' }));

    await runJobs();

    expect((await databaseOwner.query('SELECT token FROM device_tokens')).rows).toEqual([{ token: workingToken }]);
  });

  it('keeps its token, with no retry, when the request is rejected', async () => {
    await postToTwoDevices(async () => ({ outcome: 'rejected', reason: '400' }));

    await runJobs();

    expect((await databaseOwner.query('SELECT FROM device_tokens')).rowCount).toBe(2);
    expect(await listPushJobs()).toEqual([]);
  });
});
