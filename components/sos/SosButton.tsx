import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SHADOWS } from '@/theme/theme';
import { Touchable } from '../common/Touchable';
import { SosMark } from './SosMark';

const MAX_DIAMETER = 288;
const SCREEN_HEIGHT_RATIO = 0.35;

export function SosButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * SCREEN_HEIGHT_RATIO);

  return (
    <Touchable
      aria-label={t('sos.buttonLabel')}
      accessibilityHint={t('sos.ready.message')}
      onPress={onPress}
      className="items-center justify-center self-center rounded-full"
      style={{ width: diameter, height: diameter }}
    >
      <View className="absolute h-full w-full rounded-full bg-sos opacity-10" />
      <View className="absolute h-[85%] w-[85%] rounded-full bg-sos opacity-15" />
      <View className="rounded-full" style={{ boxShadow: SHADOWS.sos }}>
        <SosMark diameter={diameter * 0.7} />
      </View>
    </Touchable>
  );
}
