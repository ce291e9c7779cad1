import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from './Button';
import { MessageState } from './MessageState';

interface PermissionExplainerProps {
  picture: ReactNode;
  title: string;
  message: string;
  allowLabel: string;
  /** The phone will not prompt again, so the main action opens its settings. */
  isBlocked?: boolean;
  /** Offers the phone's settings beside the prompt. */
  hasSettingsLink?: boolean;
  isBusy?: boolean;
  onAllow: () => void;
  onSkip: () => void;
}

/** Says why the app needs a permission before the phone's own prompt appears. */
export function PermissionExplainer({
  allowLabel,
  isBlocked,
  hasSettingsLink,
  isBusy,
  onAllow,
  onSkip,
  ...messageProps
}: PermissionExplainerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState {...messageProps}>
      {!isBlocked && <Button label={allowLabel} isBusy={isBusy} onPress={onAllow} />}
      {(isBlocked || hasSettingsLink) && (
        <Button
          label={t('common.permission.openSettings')}
          icon="settings-outline"
          variant={isBlocked ? 'primary' : 'secondary'}
          onPress={() => void Linking.openSettings()}
        />
      )}
      <Button label={t('common.permission.notNow')} variant="plain" onPress={onSkip} />
    </MessageState>
  );
}
