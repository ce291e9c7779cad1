import { randomUUID } from 'node:crypto';
import { postSos } from '../sos/postSos';
import type { AccessCases } from './accessCase';

export const sosCases: AccessCases = {
  getLatestSosAlert: 'no-record-id',
  raiseSosAlert: async (owner) => (client) =>
    client.post('/sos').send({ clientId: randomUUID(), propertyId: owner.propertyId }),
  cancelSosAlert: async (owner) => {
    const { body: alert } = await postSos(owner);
    return (client) => client.post(`/sos/${alert.id}/cancel`);
  },
  setSosAlertLocation: async (owner) => {
    const { body: alert } = await postSos(owner);
    return (client) => client.put(`/sos/${alert.id}/location`).send({ lat: -26.0412, lng: 28.0189 });
  },
};
