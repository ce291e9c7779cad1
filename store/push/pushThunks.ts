import type { PermissionState } from '@/services/device/permissions';
import type { AppThunk } from '../types';
import { permissionRead } from './pushSlice';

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
