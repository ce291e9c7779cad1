import { insertNotice } from '../../dev/back-office/notices';
import { backOffice } from '../support/testServer';
import type { AccessCase, AccessCases } from './accessCase';

function createNoticeCase(method: 'get' | 'post', pathSuffix: string): AccessCase {
  return async ({ estateId }) => {
    const id = await insertNotice(backOffice, { estateId, title: 'Water off' });
    return (client) => client[method](`/notices/${id}${pathSuffix}`);
  };
}

export const noticeCases: AccessCases = {
  listNotices: async (owner) => (client) => client.get(`/estates/${owner.estateId}/notices`),
  getNotice: createNoticeCase('get', ''),
  markNoticeRead: createNoticeCase('post', '/read'),
};
