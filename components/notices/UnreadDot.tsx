import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decorative: the label of its row says "Unread". */
export function UnreadDot(): ReactElement {
  return <View className="h-2 w-2 rounded-full bg-primary" />;
}
