import type { ApiClient } from '../api/apiClient';
import type { Schemas } from '../api/types';
import type { FileStorage } from '../device/fileStorage';
import type { OutboxComment, OutboxPhoto, OutboxReport } from './outboxItem';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface RequestContext {
  apiClient: ApiClient;
  fileStorage: FileStorage;
  signal: AbortSignal;
}

export function postReport(
  { apiClient, signal }: RequestContext,
  { clientId, propertyId, fields }: OutboxReport,
): Promise<Schemas['IssueDetail']> {
  const data: Schemas['NewIssue'] = { clientId, propertyId, ...fields };
  return apiClient.request({ method: 'post', url: '/issues', data, signal });
}

export function postPhoto(
  { apiClient, fileStorage, signal }: RequestContext,
  issueId: string,
  { clientId, path }: OutboxPhoto,
): Promise<Schemas['IssuePhoto']> {
  const data = new FormData();
  data.append('clientId', clientId);
  fileStorage.appendFormPart(data, { fieldName: 'photo', path, fileName: 'photo.jpg', mimeType: 'image/jpeg' });
  const url = `/issues/${issueId}/photos`;
  return apiClient.request({ method: 'post', url, data, signal, timeout: UPLOAD_TIMEOUT_MS });
}

export function postComment(
  { apiClient, signal }: RequestContext,
  { clientId, issueId, text }: OutboxComment,
): Promise<Schemas['IssueEvent']> {
  const data: Schemas['NewComment'] = { clientId, text };
  return apiClient.request({ method: 'post', url: `/issues/${issueId}/comments`, data, signal });
}
