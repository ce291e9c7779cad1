import { t } from '@/i18n/i18n';
import { getResidentPath } from '@/services/storage/residentStorage';
import { createFileName } from '@/utils/fileNames';
import { downloadResidentFile } from '../session/downloadResidentFile';
import { requireResidentId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { exportFinished, exportStarted, selectIsExporting } from './dataExportSlice';

/** The file stays until the next export or the wipe: on Android, the receiving app may read it after the sheet closes. */
export function shareDataExport(): AppThunk {
  return async (dispatch, getState, { fileStorage, shareSheet }) => {
    if (selectIsExporting(getState())) return;
    const fileName = createFileName(t('privacy.export.fileName'), 'zip');
    const path = getResidentPath(requireResidentId(getState()), 'exports', fileName);

    dispatch(exportStarted());
    try {
      await dispatch(downloadResidentFile({ url: '/me/export', path, signature: 'PK' }));
    } finally {
      dispatch(exportFinished());
    }
    const uri = fileStorage.getUri(path);
    await shareSheet.shareFile({ uri, fileName, mimeType: 'application/zip', uti: 'public.zip-archive' });
  };
}
