import { createApiClient } from '@/services/api/apiClient';
import { createResponseCache } from '@/services/cache/responseCache';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createStore, type AppStore } from '@/store/createStore';
import { endSession } from '@/store/session/sessionThunks';

export interface AppEnvironment {
  apiUrl: string;
  device: DeviceServices;
}

export function createAppStore({ apiUrl, device }: AppEnvironment): AppStore {
  const apiClient = createApiClient({
    baseUrl: apiUrl,
    tokenStorage: device.tokenStorage,
    onSessionEnd: (cause) => void store.dispatch(endSession(cause)),
  });
  const store = createStore({ ...device, apiClient, responseCache: createResponseCache() });
  return store;
}
