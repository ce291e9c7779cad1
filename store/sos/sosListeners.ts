import { getResidentPath } from '@/services/storage/residentStorage';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValues';
import { selectResidentId } from '../session/sessionSlice';
import { startSessionTask } from '../session/sessionTasks';
import type { StartListening } from '../types';
import { startSecurityContactListeners } from './securityContact';
import { startCountdownListeners } from './sosCountdown';
import { startLocationListeners } from './sosLocation';
import { startSosSender } from './sosSender';
import { queueRestored, selectSosQueue, type SosQueue } from './sosSlice';

function getStoredQueue(residentId: string): StoredValue<SosQueue> {
  return createStoredValue(getResidentPath(residentId, 'sosQueue'));
}

function startQueuePersistence(startListening: StartListening): void {
  startSessionTask(startListening, async ({ dispatch, pause }, residentId) => {
    const queue = await pause(getStoredQueue(residentId).load());
    if (queue) dispatch(queueRestored(queue));
  });

  startListening({
    predicate: (_action, state, previousState) => selectSosQueue(state) !== selectSosQueue(previousState),
    effect: async (_action, { getState }) => {
      const residentId = selectResidentId(getState());
      // The sender does not wait for this write, so full storage cannot hold up an alert.
      if (residentId) await Promise.allSettled([getStoredQueue(residentId).save(selectSosQueue(getState()))]);
    },
  });
}

export function startSosListeners(startListening: StartListening): void {
  startQueuePersistence(startListening);
  startSosSender(startListening);
  startCountdownListeners(startListening);
  startLocationListeners(startListening);
  startSecurityContactListeners(startListening);
}
