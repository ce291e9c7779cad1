import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { formatPropertyName } from '@/i18n/propertyLabels';
import { Text } from './Text';

/** The header of a tab: its title, the active property and an optional action. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-5 pb-3 pt-1">
      <View className="shrink grow basis-28">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {formatPropertyName(useActiveProperty())}
        </Text>
      </View>
      {action}
    </View>
  );
}
