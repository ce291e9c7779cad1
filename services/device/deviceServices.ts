import type { Clock } from './clock';
import type { FileStorage } from './fileStorage';
import type { ImageCache } from './imageCache';
import type { LocationProvider } from './locationProvider';
import type { Monitor } from './monitors';
import type { Permission, PhotoCompressor, PhotoLibrary } from './photoServices';
import type { PushGateway } from './pushGateway';
import type { ShareSheet } from './shareSheet';
import type { TokenStorage } from './tokenStorage';

/** What the app needs from the phone. An entry point passes the implementations to App. */
export interface DeviceServices {
  cameraPermission: Permission;
  clock: Clock;
  connectivity: Monitor;
  fileStorage: FileStorage;
  foreground: Monitor;
  imageCache: ImageCache;
  locationProvider: LocationProvider;
  photoCompressor: PhotoCompressor;
  photoLibrary: PhotoLibrary;
  pushGateway: PushGateway;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
}
