import type { Schemas } from '@/services/api/types';
import { propertiesApi } from '../api/propertiesApi';
import type { RootState } from '../types';
import { selectSelectedPropertyId } from './propertiesSlice';

const selectPropertiesQuery = propertiesApi.endpoints.listProperties.select();

/** Undefined until the list has been fetched or restored from the cache. */
export function selectProperties(state: RootState): Schemas['Property'][] | undefined {
  return selectPropertiesQuery(state).data?.items;
}

/** The selected property, or the only one. */
export function selectActiveProperty(state: RootState): Schemas['Property'] | undefined {
  const properties = selectProperties(state);
  if (properties?.length === 1) return properties[0];
  return properties?.find(({ id }) => id === selectSelectedPropertyId(state));
}
