import { type Position, SECOND_MS } from '@headgate/domain';
import type { LocationProvider } from '@/adapters/inspection';
import { showToast } from '@/components/ui/Toast';
import { readSimulatedLocation } from './simulatedLocation';

/** Reports the dev panel's position or, without the panel, the browser's. */
export const browserLocationProvider: LocationProvider = {
  async getAccess() {
    const simulatedLocation = readSimulatedLocation();
    if (simulatedLocation) return simulatedLocation.isAllowed ? 'granted' : 'denied';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  requestPermission: () =>
    new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve)),
  openSettings: async () => showToast('Allow location in the dev panel or the browser.', 'warning'),
  async watchPosition(onFix) {
    let browserPosition: Position | null = null;

    function reportFix(): void {
      const position = readSimulatedLocation()?.position ?? browserPosition;
      if (position) onFix({ ...position, atMs: Date.now() });
    }

    // A browser reports only changes, whereas a phone repeats its position.
    const timer = setInterval(reportFix, SECOND_MS);
    if (readSimulatedLocation()) return { remove: () => clearInterval(timer) };
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        browserPosition = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
        reportFix();
      },
      () => (browserPosition = null),
    );
    return {
      remove() {
        clearInterval(timer);
        navigator.geolocation.clearWatch(watchId);
      },
    };
  },
};
