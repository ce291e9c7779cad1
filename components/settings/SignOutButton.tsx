import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/store/session/sessionThunks';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label={t('auth.signOut')} variant="plain" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon="log-out-outline"
        isDestructive={false}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        cancelLabel={t('settings.signOut.cancel')}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
