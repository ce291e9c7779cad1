import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';
import { SHADOWS } from '@/theme/theme';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface VariantStyle {
  color: TextColor;
  className?: string;
  gradient?: 'primary' | 'sos';
}

const VARIANTS = {
  primary: { color: 'inverse', gradient: 'primary' },
  sos: { color: 'inverse', gradient: 'sos' },
  secondary: { color: 'text', className: 'border border-border bg-surface' },
  danger: { color: 'inverse', className: 'bg-danger-solid' },
  dangerSoft: { color: 'danger', className: 'bg-danger-soft' },
  inverse: { color: 'ink', className: 'bg-inverse' },
  plain: { color: 'primary' },
} satisfies Record<string, VariantStyle>;

const SIZES = {
  regular: { className: 'min-h-[54px] px-5', textVariant: 'button' },
  small: { className: 'min-h-11 px-4', textVariant: 'action' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'regular', icon, isBusy, isDisabled } = props;
  const { color, className = '', gradient }: VariantStyle = VARIANTS[variant];
  const colors = useThemeColors();

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      className={`rounded-full ${isDisabled ? 'opacity-50' : ''} ${props.className ?? ''}`}
      style={gradient && { boxShadow: SHADOWS[gradient] }}
    >
      <View
        className={`grow flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-2 ${SIZES[size].className} ${className}`}
      >
        {gradient && <GradientFill name={gradient} />}
        {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isBusy && <Icon name={icon} color={color} />}
        <Text variant={SIZES[size].textVariant} color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
