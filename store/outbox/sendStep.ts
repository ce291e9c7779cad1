import { getApiFailure } from '@/services/api/apiFailure';
import { findPendingPhoto, type OutboxItem, type OutboxPhoto, type OutboxReport } from '@/services/outbox/outboxItem';
import { postComment, postPhoto, postReport, type RequestContext } from '@/services/outbox/outboxRequests';
import { isPhotoRejection } from '@/services/outbox/retryPolicy';
import { api } from '../api/api';
import { cacheComment, cacheNewIssue, cachePhoto } from '../issues/issueCache';
import type { ListenerApi } from '../types';
import { commitChange } from './outboxPersistence';
import { issueCreated, itemFailed, itemRemoved, photoSettled } from './outboxSlice';

function getRequestContext({ extra, signal }: ListenerApi): RequestContext {
  return { apiClient: extra.apiClient, fileStorage: extra.fileStorage, signal };
}

/** Resolves to the photo, marked as sent or rejected. Any other failure is thrown. */
async function sendPhoto(listenerApi: ListenerApi, issueId: string, photo: OutboxPhoto): Promise<OutboxPhoto> {
  const { dispatch, pause, extra } = listenerApi;
  if (!extra.fileStorage.hasFile(photo.path)) return { ...photo, rejection: 'photo_missing' };
  try {
    const storedPhoto = await pause(postPhoto(getRequestContext(listenerApi), issueId, photo));
    await dispatch(cachePhoto(storedPhoto, photo.path));
    return { ...photo, isSent: true };
  } catch (error) {
    const failure = getApiFailure(error);
    if (!isPhotoRejection(failure)) throw error;
    return { ...photo, rejection: failure.code };
  }
}

/** A report with a skipped photo stays in the outbox, which is how the resident learns of it. */
async function finishReport({ dispatch }: ListenerApi, { clientId, photos }: OutboxReport): Promise<void> {
  const rejection = photos.find((photo) => photo.rejection)?.rejection;
  dispatch(api.util.invalidateTags(['Issues']));
  await dispatch(commitChange(rejection ? itemFailed({ clientId, changes: { rejection } }) : itemRemoved(clientId)));
}

/** Makes the item's next request and stores its acknowledgement. Rejects if the request fails or the session ends. */
export async function sendStep(listenerApi: ListenerApi, item: OutboxItem): Promise<void> {
  const { dispatch, pause } = listenerApi;
  const { clientId } = item;

  if (item.kind === 'comment') {
    dispatch(cacheComment(await pause(postComment(getRequestContext(listenerApi), item))));
    dispatch(api.util.invalidateTags(['Issues']));
    await dispatch(commitChange(itemRemoved(clientId)));
    return;
  }

  if (!item.issueId) {
    const issue = await pause(postReport(getRequestContext(listenerApi), item));
    dispatch(cacheNewIssue(issue));
    await dispatch(commitChange(issueCreated({ clientId, issueId: issue.id })));
    return;
  }

  const pendingPhoto = findPendingPhoto(item);
  if (!pendingPhoto) return finishReport(listenerApi, item);
  const photo = await pause(sendPhoto(listenerApi, item.issueId, pendingPhoto));
  await dispatch(commitChange(photoSettled({ clientId, photo })));
}
