import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteTemporaryPhoto } from '@/store/issues/photoSources';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

const FLASH_MODES = {
  auto: { icon: 'flash-outline', next: 'on' },
  on: { icon: 'flash', next: 'off' },
  off: { icon: 'flash-off-outline', next: 'auto' },
} as const;

/** The viewfinder, then the picture with Retake and Use photo. */
export function CameraCapture({ onCapture }: { onCapture: (uri: string) => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const camera = useRef<CameraView>(null);
  const acceptedUri = useRef<string>(undefined);
  const [flash, setFlash] = useState<keyof typeof FLASH_MODES>('auto');
  const [isReady, setIsReady] = useState(false);
  const [pictureUri, setPictureUri] = useState<string>();
  const [error, setError] = useState<string>();

  // Deletes a picture that is retaken or abandoned.
  useEffect(
    () => () => {
      if (pictureUri && pictureUri !== acceptedUri.current) void dispatch(deleteTemporaryPhoto(pictureUri));
    },
    [dispatch, pictureUri],
  );

  async function takePicture(): Promise<void> {
    setIsReady(false);
    const picture = await camera.current?.takePictureAsync().catch(() => undefined);
    setPictureUri(picture?.uri);
    setError(picture ? undefined : t('issues.camera.captureFailed'));
    setIsReady(true);
  }

  function acceptPicture(uri: string): void {
    if (acceptedUri.current) return;
    acceptedUri.current = uri;
    onCapture(uri);
  }

  return (
    <>
      <View className="flex-1 overflow-hidden">
        <CameraView
          ref={camera}
          facing="back"
          flash={flash}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          onMountError={() => setError(t('issues.camera.unavailable'))}
          style={StyleSheet.absoluteFill}
        />
        {pictureUri !== undefined && (
          <View className="flex-1 bg-backdrop">
            <Image
              source={{ uri: pictureUri }}
              accessibilityLabel={t('issues.camera.preview')}
              contentFit="contain"
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        {error !== undefined && (
          <View className="absolute inset-x-5 top-3">
            <Banner isAlert tone="danger" icon="alert-circle-outline" message={error} />
          </View>
        )}
      </View>
      <View className="min-h-[116px] flex-row items-center gap-3 px-5 py-3">
        {pictureUri === undefined ? (
          <>
            <View className="flex-1 items-center gap-1">
              <IconButton
                icon={FLASH_MODES[flash].icon}
                label={t(`issues.camera.flash.${flash}`)}
                color={flash === 'on' ? 'sun' : 'inverse'}
                className="bg-backdrop-control"
                onPress={() => setFlash(FLASH_MODES[flash].next)}
              />
              <Text aria-hidden variant="caption" color="inverse" maxFontSizeMultiplier={1.3}>
                {t(`issues.camera.flash.${flash}`)}
              </Text>
            </View>
            <Touchable
              aria-label={t('issues.camera.takePhoto')}
              disabled={!isReady}
              onPress={takePicture}
              className={`h-[76px] w-[76px] rounded-full border-4 border-inverse p-1 ${isReady ? '' : 'opacity-50'}`}
            >
              <View className="flex-1 rounded-full bg-inverse" />
            </Touchable>
            <View className="flex-1" />
          </>
        ) : (
          <>
            <Button
              label={t('issues.camera.retake')}
              variant="inverse"
              className="flex-1"
              onPress={() => setPictureUri(undefined)}
            />
            <Button label={t('issues.camera.usePhoto')} className="flex-1" onPress={() => acceptPicture(pictureUri)} />
          </>
        )}
      </View>
    </>
  );
}
