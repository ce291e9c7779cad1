import { getResidentPath } from '@/services/storage/residentStorage';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValues';
import { requireResidentId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { propertySelected } from './propertiesSlice';

function getStoredPropertyId(residentId: string): StoredValue<string> {
  return createStoredValue(getResidentPath(residentId, 'selectedPropertyId'));
}

export function restoreSelectedProperty(residentId: string): AppThunk {
  return async (dispatch) => {
    dispatch(propertySelected(await getStoredPropertyId(residentId).load()));
  };
}

export function forgetSelectedProperty(residentId: string): Promise<void> {
  return getStoredPropertyId(residentId).remove();
}

export function switchProperty(propertyId: string): AppThunk {
  return async (dispatch, getState) => {
    dispatch(propertySelected(propertyId));
    // If the phone's storage is full, the choice lasts until the next launch.
    await Promise.allSettled([getStoredPropertyId(requireResidentId(getState())).save(propertyId)]);
  };
}
