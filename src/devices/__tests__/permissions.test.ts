import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  requestMultiple,
} from 'react-native-permissions';
import { phonePermissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const answering = statuses => async names =>
  Object.fromEntries(
    names.map(name => [name, statuses[name.split('.').pop()] ?? 'denied']),
  );

test.each([
  ['ios', {}, ['unasked', 'unasked', false]],
  [
    'ios',
    { CAMERA: 'blocked', LOCATION_WHEN_IN_USE: 'granted' },
    ['denied', 'granted', true],
  ],
  [
    'android',
    { CAMERA: 'granted', ACCESS_COARSE_LOCATION: 'granted' },
    ['granted', 'granted', true],
  ],
  [
    'android',
    { ACCESS_COARSE_LOCATION: 'granted', ACCESS_FINE_LOCATION: 'granted' },
    ['unasked', 'granted', false],
  ],
])(
  'on %s, %j reads as %j',
  async (os, statuses, [camera, location, approximate]) => {
    Platform.OS = os;
    checkMultiple.mockImplementation(answering(statuses));
    checkLocationAccuracy.mockImplementation(() =>
      statuses.LOCATION_WHEN_IN_USE
        ? Promise.resolve('reduced')
        : Promise.reject(new Error('not requested')),
    );
    expect(await phonePermissions().check()).toEqual({
      camera,
      location,
      approximate,
    });
  },
);

test('on Android a refusal is remembered, though its check cannot tell', async () => {
  Platform.OS = 'android';
  checkMultiple.mockImplementation(answering({}));
  requestMultiple.mockImplementation(answering({ CAMERA: 'blocked' }));
  const permissions = phonePermissions();
  await permissions.request();
  expect(await permissions.check()).toMatchObject({
    camera: 'denied',
    location: 'denied',
  });
});
