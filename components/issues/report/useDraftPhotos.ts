import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { getPhotoPermission } from '@/store/issues/photoSources';
import {
  addDraftPhotos,
  pickPhotos,
  recoverPickedPhotos,
  type PhotoImportFailure,
} from '@/store/outbox/draftPhotoThunks';

export interface DraftPhotos {
  /** True from opening the gallery until its photos are in the draft. */
  isBusy: boolean;
  failure?: PhotoImportFailure | 'gallery';
  addPhotos: (temporaryUris: string[]) => Promise<void>;
  /** Resolves to false if the phone refused the gallery for want of permission. */
  openGallery: () => Promise<boolean>;
}

export function useDraftPhotos(draftId: string): DraftPhotos {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<DraftPhotos['failure']>();

  const addPhotos = useCallback(
    async (temporaryUris: string[]) => {
      setIsBusy(true);
      setFailure(await dispatch(addDraftPhotos(draftId, temporaryUris)));
      setIsBusy(false);
    },
    [dispatch, draftId],
  );

  useEffect(() => {
    void dispatch(recoverPickedPhotos(draftId)).then((uris) => (uris.length > 0 ? addPhotos(uris) : undefined));
  }, [addPhotos, dispatch, draftId]);

  // The system's picker normally needs no permission, so it is tried before any is asked for.
  async function openGallery(): Promise<boolean> {
    setIsBusy(true);
    try {
      await addPhotos(await dispatch(pickPhotos(draftId)));
      return true;
    } catch {
      setIsBusy(false);
      const isGranted = (await dispatch(getPhotoPermission('gallery')).getState()) === 'granted';
      setFailure(isGranted ? 'gallery' : undefined);
      return isGranted;
    }
  }

  return { isBusy, failure, addPhotos, openGallery };
}
