import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import { ApiError, SESSION_ENDED_FAILURE } from '../api/apiFailure';
import type { FileStorage } from '../device/fileStorage';

export interface FileDownload {
  /** The API path, such as `/statements/<id>/pdf`. */
  url: string;
  path: string;
  /** The ASCII characters that every file of the expected type starts with. */
  signature: string;
  /** Receives a fraction from 0 to 1, if the server states the length. */
  onProgress?: (fraction: number) => void;
}

interface DownloadServices {
  apiClient: ApiClient;
  fileStorage: FileStorage;
}

/**
 * Aborts when the session ends, or when no byte has arrived for REQUEST_TIMEOUT_MS, so that a slow but steady download
 * completes.
 */
async function transferFile({ apiClient, fileStorage }: DownloadServices, download: FileDownload): Promise<void> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const sessionSignal = apiClient.getSessionSignal();
  sessionSignal.addEventListener('abort', abortTransfer);
  let stallTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  try {
    await fileStorage.download({
      url: apiClient.baseUrl + download.url,
      headers: apiClient.getAuthorizationHeader(),
      path: download.path,
      signal: controller.signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        if (totalBytes > 0) download.onProgress?.(bytesWritten / totalBytes);
      },
    });
  } catch (error) {
    if (sessionSignal.aborted) throw new ApiError(SESSION_ENDED_FAILURE);
    throw controller.signal.aborted ? new ApiError({ code: 'network_failure' }) : error;
  } finally {
    clearTimeout(stallTimer);
    sessionSignal.removeEventListener('abort', abortTransfer);
  }
}

/** The native downloader reports no status, so after a failure the client checks whether the token had expired. */
async function transferWithRefresh(services: DownloadServices, download: FileDownload): Promise<void> {
  const { apiClient } = services;
  const sentAuthorization = apiClient.getAuthorizationHeader().Authorization;
  try {
    await transferFile(services, download);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    await apiClient.ensureAccessToken();
    if (apiClient.getAuthorizationHeader().Authorization === sentAuthorization) throw error;
    await transferFile(services, download);
  }
}

/** Stores the file at `download.path` only once it is complete and of the expected type. */
export async function downloadFile(services: DownloadServices, download: FileDownload): Promise<void> {
  const { fileStorage } = services;
  const temporaryPath = `${download.path}.part`;
  try {
    await transferWithRefresh(services, { ...download, path: temporaryPath });
    const firstBytes = await fileStorage.readFirstBytes(temporaryPath, download.signature.length);
    // A captive portal answers 200 with its own page.
    if (String.fromCharCode(...firstBytes) !== download.signature) throw new ApiError({ code: 'network_failure' });
    await fileStorage.moveFile(temporaryPath, download.path);
  } finally {
    await fileStorage.deleteFile(temporaryPath);
  }
}
