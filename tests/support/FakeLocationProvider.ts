import type { LocationAvailability, LocationFix, LocationProvider } from '@/services/device/locationProvider';

export function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { lat: -26.0412, lng: 28.0189, accuracyM: 8, locatedAt: new Date().toISOString(), ...overrides };
}

export class FakeLocationProvider implements LocationProvider {
  availability: LocationAvailability = 'granted';
  /** What the resident answers at the system prompt. */
  promptResult: LocationAvailability = 'granted';
  promptCount = 0;
  /** Calls of getCurrentFix, which can show a system dialog while location services are off. */
  currentFixRequestCount = 0;
  /** While undefined, getCurrentFix stays pending until `emitFix`. */
  currentFix: LocationFix | undefined = createFix();
  lastKnownFix: LocationFix | undefined;

  private readonly pendingRequests: ((fix: LocationFix) => void)[] = [];

  async getAvailability() {
    return this.availability;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.availability = this.promptResult;
  }

  async getCurrentFix() {
    this.currentFixRequestCount += 1;
    return this.currentFix ?? new Promise<LocationFix>((resolve) => this.pendingRequests.push(resolve));
  }

  async getLastKnownFix() {
    return this.lastKnownFix;
  }

  emitFix(fix: LocationFix) {
    this.pendingRequests.splice(0).forEach((resolve) => resolve(fix));
  }
}
