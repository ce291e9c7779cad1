import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-extrabold tracking-[-0.5px]',
  title: 'font-extrabold text-[26px] leading-[33px] tracking-[-0.5px]',
  heading: 'font-extrabold text-[21px] leading-[28px] tracking-[-0.3px]',
  section: 'font-bold text-[17px] leading-[23px]',
  button: 'font-bold text-[16px] leading-[22px]',
  strong: 'font-bold text-[15px] leading-[21px]',
  rowTitle: 'font-semibold text-[15px] leading-[21px]',
  body: 'font-medium text-[15px] leading-[22px]',
  action: 'font-bold text-[14px] leading-[19px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  detail: 'font-medium text-[13px] leading-[18px]',
  chip: 'font-bold text-[12px] leading-[16px]',
  caption: 'font-semibold text-[11px] leading-[15px]',
};

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  primary: 'text-primary',
  info: 'text-info',
  warning: 'text-warning',
  danger: 'text-danger',
  background: 'text-background',
  inverse: 'text-inverse',
  'inverse-muted': 'text-inverse-muted',
  ink: 'text-ink',
  'danger-solid': 'text-danger-solid',
};

const MAX_FONT_SCALE = 2;
const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  /** `display` takes its size from `style`. */
  variant?: TextVariant;
  color?: TextColor;
  /** Gives every digit one width, for amounts in a column. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      style={[isTabular && TABULAR_FIGURES, style]}
      {...props}
    />
  );
}
