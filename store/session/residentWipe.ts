import { clearResidentStorage } from '@/services/storage/residentStorage';
import type { AppThunk } from '../types';
import { queueLogout } from './pendingLogouts';
import {
  getPendingWipe,
  listPendingWipeResidentIds,
  storedDeletionNotice,
  storedSession,
  type WipeReason,
} from './storedSession';

function removeStoredSession(reason: WipeReason): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    // Either write fails when the phone's storage is full, which must not keep the resident signed in.
    await Promise.allSettled([reason === 'signedOut' ? dispatch(queueLogout()) : storedDeletionNotice.save(true)]);
    await apiClient.clearTokens();
    await storedSession.remove();
  };
}

/** Every step can be repeated. One that fails does not stop the others, and leaves the wipe pending. */
function runWipeSteps(residentId: string, reason: WipeReason): AppThunk {
  return async (dispatch, _getState, { fileStorage, imageCache }) => {
    const ownsStoredSession = (await storedSession.load())?.residentId === residentId;
    const results = await Promise.allSettled([
      ownsStoredSession && dispatch(removeStoredSession(reason)),
      clearResidentStorage(residentId, fileStorage),
      imageCache.clear(),
    ]);
    if (results.every(({ status }) => status === 'fulfilled')) await getPendingWipe(residentId).remove();
  };
}

/** Removes the resident's tokens, cache, drafts, outbox and files from the phone. */
export function wipeResident(residentId: string, reason: WipeReason): AppThunk {
  return async (dispatch) => {
    await Promise.allSettled([getPendingWipe(residentId).save(reason)]);
    await dispatch(runWipeSteps(residentId, reason));
  };
}

export function finishPendingWipes(): AppThunk {
  return async (dispatch) => {
    for (const residentId of await listPendingWipeResidentIds()) {
      await dispatch(runWipeSteps(residentId, (await getPendingWipe(residentId).load()) ?? 'signedOut'));
    }
  };
}
