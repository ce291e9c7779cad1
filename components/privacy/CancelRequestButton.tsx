import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useStore';
import { getApiFailure } from '@/services/api/apiFailure';
import { useCancelDeletionRequestMutation } from '@/store/api/privacyApi';
import { toastShown } from '@/store/toastSlice';
import { Button } from '../common/Button';

export function CancelRequestButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [cancelDeletionRequest, { isLoading }] = useCancelDeletionRequestMutation();

  async function cancelRequest(): Promise<void> {
    try {
      const deletionRequest = await cancelDeletionRequest().unwrap();
      // If staff declined it first, the screen now shows their reason.
      if (deletionRequest?.status !== 'cancelled') return;
      dispatch(toastShown({ message: t('privacy.pending.cancelled'), tone: 'success' }));
    } catch (error) {
      const { code } = getApiFailure(error);
      if (code === 'account_deleted') return;
      const message = t(code === 'network_failure' ? 'privacy.pending.cancelOffline' : 'privacy.pending.cancelFailed');
      dispatch(toastShown({ message, tone: 'error' }));
    }
  }

  return <Button label={t('privacy.pending.cancel')} variant="secondary" isBusy={isLoading} onPress={cancelRequest} />;
}
