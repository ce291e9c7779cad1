import type { Schemas } from '@/services/api/types';
import { api } from './api';

/** Below the retry interval, so that a request that hangs never postpones the next attempt. */
export const SOS_REQUEST_TIMEOUT_MS = 8_000;

// The writes are not endpoints: store/sos/sosSender.ts sends them from a stored queue.
export const sosApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLatestSosAlert: build.query<Schemas['LatestSosAlert'], void>({
      query: () => ({ url: '/sos/latest', timeout: SOS_REQUEST_TIMEOUT_MS }),
      providesTags: ['Sos'],
    }),
  }),
});

export const { useGetLatestSosAlertQuery } = sosApi;
