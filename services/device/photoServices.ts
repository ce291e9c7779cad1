import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getResizeTarget } from '@/utils/imageSize';
import { getPermissionState, type PermissionState } from './permissions';

const JPEG_QUALITY = 0.7;

export interface Permission {
  getState: () => Promise<PermissionState>;
  request: () => Promise<PermissionState>;
}

/** Each URI names a temporary copy, which the caller deletes. */
export interface PhotoLibrary {
  permission: Permission;
  /** Resolves to an empty list if the resident cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Returns the selection of a picker that was open when Android destroyed the app. */
  takePendingPhotos: () => Promise<string[]>;
}

export interface PhotoCompressor {
  /** Writes an upright JPEG within MAX_PHOTO_EDGE_PX to a temporary file and returns its URI. Also accepts HEIC. */
  compressPhoto: (uri: string) => Promise<string>;
}

export function createCameraPermission(): Permission {
  return {
    getState: () => Camera.getCameraPermissionsAsync().then(getPermissionState),
    request: () => Camera.requestCameraPermissionsAsync().then(getPermissionState),
  };
}

function listUris(result: Awaited<ReturnType<typeof ImagePicker.getPendingResultAsync>>): string[] {
  return result && 'assets' in result && result.assets ? result.assets.map(({ uri }) => uri) : [];
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    permission: {
      getState: () => ImagePicker.getMediaLibraryPermissionsAsync().then(getPermissionState),
      request: () => ImagePicker.requestMediaLibraryPermissionsAsync().then(getPermissionState),
    },
    pickPhotos: (maxCount) =>
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }).then(listUris),
    takePendingPhotos: () => ImagePicker.getPendingResultAsync().then(listUris),
  };
}

async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // The first render applies the EXIF orientation, so its size is the upright one.
    image = await context.renderAsync();
    const resizeTarget = getResizeTarget(image);
    if (resizeTarget) {
      const fullSizeImage = image;
      image = await context.resize(resizeTarget).renderAsync();
      fullSizeImage.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}

export function createPhotoCompressor(): PhotoCompressor {
  return { compressPhoto };
}
