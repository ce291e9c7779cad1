import type { Schemas } from '@/services/api/types';
import { clearResidentStorage } from '@/services/storage/residentStorage';
import { createStoredValue } from '@/services/storage/storedValues';
import { api } from '../api/api';
import { responsesRestored } from '../api/apiReducer';
import { propertiesApi } from '../api/propertiesApi';
import { residentApi } from '../api/residentApi';
import { forgetSelectedProperty, restoreSelectedProperty } from '../properties/propertyThunks';
import type { AppThunk } from '../types';
import { selectResidentId, sessionEnded, sessionStarted, type SessionEndReason } from './sessionSlice';

const storedSession = createStoredValue<{ residentId: string }>('session');

function startSession(residentId: string): AppThunk {
  return async (dispatch, _getState, { responseCache }) => {
    const [responses] = await Promise.all([
      responseCache.load(residentId),
      dispatch(restoreSelectedProperty(residentId)),
    ]);
    dispatch(responsesRestored(responses));
    dispatch(sessionStarted({ residentId }));
  };
}

/** Resumes the stored session from the phone alone, with no request. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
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

    await Promise.all([storedSession.save({ residentId: resident.id }), forgetSelectedProperty(resident.id)]);
    await dispatch(startSession(resident.id));
    void dispatch(residentApi.util.upsertQueryData('getResident', undefined, resident));
    void dispatch(propertiesApi.util.upsertQueryData('listProperties', undefined, properties));
  };
}

/** An expired session keeps the resident's cache and outbox on the phone. Any other end removes them. */
export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch, getState, { apiClient, fileStorage }) => {
    const residentId = selectResidentId(getState());
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());

    await Promise.all([apiClient.clearTokens(), storedSession.remove()]);
    if (residentId && reason !== 'expired') await clearResidentStorage(residentId, fileStorage);
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const data = { refreshToken: (await apiClient.clearTokens())?.refreshToken };
    await dispatch(endSession('signedOut'));
    await Promise.allSettled([apiClient.requestPublic({ method: 'post', url: '/auth/logout', data })]);
  };
}
