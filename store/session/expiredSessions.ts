import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import type { Schemas } from '@/services/api/types';
import { listStoredResidentIds } from '@/services/storage/residentStorage';
import { appForegrounded, connectionRestored } from '../deviceStatusSlice';
import type { AppThunk, StartListening } from '../types';
import { wipeResident } from './residentWipe';
import { launchCompleted, selectIsRestored, selectResidentId, sessionEnded } from './sessionSlice';
import { storedDeletionNotice, storedExpiredSession } from './storedSession';

function isSessionExpiry(action: UnknownAction): boolean {
  return sessionEnded.match(action) && action.payload === 'expired';
}

function wipeIfDeleted(residentId: string): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const request = { method: 'post', url: '/auth/account-status', data: { residentId } };
    const { isDeleted } = await apiClient.requestPublic<Schemas['AccountStatus']>(request);
    if (!isDeleted) return;

    // If another resident has signed in since, "Your data has been deleted" would be read by the wrong person.
    const isLastResident = (await storedExpiredSession.load())?.residentId === residentId;
    if (isLastResident && !selectResidentId(getState())) {
      dispatch(sessionEnded('accountDeleted'));
      await Promise.allSettled([storedDeletionNotice.save(true), storedExpiredSession.remove()]);
    }
    await dispatch(wipeResident(residentId, 'accountDeleted'));
  };
}

/** An expired session leaves its resident's data on the phone, with no token that could receive account_deleted. */
export function startExpiredSessionChecks(startListening: StartListening): void {
  startListening({
    predicate: (action) =>
      isSessionExpiry(action) || isAnyOf(launchCompleted, connectionRestored, appForegrounded)(action),
    effect: async (_action, { dispatch, getState }) => {
      // Until the launch has completed, the signed-in resident is unknown.
      if (!selectIsRestored(getState())) return;
      const residentIds = (await listStoredResidentIds()).filter((id) => id !== selectResidentId(getState()));
      // A check that fails is repeated at the next trigger.
      await Promise.allSettled(residentIds.map((residentId) => dispatch(wipeIfDeleted(residentId))));
    },
  });
}
