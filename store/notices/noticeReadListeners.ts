import { isAnyOf } from '@reduxjs/toolkit';
import type { ApiClient } from '@/services/api/apiClient';
import { getApiFailure } from '@/services/api/apiFailure';
import { getResidentPath } from '@/services/storage/residentStorage';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValues';
import { noticesApi } from '../api/noticesApi';
import { selectIsOnline } from '../deviceStatusSlice';
import { selectResidentId, sessionEnded } from '../session/sessionSlice';
import { startSessionTask } from '../session/sessionTasks';
import type { StartListening } from '../types';
import {
  noticeOpened,
  noticeReadSent,
  noticeReadsRestored,
  selectNoticeReads,
  type NoticeReads,
} from './noticeReadsSlice';

function getStoredReads(residentId: string): StoredValue<NoticeReads> {
  return createStoredValue(getResidentPath(residentId, 'noticeReads'));
}

/** Resolves to false if the read must be sent again. The read of a notice that is gone is not. */
function sendNoticeRead(apiClient: ApiClient, noticeId: string): Promise<boolean> {
  return apiClient.request({ method: 'post', url: `/notices/${noticeId}/read` }).then(
    () => true,
    (error: unknown) => getApiFailure(error).code === 'not_found',
  );
}

export function startNoticeReadListeners(startListening: StartListening): void {
  startSessionTask(startListening, async ({ dispatch, pause }, residentId) => {
    const reads = await pause(getStoredReads(residentId).load());
    if (reads) dispatch(noticeReadsRestored(reads));
  });

  startListening({
    matcher: isAnyOf(noticeOpened, noticeReadSent),
    effect: async (_action, { getState }) => {
      const residentId = selectResidentId(getState());
      // If the phone's storage is full, the reads last until the next launch.
      if (residentId) await Promise.allSettled([getStoredReads(residentId).save(selectNoticeReads(getState()))]);
    },
  });

  // The list is fetched at launch, on foreground and on reconnection, so its success is the time to retry.
  startListening({
    matcher: isAnyOf(noticeOpened, noticeReadsRestored, noticesApi.endpoints.listNotices.matchFulfilled, sessionEnded),
    effect: async (_action, { cancelActiveListeners, dispatch, extra, getState, pause }) => {
      cancelActiveListeners();
      if (!selectIsOnline(getState())) return;
      for (const noticeId of selectNoticeReads(getState()).unsentIds) {
        if (!(await pause(sendNoticeRead(extra.apiClient, noticeId)))) return;
        dispatch(noticeReadSent(noticeId));
      }
    },
  });
}
