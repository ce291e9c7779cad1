import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { endOccupancy } from '../../dev/back-office/residents';
import { operations } from '../support/openApi';
import { backOffice, createClient, createSignedInResident } from '../support/testServer';
import type { AccessCases } from './accessCase';
import { financeCases } from './financeCases';
import { issueCases } from './issueCases';
import { noticeCases } from './noticeCases';
import { privacyCases } from './privacyCases';
import { sosCases } from './sosCases';

const accessCases: AccessCases = {
  getResident: 'no-record-id',
  listProperties: 'no-record-id',
  streamEvents: 'no-record-id',
  saveDevice: 'no-record-id',
  ...financeCases,
  ...issueCases,
  ...noticeCases,
  ...privacyCases,
  ...sosCases,
};

const protectedOperations = operations.filter(({ isProtected }) => isProtected);
const recordCases = Object.entries(accessCases).flatMap(([operationId, arrangeRequest]) =>
  arrangeRequest === 'no-record-id' ? [] : [{ operationId, arrangeRequest }],
);

it('has an access case for every protected operation in openapi.json', () => {
  const operationIds = protectedOperations.map(({ operationId }) => operationId);

  expect(Object.keys(accessCases).sort()).toEqual(operationIds.sort());
});

it('exempts no operation that has a path parameter', () => {
  const exemptOperations = protectedOperations.filter(({ operationId }) => accessCases[operationId] === 'no-record-id');

  expect(exemptOperations.filter(({ path }) => path.includes('{'))).toEqual([]);
});

it.each(protectedOperations)('$method $path refuses a request without a token', async ({ method, path }) => {
  const response = await createClient()[method](path.replace(/\{\w+\}/g, randomUUID()));

  expect(response.body).toMatchObject({ status: 401, code: 'invalid_token' });
});

// A resident keeps control of their own SOS alert, which tests/sos/endedOccupancy.test.ts covers.
const OCCUPANCY_EXEMPT_OPERATION_IDS = ['cancelSosAlert', 'setSosAlertLocation'];

describe.each(recordCases)('$operationId', ({ operationId, arrangeRequest }) => {
  it('serves the owner of the record', async () => {
    const owner = await createSignedInResident();
    const sendRequest = await arrangeRequest(owner);

    const response = await sendRequest(owner.client);

    expect(response.status).toBeLessThan(300);
  });

  it('answers 404 to another resident', async () => {
    const sendRequest = await arrangeRequest(await createSignedInResident());
    const otherResident = await createSignedInResident();

    const response = await sendRequest(otherResident.client);

    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });

  if (OCCUPANCY_EXEMPT_OPERATION_IDS.includes(operationId)) return;

  it("answers 404 after the owner's occupancy has ended", async () => {
    const owner = await createSignedInResident();
    const sendRequest = await arrangeRequest(owner);
    await endOccupancy(backOffice, owner);

    const response = await sendRequest(owner.client);

    expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
  });
});
