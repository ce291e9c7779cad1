import { randomUUID } from 'expo-crypto';
import { MAX_PHOTO_COUNT } from '@/services/outbox/reportRules';
import { getResidentPath } from '@/services/storage/residentStorage';
import { selectResidentId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { draftPhotosChanged, pickerToggled, selectReportDraft } from './draftsSlice';
import { commitChange } from './outboxPersistence';

/** Why a photo was left out of the draft. */
export type PhotoImportFailure = 'limit' | 'unreadable' | 'storage';

/** Zero once the draft is gone, which includes the end of the session. */
function countFreeSlots(state: RootState, draftId: string): number {
  return MAX_PHOTO_COUNT - (selectReportDraft(state, draftId)?.photos.length ?? MAX_PHOTO_COUNT);
}

function importPhoto(draftId: string, sourceUri: string): AppThunk<Promise<PhotoImportFailure | undefined>> {
  return async (dispatch, getState, { fileStorage, photoCompressor }) => {
    const residentId = selectResidentId(getState());
    const canAddPhoto = (): boolean =>
      selectResidentId(getState()) === residentId && countFreeSlots(getState(), draftId) > 0;
    if (!residentId || !canAddPhoto()) return 'limit';

    const compressedUri = await photoCompressor.compressPhoto(sourceUri).catch(() => undefined);
    if (!compressedUri) return 'unreadable';

    const clientId = randomUUID();
    const path = getResidentPath(residentId, 'photos', `${clientId}.jpg`);
    try {
      if (!canAddPhoto()) return 'limit';
      await fileStorage.importFile(compressedUri, path);
    } catch {
      return 'storage';
    } finally {
      await fileStorage.deleteTemporaryFile(compressedUri);
    }

    if (!canAddPhoto()) {
      await fileStorage.deleteFile(path);
      return 'limit';
    }
    const photos = [...(selectReportDraft(getState(), draftId)?.photos ?? []), { clientId, path }];
    await dispatch(commitChange(draftPhotosChanged({ draftId, photos })));
    return undefined;
  };
}

/** Compresses the temporary files into the draft and deletes them. Resolves to the first failure, if any. */
export function addDraftPhotos(
  draftId: string,
  sourceUris: string[],
): AppThunk<Promise<PhotoImportFailure | undefined>> {
  return async (dispatch, _getState, { fileStorage }) => {
    let firstFailure: PhotoImportFailure | undefined;
    // One at a time: a decoded camera photo takes 50 MB of memory or more.
    for (const sourceUri of sourceUris) {
      const failure = await dispatch(importPhoto(draftId, sourceUri));
      firstFailure ??= failure;
      await fileStorage.deleteTemporaryFile(sourceUri);
    }
    return firstFailure;
  };
}

export function removeDraftPhoto(draftId: string, clientId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const photos = selectReportDraft(getState(), draftId)?.photos.filter((photo) => photo.clientId !== clientId);
    if (photos) void dispatch(commitChange(draftPhotosChanged({ draftId, photos })));
  };
}

/** Opens the gallery once the draft is stored, since Android may destroy the app meanwhile. Rejects if it cannot open. */
export function pickPhotos(draftId: string): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { photoLibrary }) => {
    await dispatch(commitChange(pickerToggled({ draftId, isOpen: true })));
    try {
      return await photoLibrary.pickPhotos(countFreeSlots(getState(), draftId));
    } finally {
      await dispatch(commitChange(pickerToggled({ draftId, isOpen: false })));
    }
  };
}

/** Returns what the resident chose in a gallery that outlived the app's process. */
export function recoverPickedPhotos(draftId: string): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { photoLibrary }) => {
    if (!selectReportDraft(getState(), draftId)?.isPickerOpen) return [];
    await dispatch(commitChange(pickerToggled({ draftId, isOpen: false })));
    return photoLibrary.takePendingPhotos().catch(() => []);
  };
}
