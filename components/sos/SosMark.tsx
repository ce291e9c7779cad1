import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill } from '../common/GradientFill';
import { Text } from '../common/Text';

const FONT_SIZE_RATIO = 0.29;

/** The round SOS symbol. Decorative: the control around it carries the label. */
export function SosMark({ diameter }: { diameter: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: diameter, height: diameter }}
    >
      <GradientFill name="sos" />
      <Text
        variant="display"
        color="inverse"
        maxFontSizeMultiplier={1}
        style={{ fontSize: diameter * FONT_SIZE_RATIO }}
      >
        {t('sos.mark')}
      </Text>
    </View>
  );
}

export function SosTabIcon({ isFocused }: { isFocused: boolean }): ReactElement {
  return (
    <View className={`mt-0.5 rounded-full p-1 ${isFocused ? 'bg-danger-soft' : 'bg-transparent'}`}>
      <SosMark diameter={52} />
    </View>
  );
}
