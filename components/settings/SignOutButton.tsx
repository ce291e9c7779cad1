import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectUnsentItemCount } from '@/store/outbox/outboxSlice';
import { signOut } from '@/store/session/sessionThunks';
import { selectHasUnsentCancellation, selectHasUnsentSos } from '@/store/sos/sosSlice';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

/** Says what sign-out would discard. Undefined once everything has been sent. */
function useUnsentWarning(): string | undefined {
  const { t } = useTranslation();
  const hasUnsentSos = useAppSelector(selectHasUnsentSos);
  const hasUnsentCancellation = useAppSelector(selectHasUnsentCancellation);
  const unsentItemCount = useAppSelector(selectUnsentItemCount);
  if (!hasUnsentSos && !hasUnsentCancellation && unsentItemCount === 0) return undefined;

  const sentences = [
    hasUnsentSos && t('settings.signOut.unsent.sos'),
    hasUnsentCancellation && t('settings.signOut.unsent.sosCancellation'),
    unsentItemCount > 0 && t('settings.signOut.unsent.items', { count: unsentItemCount }),
    t('settings.signOut.unsent.consequence'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const warning = useUnsentWarning();

  return (
    <>
      <Button label={t('auth.signOut')} variant="plain" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon={warning ? 'cloud-offline-outline' : 'log-out-outline'}
        isDestructive={warning !== undefined}
        title={t(warning ? 'settings.signOut.unsent.title' : 'settings.signOut.title')}
        message={warning ?? t('settings.signOut.message')}
        confirmLabel={t(warning ? 'settings.signOut.unsent.confirm' : 'settings.signOut.confirm')}
        cancelLabel={t('settings.signOut.cancel')}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
