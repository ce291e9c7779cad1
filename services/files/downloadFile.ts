import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiFailure';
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

/** Aborts when no byte has arrived for REQUEST_TIMEOUT_MS, so that a slow but steady download completes. */
async function transferFile({ apiClient, fileStorage }: DownloadServices, download: FileDownload): Promise<void> {
  const controller = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let stallTimer = startTimer();
  try {
    await fileStorage.download({
      url: apiClient.baseUrl + download.url,
      headers: apiClient.getAuthorizationHeader(),
      path: download.path,
      signal: controller.signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        clearTimeout(stallTimer);
        stallTimer = startTimer();
        if (totalBytes > 0) download.onProgress?.(bytesWritten / totalBytes);
      },
    });
  } catch (error) {
    throw controller.signal.aborted ? new ApiError({ code: 'network_failure' }) : error;
  } finally {
    clearTimeout(stallTimer);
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
