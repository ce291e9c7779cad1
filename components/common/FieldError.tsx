import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="label" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
