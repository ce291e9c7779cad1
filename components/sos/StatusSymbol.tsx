import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';
import { IconTile } from '../common/IconTile';
import { TONE_STYLES } from '../common/tones';
import type { StatusPresentation } from './statusPresentation';

// On a shorter screen the large symbol would push the actions out of view.
const MIN_HEIGHT_FOR_HERO = 720;

export function StatusSymbol({ icon, tone, isBusy, title }: StatusPresentation): ReactElement {
  const colors = useThemeColors();
  const isHero = useWindowDimensions().height >= MIN_HEIGHT_FOR_HERO;
  if (!isBusy) return <IconTile icon={icon} tone={tone} size={isHero ? 'hero' : 'sheet'} />;

  const { backgroundClass, color } = TONE_STYLES[tone];
  const sizeClass = isHero ? 'h-[104px] w-[104px]' : 'h-16 w-16';
  return (
    <View className={`items-center justify-center rounded-full ${sizeClass} ${backgroundClass}`}>
      <ActivityIndicator aria-label={title} size="large" color={colors[color]} />
    </View>
  );
}
