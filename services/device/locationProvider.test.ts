import * as Location from 'expo-location';
import { createSystemLocationProvider } from './locationProvider';

jest.mock('expo-location');

const COORDS = { latitude: -26, longitude: 28, accuracy: null, altitude: 0, altitudeAccuracy: 0, heading: 0, speed: 0 };

test('reports servicesOff when the permission is granted but location is switched off', async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
    granted: true,
    canAskAgain: true,
    expires: 'never',
    status: Location.PermissionStatus.GRANTED,
  });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

  expect(await createSystemLocationProvider().getAvailability()).toBe('servicesOff');
});

test.each([
  { areServicesEnabled: false, expectedAvailability: 'servicesOff' },
  { areServicesEnabled: true, expectedAvailability: 'blocked' },
])("reports iOS's denied status as $expectedAvailability", async ({ areServicesEnabled, expectedAvailability }) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
    granted: false,
    canAskAgain: false,
    expires: 'never',
    status: Location.PermissionStatus.DENIED,
  });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(areServicesEnabled);

  expect(await createSystemLocationProvider().getAvailability()).toBe(expectedAvailability);
});

test("requests the current fix without Android's settings dialog", async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: COORDS, timestamp: 0 });

  await createSystemLocationProvider().getCurrentFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test("keeps the last known fix's own timestamp", async () => {
  const locatedAt = '2027-01-10T13:00:00.000Z';
  jest
    .mocked(Location.getLastKnownPositionAsync)
    .mockResolvedValue({ coords: COORDS, timestamp: Date.parse(locatedAt) });

  expect(await createSystemLocationProvider().getLastKnownFix()).toEqual({ lat: -26, lng: 28, locatedAt });
});
