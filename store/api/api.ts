import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { getApiFailure, type ApiFailure } from '@/services/api/apiFailure';
import type { Services } from '../services';

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure> = async (config, { extra }) => {
  try {
    return { data: await (extra as Services).apiClient.request(config) };
  } catch (error) {
    return { error: getApiFailure(error) };
  }
};

export const TAG_TYPES = [
  'Resident',
  'Properties',
  'Account',
  'Levies',
  'Statements',
  'Issues',
  'Notices',
  'Sos',
  'DeletionRequest',
] as const;

/** Each resource injects its endpoints from its own file. Every query's response is cached on the phone. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: Infinity,
  // liveUpdateListener refetches on foreground and on reconnection.
  refetchOnMountOrArgChange: true,
  // By default one slow request delays every invalidation, and with it every live update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** `upsertQueryEntries` options for a write's response, which a fetch in flight may predate and must not replace. */
export const WRITE_RESULT_OPTIONS = { ignoreEarlierFetches: true };

/** `infiniteQueryOptions` for a list with a keyset `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
