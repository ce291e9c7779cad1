import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '@/theme/theme';

/** The padding of a screen's scrolling content. Outside the tabs it also clears the home indicator. */
export function useContentStyle(): ViewStyle {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING + (isInsideTabs ? 0 : bottom) };
}
