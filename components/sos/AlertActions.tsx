import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectActiveProperty } from '@/store/properties/propertySelectors';
import { isSosClosed, type SosStatus } from '@/store/sos/sosSelectors';
import { cancelAlert, dismissSummary, startCountdown } from '@/store/sos/sosThunks';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

const ROW_BUTTON = { variant: 'secondary', className: 'max-w-full grow' } as const;

function CancelAlertButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button {...ROW_BUTTON} label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon="shield-outline"
        title={t('sos.confirmCancel.title')}
        message={t('sos.confirmCancel.message')}
        confirmLabel={t('sos.confirmCancel.confirm')}
        cancelLabel={t('sos.confirmCancel.keep')}
        onConfirm={() => {
          setIsConfirming(false);
          dispatch(cancelAlert());
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function AlertActions({ status }: { status: SosStatus }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const propertyId = useAppSelector(selectActiveProperty)?.id;
  const { phase } = status;
  const isDelivered = phase === 'sent' || phase === 'acknowledged';
  const isFinal = isSosClosed(status) || phase === 'refused';
  const isEnding = isFinal || phase === 'cancelling';

  return (
    <View className="flex-row flex-wrap gap-3">
      {propertyId && (isEnding || isDelivered) && (
        <Button
          {...ROW_BUTTON}
          variant={isEnding ? 'dangerSoft' : 'secondary'}
          label={t(isEnding ? 'sos.newAlert' : 'sos.alertAgain')}
          onPress={() => dispatch(startCountdown(propertyId))}
        />
      )}
      {!isEnding && <CancelAlertButton label={t(isDelivered ? 'sos.cancelSafe' : 'sos.cancelUnsent')} />}
      {isFinal && <Button {...ROW_BUTTON} label={t('sos.done')} onPress={() => dispatch(dismissSummary())} />}
    </View>
  );
}
