import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import type { CachedResponse } from '@/services/cache/responseCache';
import { api } from './api';

type ApiState = ReturnType<typeof api.reducer>;
export type QueryEntries = ApiState['queries'];

interface DiscardFilter {
  ids: string[];
  retainedEndpointNames: string[];
}

export const responsesRestored = createAction<CachedResponse[]>('responseCache/restored');
/** Discards every response whose arguments or data contain one of the ids, except those of the retained endpoints. */
export const responsesDiscarded = createAction<DiscardFilter>('responseCache/discarded');
export const responsesCleared = createAction<{ retainedEndpointNames: string[] }>('responseCache/cleared');

function createQueryEntries(responses: CachedResponse[]): QueryEntries {
  const entries = responses.map(({ cacheKey, endpointName, args, data, fetchedAt }) => [
    cacheKey,
    {
      status: QueryStatus.fulfilled,
      requestId: cacheKey,
      endpointName,
      originalArgs: args,
      data,
      startedTimeStamp: fetchedAt,
      fulfilledTimeStamp: fetchedAt,
    },
  ]);
  return Object.fromEntries(entries) as QueryEntries;
}

function omitEntriesContaining(queries: QueryEntries, { ids, retainedEndpointNames }: DiscardFilter): QueryEntries {
  const remainingEntries = Object.entries(queries).filter(([, entry]) => {
    if (retainedEndpointNames.includes(entry?.endpointName ?? '')) return true;
    const text = JSON.stringify([entry?.originalArgs, entry?.data]);
    return !ids.some((id) => text.includes(id));
  });
  return Object.fromEntries(remainingEntries);
}

/** RTK Query's reducer, extended so that its entries are the in-memory copy of the offline cache. */
export function reduceApiState(previousState: ApiState | undefined, action: UnknownAction): ApiState {
  // On invalidation, RTK Query removes the responses that no screen shows.
  // Keeping them lets those screens open offline; they refetch on mount.
  if (previousState && api.internalActions.removeQueryResult.match(action)) return previousState;

  const state = api.reducer(previousState, action);
  if (responsesRestored.match(action)) {
    return { ...state, queries: { ...createQueryEntries(action.payload), ...state.queries } };
  }
  if (responsesDiscarded.match(action)) {
    return { ...state, queries: omitEntriesContaining(state.queries, action.payload) };
  }
  if (responsesCleared.match(action)) {
    const retainedEntries = Object.entries(state.queries).filter(([, entry]) =>
      action.payload.retainedEndpointNames.includes(entry?.endpointName ?? ''),
    );
    return { ...state, queries: Object.fromEntries(retainedEntries) };
  }
  return state;
}
