import { randomUUID } from 'node:crypto';
import type { SignedInResident } from '../support/testServer';

export function postSos({ client, propertyId }: SignedInResident, fields: Record<string, unknown> = {}) {
  return client.post('/sos').send({ clientId: randomUUID(), propertyId, ...fields });
}
