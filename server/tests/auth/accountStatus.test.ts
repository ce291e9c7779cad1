import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app';
import { ACCOUNT_STATUS_REQUESTS_PER_MINUTE } from '../../src/auth/rateLimits';
import { computeSha256 } from '../../src/auth/tokens';
import { expireSession } from '../support/databaseOwner';
import { backOffice, context, createClient, createSignedInResident, databaseOwner } from '../support/testServer';

function postAccountStatus(residentId: string) {
  return createClient().post('/auth/account-status').send({ residentId });
}

it('does not report a resident as deleted when only their session has expired', async () => {
  const { residentId } = await createSignedInResident();
  await expireSession(databaseOwner, residentId);

  const response = await postAccountStatus(residentId);

  expect(response.body).toEqual({ isDeleted: false });
});

it('reports a deleted resident', async () => {
  const { residentId } = await createSignedInResident();
  await backOffice.query('DELETE FROM residents WHERE id = $1', [residentId]);

  const response = await postAccountStatus(residentId);

  expect(response.body).toEqual({ isDeleted: true });
});

describe("once an address has used its minute's allowance", () => {
  // Behind a proxy, so that the limit is not that of the loopback address, which the other test files share.
  const app = createApp({ ...context, config: { ...context.config, TRUST_PROXY: 1 } });

  function postFromAddress(address: string) {
    return supertest(app)
      .post('/auth/account-status')
      .set('X-Forwarded-For', address)
      .send({ residentId: randomUUID() });
  }

  async function exhaustAllowance(address: string) {
    const key = computeSha256(address).toString('base64url');
    await context.rateLimiters.accountStatusByAddress.consume(key, ACCOUNT_STATUS_REQUESTS_PER_MINUTE);
  }

  it('answers 429 and says nothing of the account', async () => {
    await exhaustAllowance('192.0.2.1');

    const response = await postFromAddress('192.0.2.1');

    expect(response.body).toEqual({ title: 'Too many requests', status: 429, code: 'rate_limited' });
  });

  it('still answers another address', async () => {
    await exhaustAllowance('192.0.2.2');

    const response = await postFromAddress('192.0.2.3');

    expect(response.status).toBe(200);
  });
});
