import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/theme/theme';
import { formatBadgeCount } from '@/utils/badgeCount';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabLabelProps {
  label: string;
  icon: IconName;
  isFocused: boolean;
  /** Shown on the icon when above 0. The tab's accessibility label must include it. */
  badgeCount?: number;
}

/** The usual content of a tab's button: an icon, a label and the top indicator. */
export function TabLabel({ label, icon, isFocused, badgeCount = 0 }: TabLabelProps): ReactElement {
  const color = isFocused ? 'primary' : 'muted';
  return (
    <View className="items-center gap-0.5 self-stretch">
      <View className={`mb-1.5 h-1 w-10 rounded-b-full ${isFocused ? 'bg-primary' : 'bg-transparent'}`} />
      <Icon name={icon} size={24} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View
          aria-hidden
          className="absolute left-1/2 top-1.5 ml-0.5 min-w-[19px] items-center rounded-full border-2 border-surface bg-primary px-1"
        >
          <Text variant="caption" color="background" numberOfLines={1} maxFontSizeMultiplier={1}>
            {formatBadgeCount(badgeCount)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Draws each tab's `tabBarIcon` as the whole content of its button. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-3xl bg-surface px-2"
      style={{ paddingBottom: Math.max(insets.bottom - 8, 4), boxShadow: SHADOWS.tabBar }}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isFocused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={options?.tabBarAccessibilityLabel}
            aria-selected={isFocused}
            onPress={() => navigation.navigate(route.name)}
            className="min-h-[62px] flex-1 items-center"
          >
            {options?.tabBarIcon?.({ focused: isFocused, color: '', size: 24 })}
          </Touchable>
        );
      })}
    </View>
  );
}
