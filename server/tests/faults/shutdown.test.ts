import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openEventStream } from '../live-updates/eventStreamClient';
import { createDeployment, createIssueBody, PROCESS_TEST_OPTIONS } from './deployment';

/** Resolves once the server has begun a kept-alive `POST /issues` and is waiting for its body. */
async function beginRequest(serverUrl: string, accessToken: string) {
  const agent = new http.Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const request = http.request(`${serverUrl}/issues`, { method: 'POST', agent, headers });
  await once(request, 'continue');
  return request;
}

describe('on SIGTERM', PROCESS_TEST_OPTIONS, () => {
  it('ends its streams, finishes a request in flight and exits with 0', async () => {
    const { startInstance, createSignedInResident } = await createDeployment();
    const { url, child, stop } = await startInstance();
    const { accessToken, propertyId } = await createSignedInResident(url);
    const stream = await openEventStream(url, accessToken);
    const request = await beginRequest(url, accessToken);

    const exit = stop('SIGTERM');
    const streamClosure = await stream.closure;
    request.end(JSON.stringify(createIssueBody(propertyId)));
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    await exit;

    expect([streamClosure, response.statusCode, child.exitCode]).toEqual(['ended', 201, 0]);
  });

  // A supervisor may signal every process of the service, and npm then forwards its own signal too.
  it('finishes a request in flight although the signal is repeated', async () => {
    const { startInstance, createSignedInResident } = await createDeployment();
    const { url, child } = await startInstance();
    const { accessToken, propertyId } = await createSignedInResident(url);
    const stream = await openEventStream(url, accessToken);
    const request = await beginRequest(url, accessToken);
    child.kill('SIGTERM');
    await stream.closure;

    child.kill('SIGTERM');
    request.end(JSON.stringify(createIssueBody(propertyId)));

    const [response] = (await once(request, 'response')) as [IncomingMessage];
    expect(response.statusCode).toBe(201);
  });

  it('exits with 1 after SHUTDOWN_TIMEOUT_SECONDS if a request never finishes', async () => {
    const { startInstance, createSignedInResident } = await createDeployment();
    const { url, child, stop } = await startInstance({ SHUTDOWN_TIMEOUT_SECONDS: '1' });
    const request = await beginRequest(url, (await createSignedInResident(url)).accessToken);

    await Promise.all([stop('SIGTERM'), once(request, 'error')]);

    expect(child.exitCode).toBe(1);
  });
});
