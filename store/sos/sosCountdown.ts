import { isAnyOf } from '@reduxjs/toolkit';
import { playHaptic } from '@/services/device/haptics';
import { appBackgrounded } from '../deviceStatusSlice';
import { sessionEnded } from '../session/sessionSlice';
import type { AppThunk, ListenerApi, StartListening } from '../types';
import {
  COUNTDOWN_SECONDS,
  countdownCancelled,
  countdownStarted,
  countdownTicked,
  requestQueued,
  selectCountdown,
} from './sosSlice';

const TICK_MS = 1000;

/** Queues the request with whatever fix has arrived so far. */
export function finishCountdown(): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const countdown = selectCountdown(getState());
    if (!countdown) return;
    const { clientId, propertyId, fix } = countdown;
    dispatch(requestQueued({ clientId, propertyId, triggeredAt: new Date(clock.getTime()).toISOString(), ...fix }));
  };
}

/** Counts against a deadline, so that late timers on a busy phone do not add up. */
async function runCountdown({ dispatch, extra: { clock }, pause, signal }: ListenerApi): Promise<void> {
  const deadline = clock.getTime() + COUNTDOWN_SECONDS * TICK_MS;
  for (let remainingMs = COUNTDOWN_SECONDS * TICK_MS; remainingMs > 0; remainingMs = deadline - clock.getTime()) {
    dispatch(countdownTicked(Math.ceil(remainingMs / TICK_MS)));
    await pause(clock.wait(remainingMs % TICK_MS || TICK_MS, signal));
  }
  dispatch(finishCountdown());
}

export function startCountdownListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(countdownStarted, countdownCancelled, requestQueued, sessionEnded),
    effect: async (action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (!countdownStarted.match(action)) return;
      // Refreshes an expired access token now, so that the alert needs only one round trip.
      listenerApi.extra.apiClient.ensureAccessToken().catch(() => undefined);
      await runCountdown(listenerApi);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCountdown(state)?.remainingSeconds !== selectCountdown(previousState)?.remainingSeconds,
    effect: (_action, { getState }) => {
      if (selectCountdown(getState())) playHaptic('warning');
    },
  });

  // Timers pause in the background.
  startListening({ actionCreator: appBackgrounded, effect: (_action, { dispatch }) => dispatch(finishCountdown()) });
}
