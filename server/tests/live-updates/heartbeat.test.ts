import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { EventHub, HEARTBEAT_INTERVAL_MS } from '../../src/live-updates/EventHub';
import { createLogger } from '../../src/logger';
import { openEventStream } from './eventStreamClient';

it('sends a heartbeat on an idle stream', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const eventHub = new EventHub(inject('databaseUrl'), createLogger('error'));
  const session = { id: 'session', residentId: 'resident', occupancies: [] };
  const server = createServer((_request, response) => {
    void eventHub.openStream(session, response).then((stream) => stream.sendReady());
  });
  onTestFinished(async () => {
    await eventHub.close();
    server.close();
    vi.useRealTimers();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stream = await openEventStream(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, 'token');

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await stream.waitForText(': heartbeat\n\n')).toBe(true);
});
