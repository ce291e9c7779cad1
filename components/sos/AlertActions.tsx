import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import { isSosClosed, type SosStatus } from '@/store/sos/sosSelectors';
import { cancelAlert, dismissSummary } from '@/store/sos/sosThunks';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { useStartCountdown } from './useStartCountdown';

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
  const startCountdown = useStartCountdown();
  const { phase } = status;
  const isDelivered = phase === 'sent' || phase === 'acknowledged';
  const isFinal = isSosClosed(status) || phase === 'refused';
  const isEnding = isFinal || phase === 'cancelling';

  return (
    <View className="flex-row flex-wrap gap-3">
      {isEnding && <Button {...ROW_BUTTON} variant="dangerSoft" label={t('sos.newAlert')} onPress={startCountdown} />}
      {isDelivered && <Button {...ROW_BUTTON} label={t('sos.alertAgain')} onPress={startCountdown} />}
      {!isEnding && <CancelAlertButton label={t(isDelivered ? 'sos.cancelSafe' : 'sos.cancelUnsent')} />}
      {isFinal && <Button {...ROW_BUTTON} label={t('sos.done')} onPress={() => dispatch(dismissSummary())} />}
    </View>
  );
}
