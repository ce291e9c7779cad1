import { randomUUID } from 'expo-crypto';
import type { AppThunk } from '../types';
import { selectActiveAlert, selectLatestAlert } from './sosSelectors';
import { cancellationQueued, countdownStarted, selectCountdown, selectSosQueue, summaryDismissed } from './sosSlice';

export function startCountdown(propertyId: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (!selectCountdown(getState())) dispatch(countdownStarted({ clientId: randomUUID(), propertyId }));
  };
}

/** Cancels the queued request and the active alert. Any failed attempt may have arrived, so the server is always told. */
export function cancelAlert(): AppThunk<void> {
  return (dispatch, getState) => {
    const records = [selectSosQueue(getState()).request, selectActiveAlert(getState())];
    const clientIds = records.flatMap((record) => record?.clientId ?? []);
    if (clientIds.length > 0) dispatch(cancellationQueued(clientIds));
  };
}

export function dismissSummary(): AppThunk<void> {
  return (dispatch, getState) => {
    const alert = selectLatestAlert(getState());
    // An alert that is still active behind a refusal keeps its own summary.
    dispatch(summaryDismissed(alert?.closedAt ? alert.id : undefined));
  };
}
