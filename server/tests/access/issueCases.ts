import { randomUUID } from 'node:crypto';
import { insertIssue, insertIssuePhoto } from '../../dev/back-office/issues';
import { createJpeg } from '../support/images';
import { backOffice } from '../support/testServer';
import type { AccessCases } from './accessCase';

export const issueCases: AccessCases = {
  listIssues: async (owner) => (client) => client.get('/issues').query({ propertyId: owner.propertyId }),
  createIssue: async ({ propertyId }) => {
    const issue = { clientId: randomUUID(), propertyId, locationType: 'unit', category: 'other', title: 'Leak' };
    return (client) => client.post('/issues').send(issue);
  },
  getIssue: async (owner) => {
    const id = await insertIssue(backOffice, owner);
    return (client) => client.get(`/issues/${id}`);
  },
  createIssueComment: async (owner) => {
    const id = await insertIssue(backOffice, owner);
    return (client) => client.post(`/issues/${id}/comments`).send({ clientId: randomUUID(), text: 'Any news?' });
  },
  createIssuePhoto: async (owner) => {
    const id = await insertIssue(backOffice, owner);
    const jpeg = await createJpeg();
    return (client) =>
      client.post(`/issues/${id}/photos`).field('clientId', randomUUID()).attach('photo', jpeg, 'a.jpg');
  },
  getIssuePhoto: async (owner) => {
    const id = await insertIssue(backOffice, owner);
    const photoId = await insertIssuePhoto(backOffice, id, await createJpeg());
    return (client) => client.get(`/issues/${id}/photos/${photoId}`);
  },
  withdrawIssue: async (owner) => {
    const id = await insertIssue(backOffice, owner);
    return (client) => client.post(`/issues/${id}/withdraw`);
  },
  reopenIssue: async (owner) => {
    const id = await insertIssue(backOffice, { ...owner, status: 'resolved' });
    return (client) => client.post(`/issues/${id}/reopen`);
  },
};
