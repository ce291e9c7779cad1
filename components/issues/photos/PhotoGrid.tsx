import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoLocation } from '@/store/issues/photoSources';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

export const PHOTO_TILE_CLASS = 'h-20 w-20 rounded-2xl';

interface PhotoGridProps {
  photos: (PhotoLocation & { isSent?: boolean })[];
  /** Gives each photo that has not been sent a remove button. */
  onRemove?: (clientId: string) => void;
  /** Further tiles, after the photos. */
  children?: ReactNode;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ photos, onRemove, children }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {photos.map((photo, index) => {
        const label = t('issues.photos.label', { number: index + 1, total: photos.length });
        return (
          <View key={photo.clientId}>
            <Touchable
              aria-label={label}
              onPress={() => setOpenIndex(index)}
              className={`overflow-hidden bg-field ${PHOTO_TILE_CLASS}`}
            >
              <Photo photo={photo} label={label} />
            </Touchable>
            {onRemove && !photo.isSent && (
              <Touchable
                aria-label={t('issues.photos.remove', { number: index + 1 })}
                onPress={() => onRemove(photo.clientId)}
                className="absolute -right-2 -top-2 h-11 w-11 items-end"
              >
                <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-background bg-text">
                  <Icon name="close" size={15} color="background" />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {children}
      {openIndex !== undefined && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </View>
  );
}
