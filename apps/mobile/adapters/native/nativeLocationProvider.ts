import { SECOND_MS } from '@headgate/domain';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationProvider } from '@/adapters/inspection';

const watchOptions: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: SECOND_MS,
  // Android requires both intervals to pass, so a distance would silence a phone that stands still.
  distanceInterval: 0,
  // That dialog asks for network location, which is useless without coverage; declining it fails the watch.
  mayShowUserSettingsDialog: false,
};

export const nativeLocationProvider: LocationProvider = {
  async getAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
    const { status, ios, android } = await Location.getForegroundPermissionsAsync();
    if (status !== 'granted') return status;
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
  },
  requestPermission: () => Location.requestForegroundPermissionsAsync(),
  openSettings: (access) =>
    access === 'disabled' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  watchPosition(onFix, onError) {
    let previousTimestamp = Infinity;
    return Location.watchPositionAsync(
      watchOptions,
      ({ coords: { latitude, longitude, accuracy }, timestamp }) => {
        // The first fix may be a cached one. Later ones are new, but may carry satellite time instead of the phone's.
        const atMs = timestamp > previousTimestamp ? Date.now() : Math.min(timestamp, Date.now());
        previousTimestamp = timestamp;
        // iOS marks an invalid position with a negative accuracy.
        if (accuracy !== null && accuracy >= 0)
          onFix({ lat: latitude, lng: longitude, accuracyM: accuracy, atMs });
      },
      onError,
    );
  },
};
