import { createSystemClock } from './clock';
import type { DeviceServices } from './deviceServices';
import { createDocumentFileStorage } from './fileStorage';
import { createPhoneImageCache } from './imageCache';
import { createSystemLocationProvider } from './locationProvider';
import { createConnectivityMonitor, createForegroundMonitor } from './monitors';
import { createCameraPermission, createPhotoCompressor, createPhotoLibrary } from './photoServices';
import { createNativePushGateway } from './pushGateway';
import { createSystemShareSheet } from './shareSheet';
import { createSecureTokenStorage } from './tokenStorage';

export function createPhoneServices(apiUrl: string): DeviceServices {
  return {
    cameraPermission: createCameraPermission(),
    clock: createSystemClock(),
    connectivity: createConnectivityMonitor(apiUrl),
    fileStorage: createDocumentFileStorage(),
    foreground: createForegroundMonitor(),
    imageCache: createPhoneImageCache(),
    locationProvider: createSystemLocationProvider(),
    photoCompressor: createPhotoCompressor(),
    photoLibrary: createPhotoLibrary(),
    pushGateway: createNativePushGateway(),
    shareSheet: createSystemShareSheet(),
    tokenStorage: createSecureTokenStorage(),
  };
}
