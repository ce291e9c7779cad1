import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The copies of photos that libraries keep outside the resident's own directory. */
export interface ImageCache {
  /** Copies a local file to the disk cache. An image whose source has this `cacheKey` then loads without a request. */
  storeImage: (fileUri: string, cacheKey: string) => Promise<void>;
  clear: () => Promise<void>;
}

// The camera, the picker and the manipulator each write to their own directory in the cache directory.
// On iOS the picker may write `<UUID>.<extension>` beside them instead. Other entries belong to the system.
const TEMPORARY_ENTRY_PATTERN = /^(Camera|ImagePicker|ImageManipulator|[\da-f-]{36}\.\w+)$/i;

export function createPhoneImageCache(): ImageCache {
  return {
    storeImage: (fileUri, cacheKey) => Image.writeToCacheAsync(fileUri, cacheKey),
    clear: async () => {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      for (const entry of new Directory(Paths.cache).list()) {
        if (TEMPORARY_ENTRY_PATTERN.test(entry.name)) entry.delete();
      }
    },
  };
}
