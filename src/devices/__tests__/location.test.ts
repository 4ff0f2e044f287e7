import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from '../location';

jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

const report = (speed, heading) =>
  Geolocation.watchPosition.mock.lastCall[0]({
    timestamp: 5,
    coords: { latitude: 39.5, longitude: -79.3, accuracy: 4, speed, heading },
  });

test.each([
  ['ios', [-1, -1], [null, null]],
  ['ios', [0, 0], [0, 0]],
  ['android', [0, 0], [null, null]],
  ['android', [6, 270], [6, 270]],
])(
  'on %s, a speed and course of %j are %j',
  (os, raw, [speedMps, courseDeg]) => {
    Platform.OS = os;
    const onFix = jest.fn();
    const stop = location.watch(onFix);
    report(...raw);
    stop();
    expect(onFix).toHaveBeenCalledWith({
      lat: 39.5,
      lon: -79.3,
      accuracyM: 4,
      takenAt: 5,
      speedMps,
      courseDeg,
    });
    expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
      distanceFilter: 0,
      interval: 1000,
    });
  },
);

test('only a silent watch is restarted, and never after it is stopped', () => {
  const stop = location.watch(() => {});
  jest.advanceTimersByTime(15_000);
  report(1, 1);
  jest.advanceTimersByTime(15_000);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(6000);
  stop();
  jest.advanceTimersByTime(60_000);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  expect(Geolocation.clearWatch.mock.calls).toEqual([[0], [0]]);
});
