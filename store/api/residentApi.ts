import type { Schemas } from '@/services/api/types';
import { api } from './api';

export const residentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getResident: build.query<Schemas['Resident'], void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Resident'],
    }),
  }),
});

export const { useGetResidentQuery } = residentApi;
