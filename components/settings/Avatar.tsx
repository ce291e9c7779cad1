import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInitials } from '@/utils/names';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** Decorative: the resident's initials, or a figure while their name is unknown. */
export function Avatar({ fullName }: { fullName?: string }): ReactElement {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-primary-soft">
      {fullName === undefined ? (
        <Icon name="person-outline" color="primary" />
      ) : (
        <Text variant="strong" color="primary" maxFontSizeMultiplier={1.2}>
          {getInitials(fullName)}
        </Text>
      )}
    </View>
  );
}
