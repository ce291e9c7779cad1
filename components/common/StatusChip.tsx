import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_STYLES, type Tone } from './tones';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1.5 rounded-[20px] px-2.5 py-1 ${backgroundClass}`}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="chip" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
