import type { ReactElement } from 'react';
import type { ColorName } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** The background, such as `bg-field`. */
  className?: string;
}

export function IconButton({ icon, label, onPress, color, className = '' }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
