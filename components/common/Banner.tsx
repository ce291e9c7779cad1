import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_STYLES, type Tone } from './tones';

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  /** Announces the message to screen readers. Set it for the result of an action. */
  isAlert?: boolean;
}

export function Banner({ message, tone, icon = 'information-circle-outline', isAlert }: BannerProps): ReactElement {
  const { backgroundClass, color } = TONE_STYLES[tone];
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      className={`flex-row items-center gap-2.5 rounded-2xl px-3.5 py-2.5 ${backgroundClass}`}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
