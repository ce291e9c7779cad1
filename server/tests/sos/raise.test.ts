import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { acknowledgeSosAlert, resolveSosAlert } from '../../dev/back-office/sos';
import { consumeWriteAllowance } from '../../src/auth/rateLimits';
import { computeSha256 } from '../../src/auth/tokens';
import { addOccupancy } from '../support/fixtures';
import { backOffice, context, createSignedInResident } from '../support/testServer';
import { postSos } from './postSos';

const LOCATION = { lat: -26.0412, lng: 28.0189, accuracyM: 8, locatedAt: '2026-01-05T13:14:00Z' };
const NO_LOCATION = { lat: null, lng: null, accuracyM: null, locatedAt: null };

describe('POST /sos', () => {
  it('creates a sent alert with its location and trigger time', async () => {
    const resident = await createSignedInResident();

    const response = await postSos(resident, { ...LOCATION, triggeredAt: '2026-01-05T19:14:00Z' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ status: 'sent', ...LOCATION, triggeredAt: '2026-01-05T19:14:00Z' });
  });

  it.each([{ lat: 91 }, { lng: -180.5 }, { lat: 'north' }, { lng: null }])(
    'drops a location with %o',
    async (fault) => {
      const response = await postSos(await createSignedInResident(), { ...LOCATION, ...fault });

      expect(response.body).toMatchObject({ status: 'sent', ...NO_LOCATION });
    },
  );

  it('keeps the coordinates when only the accuracy is invalid', async () => {
    const response = await postSos(await createSignedInResident(), { ...LOCATION, accuracyM: -1 });

    expect(response.body).toMatchObject({ ...LOCATION, accuracyM: null });
  });

  it.each(['2999-01-01T00:00:00Z', 'yesterday'])("replaces triggeredAt %s with the server's time", async (value) => {
    const { body: alert } = await postSos(await createSignedInResident(), { triggeredAt: value }).expect(201);

    expect(alert.triggeredAt).toBe(alert.sentAt);
  });

  it('is accepted after the write rate limit is exhausted', async () => {
    const resident = await createSignedInResident();
    const { rateLimiters } = context;
    await rateLimiters.writesByResident.penalty(computeSha256(resident.residentId).toString('base64url'), 300);
    await expect(consumeWriteAllowance(rateLimiters, resident.residentId)).rejects.toMatchObject({
      code: 'rate_limited',
    });

    const response = await postSos(resident);

    expect(response.status).toBe(201);
  });

  it.each([
    { name: 'one clientId', createFields: (clientId: string) => ({ clientId }) },
    { name: 'different clientIds', createFields: () => ({}) },
  ])('gives one alert for 20 concurrent posts with $name', async ({ createFields }) => {
    const resident = await createSignedInResident();
    const fields = createFields(randomUUID());

    const responses = await Promise.all(Array.from({ length: 20 }, () => postSos(resident, fields)));

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
  });

  it('raises an acknowledged alert again with the new property, location and trigger time', async () => {
    const resident = await createSignedInResident();
    const { propertyId } = await addOccupancy(backOffice, resident.residentId);
    const { body: alert } = await postSos(resident, LOCATION);
    await acknowledgeSosAlert(backOffice, alert.id);
    const fields = { propertyId, lat: -33.9, lng: 18.4, triggeredAt: '2026-02-01T08:00:00Z' };

    const response = await postSos(resident, fields);

    expect(response.body).toMatchObject({ id: alert.id, status: 'sent', acknowledgedAt: null, ...fields });
  });

  it('discards the earlier location when an alert is raised again without one', async () => {
    const resident = await createSignedInResident();
    await postSos(resident, LOCATION);

    const response = await postSos(resident);

    expect(response.body).toMatchObject(NO_LOCATION);
  });

  it('changes nothing when a superseded clientId is repeated after the alert is resolved', async () => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident);
    await postSos(resident);
    await resolveSosAlert(backOffice, alert.id);

    const response = await postSos(resident, { clientId: alert.clientId });

    expect(response.status).toBe(200);
    expect(response.body).toMatchObject({ id: alert.id, status: 'resolved' });
  });

  it('creates a new alert after the previous one is resolved', async () => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident);
    await resolveSosAlert(backOffice, alert.id);

    const response = await postSos(resident).expect(201);

    expect(response.body.id).not.toBe(alert.id);
  });

  it("does not match another resident's clientId", async () => {
    const { body: otherAlert } = await postSos(await createSignedInResident());

    const response = await postSos(await createSignedInResident(), { clientId: otherAlert.clientId });

    expect(response.status).toBe(201);
  });
});

describe('GET /sos/latest', () => {
  it("returns null when only another resident's alert exists", async () => {
    await postSos(await createSignedInResident());
    const { client } = await createSignedInResident();

    expect((await client.get('/sos/latest')).body).toEqual({ alert: null });
  });

  it("returns the times of staff's status changes", async () => {
    const resident = await createSignedInResident();
    const { body: alert } = await postSos(resident);
    await acknowledgeSosAlert(backOffice, alert.id);
    await resolveSosAlert(backOffice, alert.id);

    const { body } = await resident.client.get('/sos/latest');

    const anyTime = expect.any(String);
    expect(body.alert).toMatchObject({ status: 'resolved', acknowledgedAt: anyTime, closedAt: anyTime });
  });

  it('returns the newest of several alerts', async () => {
    const resident = await createSignedInResident();
    await resolveSosAlert(backOffice, (await postSos(resident)).body.id);
    const { body: alert } = await postSos(resident);

    expect((await resident.client.get('/sos/latest')).body).toEqual({ alert });
  });
});
