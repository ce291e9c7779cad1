import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const MIN_COLUMN_WIDTH = 100;

/** A table that is wider than the screen scrolls sideways, and says so. */
export function MarkdownTable({ columnCount, children }: { columnCount: number; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const minWidth = columnCount * MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const [visibleWidth, setVisibleWidth] = useState<number>();
  const isScrollable = visibleWidth !== undefined && visibleWidth < minWidth;

  return (
    <View className="gap-1.5">
      <View className="overflow-hidden rounded-2xl border border-border">
        <ScrollView horizontal tabIndex={0} onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}>
          <View style={{ width: Math.max(minWidth, visibleWidth ?? 0) }}>{children}</View>
        </ScrollView>
      </View>
      {isScrollable && (
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="detail" color="muted" className="shrink">
            {t('notices.moreColumns')}
          </Text>
          <Icon name="arrow-forward" size={14} color="muted" />
        </View>
      )}
    </View>
  );
}
