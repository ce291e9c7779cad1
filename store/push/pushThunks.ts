import type { PermissionState } from '@/services/device/permissions';
import { getResidentPath } from '@/services/storage/residentStorage';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValues';
import { requireResidentId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import {
  permissionRead,
  preferencesChanged,
  selectNotificationPreferences,
  type NotificationPreferences,
} from './pushSlice';

export function getStoredPreferences(residentId: string): StoredValue<NotificationPreferences> {
  return createStoredValue(getResidentPath(residentId, 'pushPreferences'));
}

/** Applies at once, and reaches the server when it can. Rejects when the phone's storage is full. */
export function changeNotificationPreferences(changes: Partial<NotificationPreferences>): AppThunk {
  return (dispatch, getState) => {
    dispatch(preferencesChanged(changes));
    return getStoredPreferences(requireResidentId(getState())).save(selectNotificationPreferences(getState()));
  };
}

/** Reads the permission without prompting. */
export function readNotificationPermission(): AppThunk<Promise<PermissionState>> {
  return async (dispatch, _getState, { pushGateway }) =>
    dispatch(permissionRead(await pushGateway.getPermission())).payload;
}

/** Shows the system prompt. Once the permission is granted, the device registers in the background. */
export function requestNotificationPermission(): AppThunk<Promise<PermissionState>> {
  return async (dispatch, _getState, { pushGateway }) =>
    dispatch(permissionRead(await pushGateway.requestPermission())).payload;
}
