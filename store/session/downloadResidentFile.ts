import { ApiError } from '@/services/api/apiFailure';
import { downloadFile, type FileDownload } from '@/services/files/downloadFile';
import { selectIsOnline } from '../deviceStatusSlice';
import type { AppThunk } from '../types';
import { requireResidentId, selectResidentId } from './sessionSlice';

/** Discards a file that arrives after its session has ended, which the wipe of that resident's data has missed. */
export function downloadResidentFile(download: FileDownload): AppThunk {
  return async (_dispatch, getState, services) => {
    const residentId = requireResidentId(getState());
    if (!selectIsOnline(getState())) throw new ApiError({ code: 'network_failure' });

    await downloadFile(services, download);
    if (selectResidentId(getState()) === residentId) return;
    await services.fileStorage.deleteFile(download.path);
    throw new ApiError({ code: 'invalid_token' });
  };
}
