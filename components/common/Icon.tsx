import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { ColorName } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useThemeColors()[color]} aria-hidden />;
}
