import type { ApiClient } from '@/services/api/apiClient';
import type { ResponseCache } from '@/services/cache/responseCache';
import type { DeviceServices } from '@/services/device/deviceServices';

/** The extra argument of every thunk, listener and endpoint. */
export interface Services extends DeviceServices {
  apiClient: ApiClient;
  responseCache: ResponseCache;
}
