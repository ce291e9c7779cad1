import { useColorScheme } from 'nativewind';
import { THEME_COLORS, type ThemeColors } from '@/theme/theme';

/** For props that take a colour value. Everything else uses token classes such as `bg-surface`. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useColorScheme().colorScheme ?? 'light'];
}
