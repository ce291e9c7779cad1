import { isAnyOf } from '@reduxjs/toolkit';
import type { AxiosRequestConfig } from 'axios';
import { getApiFailure } from '@/services/api/apiFailure';
import type { Schemas } from '@/services/api/types';
import { playHaptic } from '@/services/device/haptics';
import { WRITE_RESULT_OPTIONS } from '../api/api';
import { SOS_REQUEST_TIMEOUT_MS, sosApi } from '../api/sosApi';
import { appForegrounded, connectionRestored } from '../deviceStatusSlice';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import type { ListenerApi, RootState, StartListening } from '../types';
import {
  attemptFailed,
  cancellationDelivered,
  cancellationQueued,
  locationDelivered,
  requestDelivered,
  requestQueued,
  requestRefused,
  selectSosQueue,
} from './sosSlice';

const RETRY_INTERVAL_MS = 10_000;

const isEarlyRetryCause = isAnyOf(connectionRestored, appForegrounded, cancellationQueued);

function selectHasQueuedWork(state: RootState): boolean {
  const { request, cancelledClientIds, locationUpdate } = selectSosQueue(state);
  return Boolean(request ?? cancelledClientIds[0] ?? locationUpdate);
}

/** Sends one write and caches the alert that it returns. */
async function sendWrite({ dispatch, extra, pause }: ListenerApi, config: AxiosRequestConfig): Promise<void> {
  const alert = await pause(
    extra.apiClient.request<Schemas['SosAlert']>({ ...config, timeout: SOS_REQUEST_TIMEOUT_MS }),
  );
  const entry = { endpointName: 'getLatestSosAlert', arg: undefined, value: { alert } } as const;
  dispatch(sosApi.util.upsertQueryEntries([entry], WRITE_RESULT_OPTIONS));
}

/** A 404 means that the request never arrived or has been replaced, so there is nothing to update. */
async function sendUpdate(listenerApi: ListenerApi, config: AxiosRequestConfig): Promise<void> {
  try {
    await sendWrite(listenerApi, config);
  } catch (error) {
    if (getApiFailure(error).code !== 'not_found') throw error;
  }
}

async function sendQueueHead(listenerApi: ListenerApi): Promise<void> {
  const { dispatch, getState } = listenerApi;
  const { request, cancelledClientIds, locationUpdate } = selectSosQueue(getState());
  const [cancelledClientId] = cancelledClientIds;

  if (request) {
    await sendWrite(listenerApi, { method: 'post', url: '/sos', data: { ...request, cancelledClientIds } });
    dispatch(requestDelivered(request.clientId));
    playHaptic('success');
  } else if (cancelledClientId) {
    await sendUpdate(listenerApi, { method: 'post', url: `/sos/${cancelledClientId}/cancel` });
    dispatch(cancellationDelivered(cancelledClientId));
  } else if (locationUpdate) {
    const { clientId, fix } = locationUpdate;
    await sendUpdate(listenerApi, { method: 'put', url: `/sos/${clientId}/location`, data: fix });
    dispatch(locationDelivered(fix));
  }
}

/** Has no attempt limit and ignores the connectivity monitor, which can report a working network as offline. */
async function runSender(listenerApi: ListenerApi): Promise<void> {
  const { condition, dispatch, extra, getState, pause, signal, take } = listenerApi;
  // One pending `take` serves every attempt: each holds a store listener until it resolves.
  let earlyRetry: Promise<unknown> | undefined;
  while (!signal.aborted) {
    if (!selectHasQueuedWork(getState())) await condition((_action, state) => selectHasQueuedWork(state));

    earlyRetry ??= Promise.allSettled([take(isEarlyRetryCause)]).then(() => (earlyRetry = undefined));
    // Started before the attempt, so that the interval includes the attempt's duration.
    const nextAttempt = Promise.race([extra.clock.wait(RETRY_INTERVAL_MS, signal), earlyRetry]);
    try {
      await sendQueueHead(listenerApi);
    } catch (error) {
      listenerApi.throwIfCancelled();
      const { code } = getApiFailure(error);
      const hasRequest = selectSosQueue(getState()).request !== undefined;
      if (hasRequest && !getState().sos.failureCode) playHaptic('error');
      dispatch(hasRequest && code === 'not_found' ? requestRefused() : attemptFailed(code));
      await pause(nextAttempt);
    }
  }
}

export function startSosSender(startListening: StartListening): void {
  startListening({
    // A new request restarts the sender, so it never waits for an earlier attempt.
    matcher: isAnyOf(sessionStarted, requestQueued, sessionEnded),
    effect: async (action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (!sessionEnded.match(action)) await runSender(listenerApi);
    },
  });
}
