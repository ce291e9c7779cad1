import type { Schemas } from '@/services/api/types';
import { api, CURSOR_PAGINATION } from './api';

export const noticesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotices: build.infiniteQuery<Schemas['NoticePage'], string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: estateId, pageParam: cursor }) => ({
        url: `/estates/${estateId}/notices`,
        params: { cursor },
      }),
      providesTags: ['Notices'],
    }),
    getNotice: build.query<Schemas['Notice'], string>({
      query: (noticeId) => ({ url: `/notices/${noticeId}` }),
      providesTags: ['Notices'],
    }),
  }),
});

export const { useListNoticesInfiniteQuery, useGetNoticeQuery } = noticesApi;
