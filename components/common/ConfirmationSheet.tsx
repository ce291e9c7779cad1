import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Message } from './MessageState';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Why the last confirmation failed. A toast would be hidden behind the sheet. */
  error?: string;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const { isOpen, icon, title, message, isDestructive = true, isBusy, error, onCancel } = props;
  return (
    <Sheet isOpen={isOpen} label={title} onClose={onCancel}>
      <Message
        picture={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size="sheet" />}
        title={title}
        message={message}
      />
      {error !== undefined && <Banner isAlert tone="danger" icon="alert-circle-outline" message={error} />}
      <View className="gap-2.5">
        <Button
          label={props.confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={props.onConfirm}
        />
        <Button label={props.cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </Sheet>
  );
}
