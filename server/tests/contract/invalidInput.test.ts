import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { operations, type Operation } from '../support/openApi';
import { sendRequest, type ApiRequest } from './apiRequest';
import { BODY_HEADERS, BOUNDARY_VALUES, corruptionArbitrary, cursorArbitrary, valueArbitrary } from './invalidValues';
import { listContractViolations } from './responseValidation';
import { arrangeValidRequest, listInputs, replaceInput } from './validRequests';

// Set FUZZ_SEED to explore other inputs. Shrinking is off, because a request changes the database.
fc.configureGlobal({ seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: 30, endOnFailure: true });

/** openapi.json documents every error as a problem document, except the HTML form's own page. */
async function expectDocumentedResponse(operation: Operation, request: ApiRequest) {
  const response = await sendRequest(operation, request);

  const label = JSON.stringify({ request, response }, (_key, value) => value?.slice?.(0, 120) ?? value);
  expect(response.status, label).toBeLessThan(500);
  expect(listContractViolations(operation, response), label).toEqual([]);
}

describe.each(operations.filter((operation) => listInputs(operation).length > 0))('$operationId', (operation) => {
  const inputs = listInputs(operation);
  const cursorInput = inputs.find(({ name }) => name === 'cursor');
  let validRequest: ApiRequest;

  // One operation's requests stay below the resident's limit of 300 writes a minute.
  beforeAll(async () => {
    validRequest = await arrangeValidRequest(operation);
  });

  /** A repeated clientId would return the existing record before the other fields reach the database. */
  function createRequest() {
    const clientIdInput = inputs.find(({ name }) => name === 'clientId');
    return clientIdInput ? replaceInput(validRequest, clientIdInput, randomUUID()) : validRequest;
  }

  it('handles every boundary value in every input', async () => {
    for (const input of inputs) {
      for (const value of BOUNDARY_VALUES) {
        await expectDocumentedResponse(operation, replaceInput(createRequest(), input, value));
      }
    }
  });

  it('handles a random value in any input', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...inputs), valueArbitrary, (input, value) =>
        expectDocumentedResponse(operation, replaceInput(createRequest(), input, value)),
      ),
    );
  });

  if (cursorInput) {
    it('handles a cursor with any sort key', async () => {
      await fc.assert(
        fc.asyncProperty(cursorArbitrary, (cursor) =>
          expectDocumentedResponse(operation, replaceInput(createRequest(), cursorInput, cursor)),
        ),
      );
    });
  }

  if (operation.requestBody) {
    it('handles a corrupt or truncated body', async () => {
      await fc.assert(
        fc.asyncProperty(corruptionArbitrary, ({ offsetPercent, removedCount, insertedBytes }) =>
          expectDocumentedResponse(operation, {
            ...createRequest(),
            transformBody: (bytes) => {
              const offset = Math.floor((bytes.length * offsetPercent) / 100);
              return Buffer.concat([bytes.subarray(0, offset), insertedBytes, bytes.subarray(offset + removedCount)]);
            },
          }),
        ),
      );
    });

    it('handles a body that its headers describe wrongly', async () => {
      for (const headers of BODY_HEADERS) await expectDocumentedResponse(operation, { ...createRequest(), headers });
    });
  }
});
