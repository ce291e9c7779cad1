import { getResidentPath } from '@/services/storage/residentStorage';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValues';
import { selectResidentId } from '../session/sessionSlice';
import type { AppThunk, StartListening } from '../types';
import { queueRestored, selectSosQueue, type SosQueue } from './sosSlice';

function getStoredQueue(residentId: string): StoredValue<SosQueue> {
  return createStoredValue(getResidentPath(residentId, 'sosQueue'));
}

/** Runs before the session starts, so that no screen or listener sees the session without its unsent alert. */
export function restoreSosQueue(residentId: string): AppThunk {
  return async (dispatch) => {
    const queue = await getStoredQueue(residentId).load();
    if (queue) dispatch(queueRestored(queue));
  };
}

export function startQueuePersistence(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => selectSosQueue(state) !== selectSosQueue(previousState),
    effect: async (_action, { getState }) => {
      const residentId = selectResidentId(getState());
      // The sender does not wait for this write, so full storage cannot hold up an alert.
      if (residentId) await Promise.allSettled([getStoredQueue(residentId).save(selectSosQueue(getState()))]);
    },
  });
}
