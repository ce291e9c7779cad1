import { createStoredValue, listStorageKeys, type StoredValue } from '@/services/storage/storedValues';
import type { SessionEndReason } from './sessionSlice';

const PENDING_WIPE_PREFIX = 'pendingWipes/';

export type WipeReason = Exclude<SessionEndReason, 'expired'>;

export const storedSession = createStoredValue<{ residentId: string }>('session');

/** Names the resident whose session expired, until the next sign-in. */
export const storedExpiredSession = createStoredValue<{ residentId: string }>('expiredSession');

/** Present from an account's deletion until the resident has read "Your data has been deleted". */
export const storedDeletionNotice = createStoredValue<true>('deletionNotice');

/** Written before a wipe and removed after it, so that the next launch finishes one that was interrupted. */
export function getPendingWipe(residentId: string): StoredValue<WipeReason> {
  return createStoredValue(PENDING_WIPE_PREFIX + residentId);
}

export async function listPendingWipeResidentIds(): Promise<string[]> {
  return (await listStorageKeys(PENDING_WIPE_PREFIX)).map((key) => key.slice(PENDING_WIPE_PREFIX.length));
}
