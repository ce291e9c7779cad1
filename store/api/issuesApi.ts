import type { Schemas } from '@/services/api/types';
import { api, CURSOR_PAGINATION } from './api';

export type IssueListState = 'open' | 'closed';
export type IssueAction = 'withdraw' | 'reopen';

interface IssueListArguments {
  propertyId: string;
  state: IssueListState;
}

// Reports, photos and comments are written by the outbox's sender, not by an endpoint.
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
    changeIssueStatus: build.mutation<Schemas['IssueDetail'], { issueId: string; action: IssueAction }>({
      query: ({ issueId, action }) => ({ method: 'post', url: `/issues/${issueId}/${action}` }),
      // Also after a failure: a 409 or a lost response means that the status has changed.
      invalidatesTags: ['Issues'],
    }),
  }),
});

export const { useListIssuesInfiniteQuery, useGetIssueQuery, useChangeIssueStatusMutation } = issuesApi;
