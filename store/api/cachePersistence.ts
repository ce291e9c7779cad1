import { getApiFailure } from '@/services/api/apiFailure';
import type { ResponseCache } from '@/services/cache/responseCache';
import { selectResidentId } from '../session/sessionSlice';
import type { StartListening } from '../types';
import { responsesRestored, type QueryEntries } from './apiReducer';

/** Returns the writes that bring `cache` from the `previous` entries to the `current` ones. */
function writeChanges(
  cache: ResponseCache,
  residentId: string,
  previous: QueryEntries,
  current: QueryEntries,
): Promise<void>[] {
  const cacheKeys = new Set([...Object.keys(previous), ...Object.keys(current)]);
  return [...cacheKeys].flatMap((cacheKey) => {
    const previousEntry = previous[cacheKey];
    const entry = current[cacheKey];
    if (entry === previousEntry) return [];
    if (!entry || getApiFailure(entry.error).code === 'not_found') return [cache.remove(residentId, cacheKey)];

    const { endpointName, originalArgs: args, data, fulfilledTimeStamp: fetchedAt } = entry;
    const isUnchanged = data === previousEntry?.data && fetchedAt === previousEntry?.fulfilledTimeStamp;
    if (isUnchanged || !endpointName || !fetchedAt) return [];
    return [cache.save(residentId, { cacheKey, endpointName, args, data, fetchedAt })];
  });
}

/** Mirrors the signed-in resident's query entries, optimistic updates included, into their cache on the phone. */
export function startCachePersistence(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.api.queries !== previousState.api.queries && !responsesRestored.match(action),
    effect: async (_action, { getState, getOriginalState, extra }) => {
      const residentId = selectResidentId(getState());
      if (!residentId) return;
      const writes = writeChanges(
        extra.responseCache,
        residentId,
        getOriginalState().api.queries,
        getState().api.queries,
      );
      // A write fails when the phone's storage is full. The response is still in memory and can be fetched again.
      await Promise.allSettled(writes);
    },
  });
}
