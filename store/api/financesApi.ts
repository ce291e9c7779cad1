import type { Schemas } from '@/services/api/types';
import { api, CURSOR_PAGINATION } from './api';

export const financesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<Schemas['Account'], string>({
      query: (propertyId) => ({ url: `/properties/${propertyId}/account` }),
      providesTags: ['Account'],
    }),
    listLevies: build.infiniteQuery<Schemas['LevyPage'], string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: propertyId, pageParam: cursor }) => ({ url: '/levies', params: { propertyId, cursor } }),
      providesTags: ['Levies'],
    }),
    listStatements: build.infiniteQuery<Schemas['StatementPage'], string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: propertyId, pageParam: cursor }) => ({ url: '/statements', params: { propertyId, cursor } }),
      providesTags: ['Statements'],
    }),
    getStatement: build.query<Schemas['StatementDetail'], string>({
      query: (statementId) => ({ url: `/statements/${statementId}` }),
      providesTags: ['Statements'],
    }),
  }),
});

export const { useGetAccountQuery, useListLeviesInfiniteQuery, useListStatementsInfiniteQuery, useGetStatementQuery } =
  financesApi;
