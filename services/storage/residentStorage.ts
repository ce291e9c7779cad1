import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FileStorage } from '../device/fileStorage';
import { listStorageKeys } from './storedValues';

/** Every AsyncStorage key and file path that holds a resident's data starts with this path. */
export function getResidentPath(residentId: string, ...segments: string[]): string {
  return ['residents', residentId, ...segments].join('/');
}

/** The directory of the files that are deleted when the resident's access to the property ends. */
export function getPropertyPath(residentId: string, propertyId: string, ...segments: string[]): string {
  return getResidentPath(residentId, 'properties', propertyId, ...segments);
}

export async function listStoredResidentIds(): Promise<string[]> {
  const keys = await listStorageKeys(getResidentPath(''));
  return [...new Set(keys.flatMap((key) => key.split('/')[1] ?? []))];
}

export async function clearResidentStorage(residentId: string, fileStorage: FileStorage): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(`${getResidentPath(residentId)}/`));
  await fileStorage.deleteDirectory(getResidentPath(residentId));
}
