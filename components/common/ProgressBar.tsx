import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decorative: state the progress in text beside it. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-field">
      <View className="h-full rounded-full bg-primary" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
