import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { acknowledgeSosAlert, resolveSosAlert } from '../../dev/back-office/sos';
import { backOffice, createSignedInResident } from '../support/testServer';
import { postSos } from './postSos';

const COORDINATES = { lat: -26.0412, lng: 28.0189 };

describe('POST /sos/:id/cancel', () => {
  it.each(['id', 'clientId'])('cancels an alert by its %s', async (field) => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident);

    const response = await resident.client.post(`/sos/${alert[field]}/cancel`);

    expect(response.body).toMatchObject({ id: alert.id, status: 'cancelled', closedAt: expect.any(String) });
  });

  it('does not let a late cancellation of an earlier request cancel a new emergency', async () => {
    const resident = await createSignedInResident();
    const { body: earlierAlert } = await postSos(resident);
    await postSos(resident);

    await resident.client.post(`/sos/${earlierAlert.clientId}/cancel`).expect(404);

    expect((await resident.client.get('/sos/latest')).body.alert.status).toBe('sent');
  });

  it('refuses a request that arrives after its own cancellation', async () => {
    const resident = await createSignedInResident();
    const clientId = randomUUID();
    await resident.client.post(`/sos/${clientId}/cancel`).expect(404);

    const response = await postSos(resident, { clientId });

    expect(response.body).toMatchObject({ status: 409, code: 'sos_request_cancelled' });
    expect((await resident.client.get('/sos/latest')).body.alert).toBeNull();
  });

  it('leaves no active alert when a request and its cancellation are concurrent', async () => {
    const resident = await createSignedInResident();
    const clientId = randomUUID();

    await Promise.all([postSos(resident, { clientId }), resident.client.post(`/sos/${clientId}/cancel`)]);

    expect((await resident.client.get('/sos/latest')).body.alert?.status).not.toBe('sent');
  });

  it("does not block another resident's request with the same clientId", async () => {
    const clientId = randomUUID();
    await (await createSignedInResident()).client.post(`/sos/${clientId}/cancel`);

    const response = await postSos(await createSignedInResident(), { clientId });

    expect(response.body.status).toBe('sent');
  });

  it('leaves a resolved alert resolved', async () => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident);
    await resolveSosAlert(backOffice, alert.id);

    const response = await resident.client.post(`/sos/${alert.id}/cancel`);

    expect(response.body.status).toBe('resolved');
  });
});

describe('PUT /sos/:id/location', () => {
  it('adds the location and leaves the status alone', async () => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident);
    await acknowledgeSosAlert(backOffice, alert.id);

    const response = await resident.client.put(`/sos/${alert.id}/location`).send(COORDINATES);

    expect(response.body).toMatchObject({ status: 'acknowledged', ...COORDINATES });
  });

  it('keeps the stored location when the new one is out of range', async () => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident, COORDINATES);

    const response = await resident.client.put(`/sos/${alert.id}/location`).send({ lat: 200, lng: 0 });

    expect(response.body).toMatchObject(COORDINATES);
  });

  it('stores no location on a closed alert', async () => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident);
    await resolveSosAlert(backOffice, alert.id);

    const response = await resident.client.put(`/sos/${alert.id}/location`).send(COORDINATES);

    expect(response.body).toMatchObject({ status: 'resolved', lat: null });
  });
});
