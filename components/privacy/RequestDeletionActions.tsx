import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/hooks/useStore';
import { getApiFailure } from '@/services/api/apiFailure';
import { playHaptic } from '@/services/device/haptics';
import { useRequestDeletionMutation } from '@/store/api/privacyApi';
import { selectIsOnline } from '@/store/deviceStatusSlice';
import { selectProperties } from '@/store/properties/propertySelectors';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { Text } from '../common/Text';
import { DataExportButton } from './DataExportButton';

export function RequestDeletionActions(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const propertyCount = useAppSelector(selectProperties)?.length ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestDeletion, { isLoading, error, reset }] = useRequestDeletionMutation();
  const failureName = getApiFailure(error).code === 'network_failure' ? 'offline' : 'failed';

  async function confirmRequest(): Promise<void> {
    const { data } = await requestDeletion();
    playHaptic(data ? 'success' : 'error');
  }

  function closeSheet(): void {
    // "Keep my account" cannot recall a request that is on its way.
    if (isLoading) return;
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      {isOnline ? (
        <DataExportButton label={t('privacy.export.actionBeforeDeletion')} />
      ) : (
        <Text variant="label" color="muted" className="text-center">
          {t('privacy.explanation.needsConnection')}
        </Text>
      )}
      <Button
        label={t('privacy.explanation.request')}
        variant="dangerSoft"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon="trash-outline"
        title={t('privacy.confirmation.title')}
        message={t('privacy.confirmation.message', { count: propertyCount })}
        confirmLabel={t('privacy.confirmation.confirm')}
        cancelLabel={t('privacy.confirmation.cancel')}
        isBusy={isLoading}
        error={error && t(`privacy.confirmation.${failureName}`)}
        onConfirm={confirmRequest}
        onCancel={closeSheet}
      />
    </>
  );
}
