// Replaces third-party native code only. The app's own modules are never mocked: tests pass stand-ins to App.
const vm = require('node:vm');

require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Jest has no layout engine, and FlashList 2.0.2's own jestSetup is broken.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => ({ ...viewport, height: 0 }),
    measureItemLayout: () => ({ ...viewport, height: 70 }),
  };
});

// Expo replaces these globals with native ones. The tests talk to a real server, so they need Node's.
for (const name of ['fetch', 'Blob', 'FormData', 'URL', 'URLSearchParams', 'TextDecoder', 'AbortController']) {
  Object.defineProperty(globalThis, name, { value: vm.runInThisContext(name), configurable: true, writable: true });
}
