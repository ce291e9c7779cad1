import type { Schemas } from '@/services/api/types';
import { runLiveUpdates } from '@/services/live-updates/liveUpdates';
import { api, TAG_TYPES } from '../api/api';
import { selectIsForeground, selectIsOnline } from '../deviceStatusSlice';
import { selectResidentId, sessionStarted } from '../session/sessionSlice';
import type { RootState, StartListening } from '../types';

const STREAM_READY_TIMEOUT_MS = 2_000;

// The property list carries each property's balance and overdue amount, and an estate's time zone decides what is overdue.
const TAGS_BY_TOPIC: Record<Schemas['ChangeTopic'], (typeof TAG_TYPES)[number][]> = {
  account: ['Account', 'Properties'],
  levies: ['Levies', 'Account', 'Properties'],
  statements: ['Statements'],
  issues: ['Issues'],
  notices: ['Notices'],
  sos: ['Sos'],
  properties: ['Properties', 'Account', 'Levies'],
  resident: ['Resident'],
  deletionRequest: ['DeletionRequest'],
};

/** The resident whose event stream should be open, if any. */
function selectStreamingResidentId(state: RootState): string | undefined {
  return selectIsOnline(state) && selectIsForeground(state) ? selectResidentId(state) : undefined;
}

/** Refetches what the server reports as changed, while a resident has the app open with a connection. */
export function startLiveUpdateListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectStreamingResidentId(state) !== selectStreamingResidentId(previousState),
    effect: async (action, { cancelActiveListeners, dispatch, extra, fork, getState, signal }) => {
      cancelActiveListeners();
      if (!selectStreamingResidentId(getState())) return;

      // Only a refetch that follows the stream's opening misses no change, so foreground and reconnection wait for it,
      // up to STREAM_READY_TIMEOUT_MS. At the start of a session the screens have fetched on mount.
      const fallbackTask = fork(async (task) => {
        if (sessionStarted.match(action)) return;
        await task.pause(extra.clock.wait(STREAM_READY_TIMEOUT_MS, task.signal));
        refetchAll();
      });
      function refetchAll(): void {
        fallbackTask.cancel();
        dispatch(api.util.invalidateTags([...TAG_TYPES]));
      }

      await runLiveUpdates({
        apiClient: extra.apiClient,
        signal,
        onConnect: refetchAll,
        // A newer server may send a topic that this release does not know.
        onChange: (topics) => dispatch(api.util.invalidateTags(topics.flatMap((topic) => TAGS_BY_TOPIC[topic] ?? []))),
      });
    },
  });
}
