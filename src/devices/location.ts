import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { LocationDevice } from '../types/devices';
import type { Fix } from '../types/sensors';

/** On Android a watch begun while Location is switched off never recovers by itself. */
const RESTART_AFTER_SILENCE_MS = 20_000;

const OPTIONS = {
  // Any distance filter would withhold fixes from an anchored boat.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  enableHighAccuracy: true,
  forceLocationManager: true,
};

/** An unknown speed or course is negative on iOS and 0 on Android. */
function ifKnown(value: number | null): number | null {
  return value === null ||
    value < 0 ||
    (value === 0 && Platform.OS === 'android')
    ? null
    : value;
}

function toFix({ coords, timestamp }: GeoPosition): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: ifKnown(coords.speed),
    courseDeg: ifKnown(coords.heading),
    takenAt: timestamp,
  };
}

export const location: LocationDevice = {
  watch(onFix) {
    let watchId: number;
    let watchdog: ReturnType<typeof setTimeout>;

    function expectFix() {
      clearTimeout(watchdog);
      watchdog = setTimeout(() => {
        Geolocation.clearWatch(watchId);
        start();
      }, RESTART_AFTER_SILENCE_MS);
    }

    function onPosition(position: GeoPosition) {
      expectFix();
      onFix(toFix(position));
    }

    function start() {
      watchId = Geolocation.watchPosition(onPosition, undefined, OPTIONS);
      expectFix();
    }

    start();
    return () => {
      clearTimeout(watchdog);
      Geolocation.clearWatch(watchId);
    };
  },
};
