import type { Schemas } from '@/services/api/types';
import { api } from './api';

export const propertiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProperties: build.query<Schemas['PropertyList'], void>({
      query: () => ({ url: '/properties' }),
      providesTags: ['Properties'],
    }),
  }),
});

export const { useListPropertiesQuery } = propertiesApi;
