import type { Test } from 'supertest';
import type { SignedInResident } from '../support/testServer';

type SendRequest = (client: SignedInResident['client']) => Test;

/**
 * Creates the records of `owner` that an operation addresses, and returns the request for them.
 * An operation that names no record (it reads or writes only the caller's own data) is 'no-record-id'.
 */
export type AccessCase = ((owner: SignedInResident) => Promise<SendRequest>) | 'no-record-id';

/** Keyed by the operationId in openapi.json. */
export type AccessCases = Record<string, AccessCase>;
