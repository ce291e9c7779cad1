import type { DeviceServices } from './deviceServices';
import { createDocumentFileStorage } from './fileStorage';
import { createConnectivityMonitor, createForegroundMonitor } from './monitors';
import { createSystemShareSheet } from './shareSheet';
import { createSecureTokenStorage } from './tokenStorage';

export function createPhoneServices(apiUrl: string): DeviceServices {
  return {
    connectivity: createConnectivityMonitor(apiUrl),
    fileStorage: createDocumentFileStorage(),
    foreground: createForegroundMonitor(),
    shareSheet: createSystemShareSheet(),
    tokenStorage: createSecureTokenStorage(),
  };
}
