import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../common/Sheet';
import { PhotoPermissionExplainer } from './PhotoPermissionExplainer';
import { usePhotoPermission } from './usePhotoPermission';

interface GalleryPermissionSheetProps {
  onGranted: () => void;
  onClose: () => void;
}

export function GalleryPermissionSheet({ onGranted, onClose }: GalleryPermissionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { state, request } = usePhotoPermission('gallery');
  if (!state) return null;

  async function requestPermission(): Promise<void> {
    if ((await request()) === 'granted') onGranted();
  }

  // It stays open once granted: iOS cannot present the gallery while a modal is closing.
  return (
    <Sheet isOpen label={t('issues.permission.gallery.title')} onClose={onClose}>
      <PhotoPermissionExplainer
        sourceName="gallery"
        state={state === 'granted' ? 'undetermined' : state}
        onAllow={() => void requestPermission()}
        onSkip={onClose}
      />
    </Sheet>
  );
}
