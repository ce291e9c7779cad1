import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsOnline } from '@/store/deviceStatusSlice';
import { getImageSource, refreshImageAuthorization, type PhotoLocation } from '@/store/issues/photoSources';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';

interface PhotoProps {
  photo: PhotoLocation;
  label: string;
  /** Shows the whole picture on a dark background, where a thumbnail crops it. */
  isFullScreen?: boolean;
}

function PhotoImage({ photo, label, isFullScreen }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [source, setSource] = useState(() => dispatch(getImageSource(photo)));

  async function retryOrFail(failedSource: ImageSource): Promise<void> {
    const hasNewToken = await dispatch(refreshImageAuthorization(failedSource));
    // The outbox deletes the phone's file once the server has the photo.
    const canRetry = hasNewToken || !failedSource.headers;
    setSource(canRetry ? dispatch(getImageSource({ url: photo.url })) : undefined);
  }

  if (!source) {
    const color = isFullScreen ? 'inverse' : 'muted';
    return (
      <View className="flex-1 items-center justify-center gap-1 p-1">
        <Icon name="image-outline" size={isFullScreen ? 44 : 20} color={color} />
        <Text
          variant={isFullScreen ? 'body' : 'caption'}
          color={color}
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          {t(isFullScreen ? 'issues.photos.unavailableLong' : 'issues.photos.unavailable')}
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={isFullScreen ? 'contain' : 'cover'}
      allowDownscaling={!isFullScreen}
      cachePolicy={source.headers ? 'disk' : 'memory'}
      onError={() => void retryOrFail(source)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent. A photo that failed to load is tried again when the connection returns. */
export function Photo(props: PhotoProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const [connection, setConnection] = useState({ isOnline, reconnectionCount: 0 });
  if (connection.isOnline !== isOnline) {
    setConnection({ isOnline, reconnectionCount: connection.reconnectionCount + Number(isOnline) });
  }
  return <PhotoImage key={connection.reconnectionCount} {...props} />;
}
