import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  detail?: string;
  leading?: ReactNode;
  /** Moves below the title when both do not fit. */
  trailing?: ReactNode;
  /** Spans the row's full width, below the rest. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, titleColor, detail, leading, trailing, children, onPress, hasChevron = Boolean(onPress) } = props;
  const className = 'min-h-[52px] justify-center gap-2 px-4 py-3.5';
  const content = (
    <>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
          <View className="shrink grow basis-28 gap-0.5">
            <Text variant="rowTitle" color={titleColor}>
              {title}
            </Text>
            {detail !== undefined && (
              <Text variant="detail" color="muted">
                {detail}
              </Text>
            )}
          </View>
          {trailing !== undefined && <View className="max-w-full items-end gap-1">{trailing}</View>}
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable aria-label={props.accessibilityLabel} onPress={onPress} className={className}>
      {content}
    </Touchable>
  );
}
