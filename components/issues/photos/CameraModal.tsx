import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../common/ScrollContent';
import { CameraCapture } from './CameraCapture';
import { FullScreenModal } from './FullScreenModal';
import { PhotoPermissionExplainer } from './PhotoPermissionExplainer';
import { usePhotoPermission } from './usePhotoPermission';

interface CameraModalProps {
  /** Receives a temporary file, which it must delete. */
  onCapture: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps): ReactElement | null {
  const { t } = useTranslation();
  const { state, request } = usePhotoPermission('camera');
  if (!state) return null;

  return (
    <FullScreenModal title={t('issues.photos.camera')} isDark={state === 'granted'} onClose={onClose}>
      {state === 'granted' ? (
        <CameraCapture onCapture={onCapture} />
      ) : (
        <ScrollContent>
          <PhotoPermissionExplainer sourceName="camera" state={state} onAllow={() => void request()} onSkip={onClose} />
        </ScrollContent>
      )}
    </FullScreenModal>
  );
}
