import type { Schemas } from '@/services/api/types';
import { api } from '../api/api';
import { responsesRestored } from '../api/apiReducer';
import { propertiesApi } from '../api/propertiesApi';
import { residentApi } from '../api/residentApi';
import { forgetSelectedProperty, restoreSelectedProperty } from '../properties/propertyThunks';
import { finishCountdown } from '../sos/sosCountdown';
import { restoreSosQueue } from '../sos/sosPersistence';
import type { AppThunk } from '../types';
import { sendPendingLogouts } from './pendingLogouts';
import { finishPendingWipes, wipeResident } from './residentWipe';
import {
  deletionAcknowledged,
  deletionNoticeRestored,
  selectResidentId,
  sessionEnded,
  sessionStarted,
  type SessionEndReason,
} from './sessionSlice';
import { getPendingWipe, storedDeletionNotice, storedExpiredSession, storedSession } from './storedSession';

function startSession(residentId: string): AppThunk {
  return async (dispatch, _getState, { responseCache }) => {
    const [responses] = await Promise.all([
      responseCache.load(residentId),
      dispatch(restoreSelectedProperty(residentId)),
      dispatch(restoreSosQueue(residentId)),
    ]);
    dispatch(responsesRestored(responses));
    dispatch(sessionStarted({ residentId }));
  };
}

/** Resumes the stored session from the phone alone, with no request. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(finishPendingWipes());
    if (await storedDeletionNotice.load()) dispatch(deletionNoticeRestored());

    const [session, hasTokens] = await Promise.all([storedSession.load(), apiClient.restoreTokens()]);
    if (session && hasTokens) await dispatch(startSession(session.residentId));
    // The iOS keychain survives a reinstall, so tokens without a stored session are a previous installation's.
    else if (hasTokens) await apiClient.clearTokens();
  };
}

/** Rejects with an ApiError. */
export function signIn(credentials: Schemas['Credentials']): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.saveTokens(
      await apiClient.requestPublic({ method: 'post', url: '/auth/login', data: credentials }),
    );
    const [resident, properties] = await Promise.all([
      apiClient.request<Schemas['Resident']>({ url: '/me' }),
      apiClient.request<Schemas['PropertyList']>({ url: '/properties' }),
    ]);

    // A wipe that is still pending from this resident's last sign-out must not take the new session's data.
    await getPendingWipe(resident.id).remove();
    await storedExpiredSession.remove();
    await Promise.all([storedSession.save({ residentId: resident.id }), forgetSelectedProperty(resident.id)]);
    await dispatch(startSession(resident.id));
    void dispatch(residentApi.util.upsertQueryData('getResident', undefined, resident));
    void dispatch(propertiesApi.util.upsertQueryData('listProperties', undefined, properties));
  };
}

/** An expired session keeps the resident's cache and outbox on the phone. Any other end removes them. */
export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const residentId = selectResidentId(getState());
    // Stores the alert while the session still names its resident, so that it is sent after the next sign-in.
    if (reason === 'expired') dispatch(finishCountdown());
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());

    if (residentId && reason !== 'expired') return dispatch(wipeResident(residentId, reason));
    await Promise.allSettled([
      apiClient.clearTokens(),
      storedSession.remove(),
      residentId && storedExpiredSession.save({ residentId }),
    ]);
  };
}

/** Needs no connection: the server's part is queued. */
export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    // A second call during the wipe would clear the tokens before the first has queued their logout.
    if (!selectResidentId(getState())) return;
    await dispatch(endSession('signedOut'));
    await dispatch(sendPendingLogouts());
  };
}

export function acknowledgeDeletion(): AppThunk {
  return (dispatch) => {
    dispatch(deletionAcknowledged());
    return storedDeletionNotice.remove();
  };
}

/** Not an RTK Query mutation, whose actions would carry both passwords through the store. Rejects with an ApiError. */
export function changePassword(data: Schemas['PasswordChange']): AppThunk {
  return (_dispatch, _getState, { apiClient }) => apiClient.request({ method: 'post', url: '/me/password', data });
}
