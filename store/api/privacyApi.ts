import type { Schemas } from '@/services/api/types';
import type { AppDispatch } from '../types';
import { api, WRITE_RESULT_OPTIONS } from './api';

type LatestDeletionRequest = Schemas['DeletionRequest'] | null;

const url = '/me/deletion-request';

/** Shows the server's answer at once, even if the refetch that follows it fails. */
async function storeDeletionRequest(
  _argument: void,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: LatestDeletionRequest }> },
): Promise<void> {
  const [result] = await Promise.allSettled([queryFulfilled]);
  if (result.status === 'rejected') return;
  const entry = { endpointName: 'getDeletionRequest', arg: undefined, value: result.value.data } as const;
  dispatch(privacyApi.util.upsertQueryEntries([entry], WRITE_RESULT_OPTIONS));
}

// A failed mutation invalidates too, so a request whose response was lost still shows as pending.
const privacyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDeletionRequest: build.query<LatestDeletionRequest, void>({
      query: () => ({ url }),
      providesTags: ['DeletionRequest'],
    }),
    requestDeletion: build.mutation<Schemas['DeletionRequest'], void>({
      query: () => ({ method: 'post', url }),
      onQueryStarted: storeDeletionRequest,
      invalidatesTags: ['DeletionRequest', 'Resident'],
    }),
    cancelDeletionRequest: build.mutation<LatestDeletionRequest, void>({
      query: () => ({ method: 'delete', url }),
      onQueryStarted: storeDeletionRequest,
      invalidatesTags: ['DeletionRequest', 'Resident'],
    }),
  }),
});

export const { useGetDeletionRequestQuery, useRequestDeletionMutation, useCancelDeletionRequestMutation } = privacyApi;
