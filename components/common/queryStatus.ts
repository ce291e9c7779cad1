import { getApiFailure } from '@/services/api/apiFailure';

/** The part of an RTK Query hook's result that screens render. `currentData` never belongs to an earlier argument. */
export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

export type QueryFailure = 'offline' | 'failed' | 'gone';

export function getQueryFailure({ error }: Query<unknown>, isOnline: boolean): QueryFailure | undefined {
  const code = error ? getApiFailure(error).code : undefined;
  if (code === 'not_found') return 'gone';
  if (!isOnline || code === 'network_failure') return 'offline';
  return code && 'failed';
}

/** The data to show: the last response, unless the server has since said that the record is gone. */
export function getVisibleData<Data>(query: Query<Data>): Data | undefined {
  return getApiFailure(query.error).code === 'not_found' ? undefined : query.currentData;
}

/** The items of every loaded page of an infinite query. */
export function getPageItems<Item>(query: { currentData?: { pages: { items: Item[] }[] } }): Item[] {
  return query.currentData?.pages.flatMap(({ items }) => items) ?? [];
}
