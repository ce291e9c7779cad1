import type { DeviceServices } from './deviceServices';
import { createDocumentFileStorage } from './fileStorage';
import { createPhoneImageCache } from './imageCache';
import { createConnectivityMonitor, createForegroundMonitor } from './monitors';
import { createNativePushGateway } from './pushGateway';
import { createSystemShareSheet } from './shareSheet';
import { createSecureTokenStorage } from './tokenStorage';

export function createPhoneServices(apiUrl: string): DeviceServices {
  return {
    connectivity: createConnectivityMonitor(apiUrl),
    fileStorage: createDocumentFileStorage(),
    foreground: createForegroundMonitor(),
    imageCache: createPhoneImageCache(),
    pushGateway: createNativePushGateway(),
    shareSheet: createSystemShareSheet(),
    tokenStorage: createSecureTokenStorage(),
  };
}
