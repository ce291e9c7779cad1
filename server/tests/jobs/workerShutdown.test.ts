import { expect, it } from 'vitest';
import { startWorker } from '../../src/jobs/worker';
import type { SendResult } from '../../src/push/pushSender';
import { waitUntil } from '../faults/deployment';
import { addDevice, backOffice, context, createResidentWithDevice, listPushJobs, sender } from '../push/pushScenario';
import { postNotice } from '../push/staffWrites';

// More than the worker has connections.
const DEVICE_COUNT = 12;

it('records the jobs that finish during shutdown, so that no instance repeats them', async () => {
  const resident = await createResidentWithDevice();
  const otherTokens = await Promise.all(Array.from({ length: DEVICE_COUNT - 1 }, () => addDevice(resident.residentId)));
  let finishRequests = () => {};
  const response = new Promise<SendResult>((resolve) => (finishRequests = () => resolve({ outcome: 'sent' })));
  for (const token of [resident.token, ...otherTokens]) sender.responders.set(token, () => response);
  await postNotice(backOffice, resident);
  const worker = await startWorker(context);
  await waitUntil(() => sender.attempts.length === DEVICE_COUNT);

  const shutdown = worker.stop();
  finishRequests();
  await shutdown;

  expect(await listPushJobs()).toEqual([]);
});
