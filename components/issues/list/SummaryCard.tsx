import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../common/Card';
import type { IconName } from '../../common/Icon';
import { IconTile } from '../../common/IconTile';
import { Text } from '../../common/Text';
import type { Tone } from '../../common/tones';
import { Touchable } from '../../common/Touchable';

interface SummaryCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  chip?: ReactNode;
  /** Shown opposite the chip. */
  note?: string;
  /** Controls, below the pressable area. */
  footer?: ReactNode;
  onPress: () => void;
}

/** One entry of the Issues list: an issue, an outbox item or a draft. */
export function SummaryCard({
  icon,
  tone,
  title,
  detail,
  chip,
  note,
  footer,
  onPress,
}: SummaryCardProps): ReactElement {
  return (
    <View className="pb-3">
      <Card>
        <Touchable onPress={onPress} className="gap-2.5 px-4 py-3.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1 gap-0.5">
              <Text variant="strong" numberOfLines={3}>
                {title}
              </Text>
              {detail ? (
                <Text variant="detail" color="muted" numberOfLines={2}>
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
          {chip ? (
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
              {chip}
              <Text variant="detail" color="muted" className="shrink">
                {note}
              </Text>
            </View>
          ) : null}
        </Touchable>
        {footer ? <View className="-mt-1 px-4 pb-3.5">{footer}</View> : null}
      </Card>
    </View>
  );
}
