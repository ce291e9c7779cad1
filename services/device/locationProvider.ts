import * as Location from 'expo-location';
import { getPermissionState, type PermissionState } from './permissions';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM?: number;
  /** When the phone measured it, in ISO 8601. */
  locatedAt: string;
}

/** `servicesOff`: the permission is granted, but location is switched off on the phone. */
export type LocationAvailability = PermissionState | 'servicesOff';

/** Only `requestPermission` shows a system prompt. */
export interface LocationProvider {
  getAvailability: () => Promise<LocationAvailability>;
  requestPermission: () => Promise<void>;
  /** Has no timeout: indoors it may never settle. */
  getCurrentFix: () => Promise<LocationFix>;
  /** The fix can be of any age. */
  getLastKnownFix: () => Promise<LocationFix | undefined>;
}

function createFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? undefined,
    locatedAt: new Date(timestamp).toISOString(),
  };
}

export function createSystemLocationProvider(): LocationProvider {
  return {
    getAvailability: async () => {
      const permission = getPermissionState(await Location.getForegroundPermissionsAsync());
      if (permission !== 'granted') return permission;
      return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'servicesOff';
    },
    requestPermission: async () => {
      await Location.requestForegroundPermissionsAsync();
    },
    getCurrentFix: async () =>
      createFix(
        await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }),
      ),
    getLastKnownFix: async () => {
      const position = await Location.getLastKnownPositionAsync();
      return position ? createFix(position) : undefined;
    },
  };
}
