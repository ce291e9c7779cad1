import tokens from './tokens.json';

export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';
export type ColorName = keyof typeof tokens.light | keyof typeof tokens.fixed;
export type ThemeColors = Record<ColorName, string>;
export type GradientName = keyof typeof tokens.gradients;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: { ...tokens.light, ...tokens.fixed },
  dark: { ...tokens.dark, ...tokens.fixed },
};

export const GRADIENTS = tokens.gradients as Record<GradientName, [string, string]>;

/** Values for `boxShadow`, which draws alike on iOS and Android. */
export const SHADOWS = {
  primary: '0 6px 14px rgba(11, 107, 88, 0.22)',
  sos: '0 6px 14px rgba(207, 18, 89, 0.25)',
  raised: '0 1px 3px rgba(21, 33, 29, 0.14)',
  floating: '0 8px 28px rgba(0, 0, 0, 0.22)',
  tabBar: '0 -4px 16px rgba(21, 33, 29, 0.07)',
};

export const SCREEN_PADDING = 20;
