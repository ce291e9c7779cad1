import { isAnyOf } from '@reduxjs/toolkit';
import type { LocationAvailability, LocationFix } from '@/services/device/locationProvider';
import { appForegrounded, selectIsForeground } from '../deviceStatusSlice';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import type { AppThunk, StartListening } from '../types';
import { selectOpenClientId, selectSosStatus } from './sosSelectors';
import {
  countdownFixAcquired,
  countdownStarted,
  locatingFinished,
  locationAvailabilityRead,
  locationQueued,
  requestDelivered,
  selectCountdown,
  selectLocationAvailability,
} from './sosSlice';

function readLocationAvailability(): AppThunk<Promise<LocationAvailability>> {
  return async (dispatch, _getState, { locationProvider }) => {
    const availability = await locationProvider.getAvailability().catch(() => 'servicesOff' as const);
    return dispatch(locationAvailabilityRead(availability)).payload;
  };
}

/** A fix that arrives after the countdown follows its alert. One for a cancelled or closed alert is discarded. */
function applyFix(clientId: string, fix: LocationFix): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectCountdown(getState())?.clientId === clientId) dispatch(countdownFixAcquired(fix));
    else if (selectOpenClientId(getState()) === clientId) dispatch(locationQueued({ clientId, fix }));
  };
}

/** Applies the last known fix, then the current one, each as it arrives. It never prompts, and nothing waits for it. */
function acquireLocation(clientId: string): AppThunk {
  return async (dispatch, _getState, { locationProvider }) => {
    if ((await dispatch(readLocationAvailability())) === 'granted') {
      let hasCurrentFix = false;
      void locationProvider.getLastKnownFix().then(
        (fix) => fix && !hasCurrentFix && dispatch(applyFix(clientId, fix)),
        () => undefined,
      );
      const currentFix = await locationProvider.getCurrentFix().catch(() => undefined);
      hasCurrentFix = currentFix !== undefined;
      if (currentFix) dispatch(applyFix(clientId, currentFix));
    }
    dispatch(locatingFinished(clientId));
  };
}

/** Shows the system prompt. */
export function requestLocationPermission(): AppThunk {
  return async (dispatch, _getState, { locationProvider }) => {
    await Promise.allSettled([locationProvider.requestPermission()]);
    await dispatch(readLocationAvailability());
  };
}

export function startLocationListeners(startListening: StartListening): void {
  // The resident may have changed the phone's settings while the app was in the background.
  startListening({
    matcher: isAnyOf(sessionStarted, appForegrounded),
    effect: async (_action, { dispatch }) => {
      await dispatch(readLocationAvailability());
    },
  });

  startListening({
    actionCreator: countdownStarted,
    effect: (action, { dispatch }) => dispatch(acquireLocation(action.payload.clientId)),
  });

  // If the permission was never requested, the prompt follows the first delivered alert.
  startListening({
    actionCreator: requestDelivered,
    effect: async (action, { dispatch, getState, take }) => {
      if (!selectIsForeground(getState())) await take(isAnyOf(appForegrounded, sessionEnded));
      const isUndetermined = (await dispatch(readLocationAvailability())) === 'undetermined';
      const isOpen = selectOpenClientId(getState()) === action.payload;
      if (isUndetermined && isOpen) await dispatch(requestLocationPermission());
    },
  });

  // Location that becomes available during an alert is added to that alert.
  startListening({
    predicate: (_action, state, previousState) =>
      selectLocationAvailability(state) === 'granted' && selectLocationAvailability(previousState) !== 'granted',
    effect: async (_action, { dispatch, getState, getOriginalState }) => {
      const wasUnavailable = selectLocationAvailability(getOriginalState()) !== undefined;
      const clientId = selectOpenClientId(getState());
      if (wasUnavailable && clientId && !selectSosStatus(getState())?.fix) await dispatch(acquireLocation(clientId));
    },
  });
}
