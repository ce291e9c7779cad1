import { registerApp } from '@/app/registerApp';
import { createPhoneServices } from '@/services/device/createPhoneServices';
import type { DeviceServices } from '@/services/device/deviceServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { configureBrowserPreview } from './browserPreview';
import { FakeBrowserFileStorage } from './stand-ins/FakeBrowserFileStorage';
import { FakeBrowserShareSheet } from './stand-ins/FakeBrowserShareSheet';
import { FakeImageCache } from './stand-ins/FakeImageCache';
import { FakePhotoAccess } from './stand-ins/FakePhotoAccess';
import { FakePushGateway } from './stand-ins/FakePushGateway';
import { FakeTokenStorage } from './stand-ins/FakeTokenStorage';

const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle. The browser tests pass their own port as `?apiPort=`. */
function getApiUrl(): string {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const testPort = isBrowser ? new URLSearchParams(location.search).get('apiPort') : null;
  return `http://${hostname}:${testPort ?? process.env.EXPO_PUBLIC_API_PORT}`;
}

async function createBrowserStandIns(device: DeviceServices): Promise<Partial<DeviceServices>> {
  const fileStorage = new FakeBrowserFileStorage();
  await fileStorage.open();
  const photoAccess = new FakePhotoAccess();
  // For the JavaScript console: fakePhotoAccess.refusal = 'blocked'.
  Object.assign(globalThis, { fakePhotoAccess: photoAccess });
  return {
    ...photoAccess.wrapServices(device),
    fileStorage,
    imageCache: new FakeImageCache(),
    shareSheet: new FakeBrowserShareSheet(),
    tokenStorage: new FakeTokenStorage(),
  };
}

const apiUrl = getApiUrl();
if (isBrowser) configureBrowserPreview();

const pushGateway = new FakePushGateway('undetermined');
pushGateway.connect(apiUrl);
// For the JavaScript console: fakePush.emitScriptedMessage('notice').
Object.assign(globalThis, { fakePush: pushGateway });

const device: DeviceServices = { ...createPhoneServices(apiUrl), pushGateway };

// A phone needs the root component registered synchronously.
if (isBrowser)
  void createBrowserStandIns(device).then((standIns) => registerApp({ apiUrl, device: { ...device, ...standIns } }));
else registerApp({ apiUrl, device });
