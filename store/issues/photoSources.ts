import type { ImageSource } from 'expo-image';
import type { Schemas } from '@/services/api/types';
import type { Permission } from '@/services/device/photoServices';
import type { AppThunk } from '../types';

/** A photo on the phone (`path`), on the server (`url`, an API path), or both. */
export interface PhotoLocation {
  clientId: string;
  path?: string;
  url?: string;
}

export type PhotoSourceName = 'camera' | 'gallery';

/** The photo's API path, which is also its key in the image cache. */
export function getPhotoUrl({ id, issueId }: Schemas['IssuePhoto']): string {
  return `/issues/${issueId}/photos/${id}`;
}

/** Prefers the phone's own file. Returns undefined if that is gone and the server has no copy. */
export function getImageSource({ path, url }: Omit<PhotoLocation, 'clientId'>): AppThunk<ImageSource | undefined> {
  return (_dispatch, _getState, { apiClient, fileStorage }) => {
    if (path && fileStorage.hasFile(path)) return { uri: fileStorage.getUri(path) };
    if (!url) return undefined;
    return { uri: apiClient.baseUrl + url, cacheKey: url, headers: apiClient.getAuthorizationHeader() };
  };
}

/** expo-image bypasses the client's token refresh. Resolves to whether a newer token exists than `failedSource` used. */
export function refreshImageAuthorization(failedSource: ImageSource): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { apiClient }) => {
    if (!failedSource.headers) return false;
    await Promise.allSettled([apiClient.ensureAccessToken()]);
    return apiClient.getAuthorizationHeader().Authorization !== failedSource.headers.Authorization;
  };
}

export function getPhotoPermission(sourceName: PhotoSourceName): AppThunk<Permission> {
  return (_dispatch, _getState, { cameraPermission, photoLibrary }) =>
    sourceName === 'camera' ? cameraPermission : photoLibrary.permission;
}

export function deleteTemporaryPhoto(uri: string): AppThunk {
  return (_dispatch, _getState, { fileStorage }) => fileStorage.deleteTemporaryFile(uri);
}
