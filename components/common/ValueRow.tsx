import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextColor } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  color?: TextColor;
}

/** A label and its figure, read as one phrase by a screen reader. */
export function ValueRow({ label, value, color }: ValueRowProps): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text color={color}>{label}</Text>
      <Text variant="rowTitle" color={color} isTabular>
        {value}
      </Text>
    </View>
  );
}
