import { t } from '@/i18n/i18n';
import { getApiFailure } from '@/services/api/apiFailure';
import type { Schemas } from '@/services/api/types';
import { getPropertyPath } from '@/services/storage/residentStorage';
import { formatPeriod } from '@/utils/dates';
import { createFileName } from '@/utils/fileNames';
import { downloadResidentFile } from '../session/downloadResidentFile';
import { requireResidentId } from '../session/sessionSlice';
import type { AppThunk } from '../types';

interface StatementPdfRequest {
  statement: Schemas['Statement'];
  unitLabel: string;
  onProgress: (fraction: number) => void;
}

/** Downloads the PDF, since staff may have corrected it, and falls back to the stored copy if the server is unreachable. */
export function shareStatementPdf({ statement, unitLabel, onProgress }: StatementPdfRequest): AppThunk {
  return async (dispatch, getState, { fileStorage, shareSheet }) => {
    const fileName = createFileName(
      t('finances.pdf.fileName', { period: formatPeriod(statement), unit: unitLabel }),
      'pdf',
    );
    const path = getPropertyPath(requireResidentId(getState()), statement.propertyId, statement.id, fileName);

    try {
      await dispatch(
        downloadResidentFile({ url: `/statements/${statement.id}/pdf`, path, signature: '%PDF-', onProgress }),
      );
    } catch (error) {
      const isUnreachable = ['network_failure', 'service_unavailable'].includes(getApiFailure(error).code);
      if (!isUnreachable || !fileStorage.hasFile(path)) throw error;
    }
    const uri = fileStorage.getUri(path);
    await shareSheet.shareFile({ uri, fileName, mimeType: 'application/pdf', uti: 'com.adobe.pdf' });
  };
}
