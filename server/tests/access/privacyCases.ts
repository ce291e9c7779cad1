import type { AccessCases } from './accessCase';

export const privacyCases: AccessCases = {
  changePassword: 'no-record-id',
  requestDeletion: 'no-record-id',
  getDeletionRequest: 'no-record-id',
  cancelDeletionRequest: 'no-record-id',
  exportResidentData: 'no-record-id',
};
