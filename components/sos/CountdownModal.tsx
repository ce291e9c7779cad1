import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatPropertyName } from '@/i18n/propertyLabels';
import { selectProperties } from '@/store/properties/propertySelectors';
import { COUNTDOWN_SECONDS, countdownCancelled, type Countdown } from '@/store/sos/sosSlice';
import { toastShown } from '@/store/toastSlice';
import { GradientFill } from '../common/GradientFill';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CountdownRing } from './CountdownRing';

const MAX_RING_DIAMETER = 240;
const RING_HEIGHT_RATIO = 0.29;

function getLocationLabelKey({ isLocating, fix }: Countdown): 'locating' | 'located' | 'noLocation' {
  if (isLocating) return 'locating';
  return fix ? 'located' : 'noLocation';
}

export function CountdownModal({ countdown }: { countdown: Countdown }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const property = useAppSelector((state) => selectProperties(state)?.find(({ id }) => id === countdown.propertyId));
  const { remainingSeconds } = countdown;

  // The first sentence takes about two seconds to speak, so the next announcement is at 3.
  useAnnouncement(
    remainingSeconds > 3
      ? t('sos.countdown.started', { estate: property?.estate.name ?? '', count: COUNTDOWN_SECONDS })
      : String(remainingSeconds),
  );

  function cancelCountdown(): void {
    dispatch(countdownCancelled());
    dispatch(toastShown({ message: t('sos.countdown.cancelled'), tone: 'info' }));
  }

  return (
    <Modal
      aria-label={t('sos.countdown.title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cancelCountdown}
    >
      <StatusBar style="light" />
      <View
        className="flex-1 bg-sos px-5"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 16 }}
        onAccessibilityEscape={cancelCountdown}
      >
        <GradientFill name="sos" />
        <View className="flex-1 items-center justify-evenly gap-3 py-3">
          {/* Only this text scrolls, so no text size can push the ring or Cancel off the screen. */}
          <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-1">
            <Text role="heading" variant="title" color="inverse" maxFontSizeMultiplier={1.3} className="text-center">
              {t('sos.countdown.title')}
            </Text>
            <Text variant="rowTitle" color="inverse" maxFontSizeMultiplier={1.5} className="text-center">
              {property && formatPropertyName(property)}
            </Text>
          </ScrollView>
          <CountdownRing
            remainingSeconds={remainingSeconds}
            diameter={Math.min(MAX_RING_DIAMETER, (height * RING_HEIGHT_RATIO) / Math.sqrt(fontScale))}
          />
          <View className="flex-row items-center gap-2">
            <Icon name="location" color="inverse" size={18} />
            <Text variant="rowTitle" color="inverse" maxFontSizeMultiplier={1.5} className="shrink">
              {t(`sos.countdown.${getLocationLabelKey(countdown)}`)}
            </Text>
          </View>
        </View>
        <Touchable
          onPress={cancelCountdown}
          className="min-h-[68px] items-center justify-center rounded-full bg-inverse px-5 py-2"
        >
          <Text variant="heading" color="ink">
            {t('common.cancel')}
          </Text>
        </Touchable>
      </View>
    </Modal>
  );
}
