import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getApiFailure } from '@/services/api/apiFailure';
import { selectIsExporting } from '@/store/privacy/dataExportSlice';
import { shareDataExport } from '@/store/privacy/shareDataExport';
import { toastShown } from '@/store/toastSlice';

export function useDataExport(): { isExporting: boolean; exportData: () => Promise<void> } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isExporting = useAppSelector(selectIsExporting);

  async function exportData(): Promise<void> {
    try {
      await dispatch(shareDataExport());
    } catch (error) {
      const { code } = getApiFailure(error);
      // The screen that follows the end of a session gives the reason.
      if (code === 'account_deleted' || code === 'invalid_token') return;
      const message = t(code === 'network_failure' ? 'privacy.export.offline' : 'privacy.export.failed');
      dispatch(toastShown({ message, tone: 'error' }));
    }
  }

  return { isExporting, exportData };
}
