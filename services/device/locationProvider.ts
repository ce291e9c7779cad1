import * as Location from 'expo-location';
import { getPermissionState, type PermissionState } from './permissions';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM?: number;
  /** When the phone measured it, in ISO 8601. */
  locatedAt: string;
}

/** `servicesOff`: location is switched off on the phone, and no permission prompt would help. */
export type LocationAvailability = PermissionState | 'servicesOff';

/** Only `requestPermission` shows a system prompt. */
export interface LocationProvider {
  getAvailability: () => Promise<LocationAvailability>;
  requestPermission: () => Promise<void>;
  /** Has no timeout of its own. Indoors it may reject, long after the countdown has ended. */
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
      // While Location Services are off, iOS reports even a granted permission as blocked.
      if (permission !== 'granted' && permission !== 'blocked') return permission;
      return (await Location.hasServicesEnabledAsync()) ? permission : 'servicesOff';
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
