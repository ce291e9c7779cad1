import type { PermissionResponse } from 'expo';

/** `denied` can be asked again. `blocked` can be changed only in the phone's settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export function getPermissionState({ granted, canAskAgain, status }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}
