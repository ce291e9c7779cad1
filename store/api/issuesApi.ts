import type { Schemas } from '@/services/api/types';
import { api, CURSOR_PAGINATION } from './api';

export type IssueListState = 'open' | 'closed';

interface IssueListArguments {
  propertyId: string;
  state: IssueListState;
}

// Writes are in store/outbox/ and store/issues/changeIssueStatus.ts.
export const issuesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listIssues: build.infiniteQuery<Schemas['IssuePage'], IssueListArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam: cursor }) => ({ url: '/issues', params: { ...queryArg, cursor } }),
      providesTags: ['Issues'],
    }),
    getIssue: build.query<Schemas['IssueDetail'], string>({
      query: (issueId) => ({ url: `/issues/${issueId}` }),
      providesTags: ['Issues'],
    }),
  }),
});

export const { useListIssuesInfiniteQuery, useGetIssueQuery } = issuesApi;
