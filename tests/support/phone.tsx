import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { FakeFileStorage } from '@/dev/stand-ins/FakeFileStorage';
import { FakeImageCache } from '@/dev/stand-ins/FakeImageCache';
import { FakePushGateway } from '@/dev/stand-ins/FakePushGateway';
import { FakeTokenStorage } from '@/dev/stand-ins/FakeTokenStorage';
import type { DeviceServices } from '@/services/device/deviceServices';
import { storedOnboardingCompletion } from '@/store/onboardingSlice';
import { FakeClock } from './FakeClock';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeMonitor } from './FakeMonitor';
import { FakePermission } from './FakePermission';
import { FakePhotoServices } from './FakePhotoServices';
import { FakeShareSheet } from './FakeShareSheet';
import { NetworkProxy } from './NetworkProxy';

const openNetworks: NetworkProxy[] = [];
afterEach(() => openNetworks.splice(0).forEach((network) => network.close()));

function createFakeDevice() {
  const photoServices = new FakePhotoServices();
  return {
    cameraPermission: new FakePermission(),
    clock: new FakeClock(),
    connectivity: new FakeMonitor(),
    fileStorage: new FakeFileStorage(),
    foreground: new FakeMonitor(),
    imageCache: new FakeImageCache(),
    locationProvider: new FakeLocationProvider(),
    photoCompressor: photoServices,
    photoLibrary: photoServices,
    pushGateway: new FakePushGateway(),
    shareSheet: new FakeShareSheet(),
    tokenStorage: new FakeTokenStorage(),
  } satisfies DeviceServices;
}

/** A phone with stand-in device services, connected to the real server through a proxy that can inject faults. */
export async function createPhone({ isOnboardingComplete = true } = {}) {
  if (isOnboardingComplete) await storedOnboardingCompletion.save(true);
  const device = createFakeDevice();
  const network = new NetworkProxy(process.env.TEST_API_URL as string);
  openNetworks.push(network);
  await network.listen();

  function launchApp() {
    render(<App apiUrl={network.createProcessUrl()} device={device} />);
  }

  return {
    ...device,
    device,
    network,
    launchApp,
    /** Discards everything in memory, as the system does when it kills the app, and launches it again. */
    restartApp() {
      screen.unmount();
      launchApp();
    },
    setAirplaneMode(isOn: boolean) {
      network.setConnected(!isOn);
      act(() => device.connectivity.setValue(!isOn));
    },
    setForeground(isForeground: boolean) {
      act(() => device.foreground.setValue(isForeground));
    },
    /** Every AsyncStorage key and value and every file path, as one searchable text. */
    async dumpStorage() {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      return [...entries.flat(), ...device.fileStorage.files.keys()].join('\n');
    },
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
