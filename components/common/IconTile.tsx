import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONE_STYLES, type Tone } from './tones';

const SIZES = {
  row: { className: 'h-10 w-10 rounded-[13px]', iconSize: 20 },
  sheet: { className: 'h-16 w-16 rounded-full', iconSize: 30 },
  hero: { className: 'h-[104px] w-[104px] rounded-full', iconSize: 50 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'neutral', size = 'row' }: IconTileProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={`items-center justify-center ${SIZES[size].className} ${backgroundClass}`}>
      <Icon name={icon} size={SIZES[size].iconSize} color={color} />
    </View>
  );
}
