import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { acknowledgeSosAlert, resolveSosAlert } from '../../dev/back-office/sos';
import { backOffice, createSignedInResident } from '../support/testServer';
import { postSos } from './postSos';

describe('a cancelled request that arrives after the request that lists it', () => {
  async function arrangeNewerAlert() {
    const resident = await createSignedInResident();
    const cancelledClientId = randomUUID();
    const { body: alert } = await postSos(resident, { cancelledClientIds: [cancelledClientId] });
    return { resident, cancelledClientId, alert };
  }

  it('does not raise the acknowledged alert again', async () => {
    const { resident, cancelledClientId, alert } = await arrangeNewerAlert();
    await acknowledgeSosAlert(backOffice, alert.id);

    await postSos(resident, { clientId: cancelledClientId }).expect(409);

    const { body } = await resident.client.get('/sos/latest');
    expect(body.alert).toMatchObject({ clientId: alert.clientId, status: 'acknowledged' });
  });

  it('creates no alert after the newer one is resolved', async () => {
    const { resident, cancelledClientId, alert } = await arrangeNewerAlert();
    await resolveSosAlert(backOffice, alert.id);

    await postSos(resident, { clientId: cancelledClientId }).expect(409);

    expect((await resident.client.get('/sos/latest')).body.alert).toMatchObject({ id: alert.id, status: 'resolved' });
  });
});

describe('a request with cancelledClientIds', () => {
  it('raises the alert of a listed request that arrived first', async () => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident);
    const clientId = randomUUID();

    const response = await postSos(resident, { clientId, cancelledClientIds: [alert.clientId] });

    expect(response.body).toMatchObject({ id: alert.id, clientId, status: 'sent' });
  });

  it('is not cancelled by its own clientId in the list', async () => {
    const resident = await createSignedInResident();
    const clientId = randomUUID();
    await postSos(resident, { clientId, cancelledClientIds: [clientId] }).expect(201);

    const response = await postSos(resident, { clientId });

    expect(response.body).toMatchObject({ clientId, status: 'sent' });
  });

  it.each([[[]], [['not-a-uuid']], [null]])('is accepted when the list is %j', async (cancelledClientIds) => {
    const response = await postSos(await createSignedInResident(), { cancelledClientIds });

    expect(response.status).toBe(201);
  });
});
