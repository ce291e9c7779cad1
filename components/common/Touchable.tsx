import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A pressable area with the button role and press feedback. */
export function Touchable({ className = '', ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={`active:opacity-70 ${className}`} {...props} />;
}
