import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { OutboxPhoto } from '@/services/outbox/outboxItem';
import { MAX_PHOTO_COUNT } from '@/services/outbox/reportRules';
import { removeDraftPhoto } from '@/store/outbox/draftPhotoThunks';
import { FieldError } from '../../common/FieldError';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { CameraModal } from '../photos/CameraModal';
import { GalleryPermissionSheet } from '../photos/GalleryPermissionSheet';
import { PHOTO_TILE_CLASS, PhotoGrid } from '../photos/PhotoGrid';
import type { DraftPhotos } from './useDraftPhotos';

function SourceTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className={`items-center justify-center gap-1 border border-dashed border-primary ${PHOTO_TILE_CLASS}`}
    >
      <Icon name={icon} size={22} color="primary" />
      <Text variant="chip" color="primary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PhotoFieldProps extends DraftPhotos {
  draftId: string;
  photos: OutboxPhoto[];
  /** Called before a photo is added, since photos belong to a stored draft. */
  saveDraft: () => void;
}

export function PhotoField(props: PhotoFieldProps): ReactElement {
  const { draftId, photos, isBusy, failure, saveDraft } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useThemeColors();
  const [openModal, setOpenModal] = useState<'camera' | 'galleryPermission'>();
  const closeModal = (): void => setOpenModal(undefined);

  function openCamera(): void {
    Keyboard.dismiss();
    saveDraft();
    setOpenModal('camera');
  }

  async function openGallery(): Promise<void> {
    Keyboard.dismiss();
    saveDraft();
    setOpenModal((await props.openGallery()) ? undefined : 'galleryPermission');
  }

  function addCapturedPhoto(uri: string): void {
    closeModal();
    void props.addPhotos([uri]);
  }

  return (
    <View className="gap-2">
      <Text variant="label" className="px-1">
        {`${t('issues.photos.title')} `}
        <Text variant="detail" color="muted">
          {t('issues.photos.count', { count: photos.length, max: MAX_PHOTO_COUNT })}
        </Text>
      </Text>
      <PhotoGrid photos={photos} onRemove={(clientId) => dispatch(removeDraftPhoto(draftId, clientId))}>
        {isBusy && (
          <View className={`items-center justify-center bg-field ${PHOTO_TILE_CLASS}`}>
            <ActivityIndicator aria-label={t('issues.photos.preparing')} color={colors.primary} />
          </View>
        )}
        {!isBusy && photos.length < MAX_PHOTO_COUNT && (
          <>
            <SourceTile icon="camera-outline" label={t('issues.photos.camera')} onPress={openCamera} />
            <SourceTile icon="images-outline" label={t('issues.photos.gallery')} onPress={openGallery} />
          </>
        )}
      </PhotoGrid>
      {failure !== undefined && <FieldError message={t(`issues.photos.errors.${failure}`)} />}
      {openModal === 'camera' && <CameraModal onCapture={addCapturedPhoto} onClose={closeModal} />}
      {openModal === 'galleryPermission' && <GalleryPermissionSheet onGranted={openGallery} onClose={closeModal} />}
    </View>
  );
}
