import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveProperty } from '@/hooks/useActiveProperty';
import { useAppDispatch } from '@/hooks/useStore';
import { getApiFailure } from '@/services/api/apiFailure';
import type { Schemas } from '@/services/api/types';
import { shareStatementPdf } from '@/store/finances/shareStatementPdf';
import { toastShown } from '@/store/toastSlice';
import { Button } from '../common/Button';

export function OpenPdfButton({ statement }: { statement: Schemas['Statement'] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { unitLabel } = useActiveProperty();
  const [progress, setProgress] = useState<number>();
  const isDownloading = progress !== undefined && progress < 1;

  async function openPdf(): Promise<void> {
    setProgress(0);
    try {
      await dispatch(shareStatementPdf({ statement, unitLabel, onProgress: setProgress }));
    } catch (error) {
      const { code } = getApiFailure(error);
      // The session has ended, and Sign-in is on screen.
      if (code === 'invalid_token') return;
      const isOffline = code === 'network_failure';
      dispatch(toastShown({ message: t(isOffline ? 'finances.pdf.offline' : 'finances.pdf.failed'), tone: 'error' }));
    } finally {
      setProgress(undefined);
    }
  }

  const label = isDownloading
    ? t('finances.pdf.downloading', { percent: (progress * 100).toFixed(0) })
    : t('finances.pdf.open');
  return <Button label={label} icon="share-outline" isBusy={progress !== undefined} onPress={openPdf} />;
}
