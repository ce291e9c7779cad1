import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useThemeColors } from '@/hooks/useThemeColors';
import { GradientFill } from '../common/GradientFill';
import { Text } from '../common/Text';

// The house of assets/logo.svg.
const HOUSE_PATH = 'M48 19 20 42v31a3 3 0 0 0 3 3h14V60a11 11 0 0 1 22 0v16h14a3 3 0 0 0 3-3V42z';

export function Brand(): ReactElement {
  const { t } = useTranslation();
  const { inverse, sun } = useThemeColors();
  return (
    <View className="flex-row items-center justify-center gap-2.5">
      <View aria-hidden className="overflow-hidden rounded-[10px]">
        <GradientFill name="primary" />
        <View>
          <Svg width={38} height={38} viewBox="0 0 96 96">
            <Path d={HOUSE_PATH} fill={inverse} stroke={inverse} strokeWidth={3} strokeLinejoin="round" />
            <Circle cx={48} cy={37} r={4.5} fill={sun} />
          </Svg>
        </View>
      </View>
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </Text>
    </View>
  );
}
