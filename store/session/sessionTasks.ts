import { isAnyOf } from '@reduxjs/toolkit';
import type { ListenerApi, StartListening } from '../types';
import { sessionEnded, sessionStarted } from './sessionSlice';

/** Background work for one resident. `listenerApi.signal` aborts, and its waits reject, when their session ends. */
export type SessionTask = (listenerApi: ListenerApi, residentId: string) => Promise<void>;

/** Runs `task` at each sign-in and at each launch with a stored session. */
export function startSessionTask(startListening: StartListening, task: SessionTask): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: async (action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      if (sessionStarted.match(action)) await task(listenerApi, action.payload.residentId);
    },
  });
}
