import { describe, expect, it } from 'vitest';
import { endOccupancy } from '../../dev/back-office/residents';
import { findActiveSosAlert } from '../../dev/back-office/sos';
import { backOffice, createSignedInResident } from '../support/testServer';
import { postSos } from './postSos';

async function arrangeAlert() {
  const resident = await createSignedInResident();
  const { body: alert } = await postSos(resident);
  await endOccupancy(backOffice, resident);
  return { resident, alert };
}

describe("after the occupancy of an active alert's property has ended", () => {
  it('the resident still reads the alert', async () => {
    const { resident, alert } = await arrangeAlert();

    expect((await resident.client.get('/sos/latest')).body).toEqual({ alert });
  });

  it('the resident can cancel the alert', async () => {
    const { resident, alert } = await arrangeAlert();

    await resident.client.post(`/sos/${alert.clientId}/cancel`).expect(200);

    expect(await findActiveSosAlert(backOffice, alert.id)).toBeUndefined();
  });

  it('the resident can add a location', async () => {
    const { resident, alert } = await arrangeAlert();

    await resident.client.put(`/sos/${alert.clientId}/location`).send({ lat: -26, lng: 28 }).expect(200);

    expect(await findActiveSosAlert(backOffice, alert.id)).toMatchObject({ lat: -26, lng: 28 });
  });

  it('a repeat of the request returns the alert', async () => {
    const { resident, alert } = await arrangeAlert();

    const response = await postSos(resident, { clientId: alert.clientId });

    expect(response.body).toEqual(alert);
  });

  it('a new request for that property is refused and leaves the alert alone', async () => {
    const { resident, alert } = await arrangeAlert();

    await postSos(resident).expect(404);

    expect((await resident.client.get('/sos/latest')).body).toEqual({ alert });
  });

  it("the next occupant's alert is not returned", async () => {
    const { resident, alert } = await arrangeAlert();
    const { estateId, propertyId } = resident;

    await postSos(await createSignedInResident({ estateId, propertyId })).expect(201);

    expect((await resident.client.get('/sos/latest')).body).toEqual({ alert });
  });
});
