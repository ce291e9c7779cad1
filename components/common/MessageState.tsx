import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface MessageProps {
  picture?: ReactNode;
  title: string;
  message?: string;
}

/** A centred picture, heading and sentence. */
export function Message({ picture, title, message }: MessageProps): ReactElement {
  return (
    <View className="items-center gap-1.5">
      {picture !== undefined && <View className="mb-2.5 w-full items-center">{picture}</View>}
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}

/** A Message that fills the available space, for empty and error states. `children` are the next actions. */
export function MessageState({ children, ...messageProps }: MessageProps & { children?: ReactNode }): ReactElement {
  return (
    <View className="grow justify-center gap-5 px-2 py-8">
      <Message {...messageProps} />
      {children ? <View className="gap-2.5">{children}</View> : null}
    </View>
  );
}
