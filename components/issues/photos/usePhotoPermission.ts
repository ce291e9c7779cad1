import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { PermissionState } from '@/services/device/permissions';
import { selectIsForeground } from '@/store/deviceStatusSlice';
import { getPhotoPermission, type PhotoSourceName } from '@/store/issues/photoSources';

interface PhotoPermission {
  /** Undefined until the phone has answered. */
  state?: PermissionState;
  request: () => Promise<PermissionState>;
}

/** The state is read again whenever the resident returns to the app, perhaps from the phone's settings. */
export function usePhotoPermission(sourceName: PhotoSourceName): PhotoPermission {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    if (isForeground)
      dispatch(getPhotoPermission(sourceName))
        .getState()
        .then(setState, () => setState('undetermined'));
  }, [dispatch, isForeground, sourceName]);

  async function request(): Promise<PermissionState> {
    const nextState = await dispatch(getPhotoPermission(sourceName))
      .request()
      .catch((): PermissionState => 'blocked');
    setState(nextState);
    return nextState;
  }

  return { state, request };
}
