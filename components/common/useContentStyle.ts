import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '@/theme/theme';

/**
 * The style of a screen's scrolling content. It fills the screen, so that a MessageState is centred, and outside the
 * tabs it clears the home indicator.
 */
export function useContentStyle(): ViewStyle {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SCREEN_PADDING + (isInsideTabs ? 0 : bottom),
  };
}
