import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { insertNotice } from '../../dev/back-office/notices';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config';
import { closeContext, createContext } from '../../src/context';
import { createLogger } from '../../src/logger';
import { databaseOwner, databaseUrl } from '../support/testServer';
import { startDatabaseProxy } from './databaseProxy';
import { createDeployment, PROCESS_TEST_OPTIONS } from './deployment';

const APP_REQUEST_TIMEOUT_MS = 15_000;

/** Sends a request whose query gets no response, and advances the clock to just before the app would give up. */
async function sendRequestOnFrozenConnection() {
  const proxy = await startDatabaseProxy(databaseUrl, databaseOwner);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const context = createContext(parseConfig({ DATABASE_URL: proxy.url }), createLogger('silent'));
  onTestFinished(async () => {
    await closeContext(context);
    vi.useRealTimers();
  });
  const getHealth = async () => supertest(createApp(context)).get('/health');
  await getHealth();

  const queryArrival = proxy.freezeConnections();
  const response = getHealth();
  await queryArrival;
  vi.advanceTimersByTime(APP_REQUEST_TIMEOUT_MS - 1);
  return { response: await response, getHealth };
}

describe('when the database host vanishes without closing its connections', () => {
  it("answers 503 within the app's request timeout", async () => {
    const { response } = await sendRequestOnFrozenConnection();

    expect(response.body).toMatchObject({ status: 503, code: 'service_unavailable' });
  });

  it('serves the next request on a new connection', async () => {
    const { getHealth } = await sendRequestOnFrozenConnection();

    const response = await getHealth();

    expect(response.status).toBe(200);
  });

  it('runs jobs again with no restart', PROCESS_TEST_OPTIONS, async () => {
    const deployment = await createDeployment();
    const proxy = await startDatabaseProxy(deployment.databaseUrl, deployment.databaseOwner);
    await deployment.startInstance({ DATABASE_URL: proxy.url });
    const { estateId, tokens } = await deployment.createEstateWithDevices(1);

    await proxy.freezeConnections();
    await insertNotice(deployment.backOffice, { estateId, title: 'Water off' });

    // A job runs at least once.
    expect(new Set(await deployment.waitForPushes())).toEqual(new Set(tokens));
  });
});
