import { describe, expect, it } from 'vitest';
import { insertNotice } from '../../dev/back-office/notices';
import { createClient, createDeployment, createIssueBody, PROCESS_TEST_OPTIONS } from './deployment';

async function createTwoInstances() {
  const deployment = await createDeployment();
  const [first, second] = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  const resident = await deployment.createSignedInResident(first.url);
  const secondClient = createClient(second.url, resident.accessToken);
  return { ...deployment, resident, firstClient: resident.client, secondClient };
}

// tests/live-updates/instances.test.ts covers their event streams.
describe('two instances on one database', PROCESS_TEST_OPTIONS, () => {
  it('store one issue for a request that both receive at once', async () => {
    const { resident, firstClient, secondClient } = await createTwoInstances();
    const issue = createIssueBody(resident.propertyId);

    const responses = await Promise.all(
      [firstClient, secondClient].map((client) => client.post('/issues').send(issue)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
    expect(responses[0]?.body.id).toBe(responses[1]?.body.id);
  });

  it('share the limit on failed passwords', async () => {
    const { resident, firstClient, secondClient } = await createTwoInstances();
    const credentials = { email: resident.email, password: 'incorrect' };
    await Promise.all(Array.from({ length: 10 }, () => firstClient.post('/auth/login').send(credentials).expect(401)));

    const response = await secondClient.post('/auth/login').send(credentials);

    expect(response.status).toBe(429);
  });

  it('send each push once', async () => {
    const { backOffice, createEstateWithDevices, waitForPushes } = await createTwoInstances();
    const { estateId, tokens } = await createEstateWithDevices(100);

    await insertNotice(backOffice, { estateId, title: 'Water off' });

    expect(await waitForPushes()).toEqual(tokens);
  });
});
