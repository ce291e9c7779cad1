import { registerApp } from '@/app/registerApp';
import { createPhoneServices } from '@/services/device/createPhoneServices';
import type { DeviceServices } from '@/services/device/deviceServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { configureBrowserPreview } from './browserPreview';
import { FakeBrowserShareSheet } from './stand-ins/FakeBrowserShareSheet';
import { FakeFileStorage } from './stand-ins/FakeFileStorage';
import { FakeImageCache } from './stand-ins/FakeImageCache';
import { FakePushGateway } from './stand-ins/FakePushGateway';
import { FakeTokenStorage } from './stand-ins/FakeTokenStorage';

const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle. The browser tests pass their own port as `?apiPort=`. */
function getApiUrl(): string {
  const hostname = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const testPort = isBrowser ? new URLSearchParams(location.search).get('apiPort') : null;
  return `http://${hostname}:${testPort ?? process.env.EXPO_PUBLIC_API_PORT}`;
}

function createBrowserStandIns(): Partial<DeviceServices> {
  return {
    fileStorage: new FakeFileStorage(),
    imageCache: new FakeImageCache(),
    shareSheet: new FakeBrowserShareSheet(),
    tokenStorage: new FakeTokenStorage(),
  };
}

const apiUrl = getApiUrl();
if (isBrowser) configureBrowserPreview();

const pushGateway = new FakePushGateway('undetermined');

registerApp({
  apiUrl,
  device: { ...createPhoneServices(apiUrl), pushGateway, ...(isBrowser && createBrowserStandIns()) },
});
