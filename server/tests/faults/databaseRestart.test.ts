import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import { insertNotice } from '../../dev/back-office/notices';
import { openEventStream } from '../live-updates/eventStreamClient';
import { startDatabaseProxy } from './databaseProxy';
import { createDeployment, createIssueBody, PROCESS_TEST_OPTIONS, waitUntil } from './deployment';

async function createProxiedDeployment() {
  const deployment = await createDeployment();
  const proxy = await startDatabaseProxy(deployment.databaseUrl, deployment.databaseOwner);
  const instance = await deployment.startInstance({ DATABASE_URL: proxy.url });
  const resident = await deployment.createSignedInResident(instance.url);
  return { ...deployment, proxy, instance, resident };
}

/** Repeats each request on its own connection, until `stop` is called. */
function startLoad(requestSenders: (() => PromiseLike<Response>)[]) {
  const responses: Response[] = [];
  let isRunning = true;
  const loops = requestSenders.map(async (sendRequest) => {
    while (isRunning) responses.push(await sendRequest());
  });

  function waitForResponses(status: number, count: number) {
    const startIndex = responses.length;
    return waitUntil(
      () => responses.slice(startIndex).filter((response) => response.status === status).length >= count,
    );
  }

  async function stop() {
    isRunning = false;
    await Promise.all(loops);
    return responses;
  }
  return { waitForResponses, stop };
}

describe('when PostgreSQL restarts', PROCESS_TEST_OPTIONS, () => {
  it('answers 503 to requests under load, then serves them again', async () => {
    const { proxy, resident } = await createProxiedDeployment();
    const { client, propertyId } = resident;
    const load = startLoad([
      () => client.get('/properties'),
      () => client.get('/levies').query({ propertyId }),
      () => client.post('/issues').send(createIssueBody(propertyId)),
      () => client.post('/sos').send({ clientId: randomUUID(), propertyId }),
    ]);
    await load.waitForResponses(201, 3);

    await proxy.beginOutage();
    await load.waitForResponses(503, 40);
    proxy.endOutage();
    await load.waitForResponses(201, 3);

    const failures = (await load.stop()).filter(({ ok }) => !ok);
    const failureKinds = failures.map(({ body, headers }) => `${body.code}, Retry-After ${headers['retry-after']}`);
    expect(new Set(failureKinds)).toEqual(new Set(['service_unavailable, Retry-After 5']));
  });

  it('ends its event streams, and delivers changes to the ones that replace them', async () => {
    const { proxy, instance, resident, backOffice } = await createProxiedDeployment();
    const interruptedStream = await openEventStream(instance.url, resident.accessToken);

    await proxy.beginOutage();
    await resident.client.get('/events').expect(503);
    proxy.endOutage();

    expect(await interruptedStream.closure).toBe('ended');
    const stream = await openEventStream(instance.url, resident.accessToken);
    await insertNotice(backOffice, { estateId: resident.estateId, title: 'Water off' });
    expect(await stream.waitForTopic('notices')).toEqual(['notices']);
  });

  it('repeats a job that failed during the outage', async () => {
    const { proxy, resident, apns, beginPushDeliveries, waitForPushes } = await createProxiedDeployment();
    const tokens = await beginPushDeliveries(1);

    await proxy.beginOutage();
    apns.sockets.forEach((socket) => socket.destroy());
    const load = startLoad([() => resident.client.get('/health')]);
    await load.waitForResponses(503, 20);
    await load.stop();
    proxy.endOutage();

    expect(await waitForPushes()).toEqual([...tokens, ...tokens]);
  });
});
