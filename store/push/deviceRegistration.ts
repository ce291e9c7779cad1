import { isAnyOf } from '@reduxjs/toolkit';
import type { Schemas } from '@/services/api/types';
import { appForegrounded, connectionRestored } from '../deviceStatusSlice';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import { startSessionTask } from '../session/sessionTasks';
import type { ListenerApi, StartListening } from '../types';
import { waitForDelay } from '../waitForDelay';
import {
  permissionRead,
  preferencesChanged,
  preferencesRestored,
  preferencesSynced,
  selectNotificationPreferences,
  syncFailed,
} from './pushSlice';
import { getStoredPreferences, readNotificationPermission } from './pushThunks';

const RETRY_DELAY_MS = 60_000;

// permissionRead follows each return to the foreground, which is also when a replaced token is noticed.
const isSyncTrigger = isAnyOf(permissionRead, preferencesChanged, connectionRestored);

/** Sends the token and the preferences unless they equal `savedDevice`. Returns what the server then has. */
async function syncDevice(
  { dispatch, getState, extra, throwIfCancelled }: ListenerApi,
  savedDevice: Schemas['Device'] | undefined,
): Promise<Schemas['Device'] | undefined> {
  const registration = await extra.pushGateway.register();
  throwIfCancelled();
  if (!registration) return savedDevice;

  const device = { ...registration, prefs: selectNotificationPreferences(getState()) };
  if (JSON.stringify(device) !== JSON.stringify(savedDevice)) {
    await extra.apiClient.request({ method: 'put', url: '/devices', data: device });
  }
  dispatch(preferencesSynced(device.prefs));
  return device;
}

/** One request is in flight at a time, so an earlier choice never overwrites a later one. */
async function runDeviceSync(listenerApi: ListenerApi, residentId: string): Promise<void> {
  const { dispatch, take, pause, signal, throwIfCancelled } = listenerApi;
  const storedPreferences = await pause(getStoredPreferences(residentId).load());
  if (storedPreferences) dispatch(preferencesRestored(storedPreferences));

  let savedDevice: Schemas['Device'] | undefined;
  while (!signal.aborted) {
    // Created first, so that a change during the request causes another one.
    const nextTrigger = take(isSyncTrigger);
    try {
      savedDevice = await syncDevice(listenerApi, savedDevice);
      await nextTrigger;
    } catch {
      throwIfCancelled();
      // The server may have applied a request whose response was lost.
      savedDevice = undefined;
      dispatch(syncFailed());
      await Promise.race([nextTrigger, waitForDelay(listenerApi, RETRY_DELAY_MS, isSyncTrigger)]);
    }
  }
}

export function startDeviceRegistration(startListening: StartListening): void {
  startSessionTask(startListening, runDeviceSync);

  startListening({
    matcher: isAnyOf(sessionStarted, appForegrounded),
    effect: async (_action, { dispatch }) => void (await dispatch(readNotificationPermission())),
  });

  startListening({
    actionCreator: sessionEnded,
    // It rejects offline on Android. The server deletes the token anyway when the queued logout arrives.
    effect: (_action, { extra }) => extra.pushGateway.unregister().catch(() => undefined),
  });
}
