import type { FileStorage } from './fileStorage';
import type { Monitor } from './monitors';
import type { ShareSheet } from './shareSheet';
import type { TokenStorage } from './tokenStorage';

/** What the app needs from the phone. An entry point passes the implementations to App. */
export interface DeviceServices {
  connectivity: Monitor;
  fileStorage: FileStorage;
  foreground: Monitor;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
}
