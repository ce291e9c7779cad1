import { expect, it } from 'vitest';
import { operations } from '../support/openApi';
import { sendRequest } from './apiRequest';
import { listContractViolations } from './responseValidation';
import { arrangeValidRequest } from './validRequests';

it.each(operations)('$operationId answers a valid request as documented', async (operation) => {
  const request = await arrangeValidRequest(operation);

  const response = await sendRequest(operation, request);

  expect(response.status).toBeLessThan(300);
  expect(listContractViolations(operation, response)).toEqual([]);
});

it.each(operations.filter(({ isProtected }) => isProtected))(
  '$operationId refuses an unknown token as documented',
  async (operation) => {
    const request = { accessToken: 'unknown', path: { id: 'a', photoId: 'b' }, body: {} };

    const response = await sendRequest(operation, request);

    expect(response.status).toBe(401);
    expect(listContractViolations(operation, response)).toEqual([]);
  },
);

it('reports a response field that openapi.json does not document', () => {
  const operation = operations.find(({ operationId }) => operationId === 'getHealth');
  const response = { status: 200, contentType: 'application/json', text: '{"status":"ok","passwordHash":"x"}' };

  const violations = operation && listContractViolations(operation, response);

  expect(violations).toEqual([expect.stringContaining('passwordHash')]);
});
