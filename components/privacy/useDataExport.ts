import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/useStore';
import { getApiFailure } from '@/services/api/apiFailure';
import { shareDataExport } from '@/store/privacy/shareDataExport';
import { toastShown } from '@/store/toastSlice';

export function useDataExport(): { isExporting: boolean; exportData: () => Promise<void> } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await dispatch(shareDataExport());
    } catch (error) {
      const { code } = getApiFailure(error);
      // The screen that follows the end of a session gives the reason.
      if (code === 'account_deleted' || code === 'invalid_token') return;
      const message = t(code === 'network_failure' ? 'privacy.export.offline' : 'privacy.export.failed');
      dispatch(toastShown({ message, tone: 'error' }));
    } finally {
      setIsExporting(false);
    }
  }

  return { isExporting, exportData };
}
