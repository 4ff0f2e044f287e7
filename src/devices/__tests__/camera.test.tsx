import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { opticsOf } from '../camera/lens';
import PhoneCamera from '../camera/PhoneCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
}));

test.each([
  ['android', 'Pixel 6', 6.81, 69.6],
  ['android', 'Unlisted', 5.4, 69],
  ['ios', undefined, 26, 67.3],
  ['ios', undefined, 0, 69],
  ['ios', undefined, undefined, 69],
])(
  'on %s %s, a focal length of %s gives %d°',
  (os, Model, focalLength, angle) => {
    Platform.OS = os;
    jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Model });
    expect(opticsOf(focalLength, { width: 1920, height: 1080 })).toEqual({
      lensAngleDeg: expect.closeTo(angle, 1),
      streamRatio: 9 / 16,
    });
  },
);

test.each([
  ['a back camera reports its picture', { id: 'back' }, [1, 0]],
  ['none reports a failure', undefined, [0, 1]],
])('a phone with %s', async (_case, device, calls) => {
  jest.useFakeTimers();
  Camera.mockClear();
  useCameraDevice.mockReturnValue(device);
  const listeners = { onPicture: jest.fn(), onFailure: jest.fn() };
  await render(<PhoneCamera {...listeners} />);
  await act(async () => Camera.mock.lastCall?.[0].onPreviewStarted());
  await act(async () => jest.advanceTimersByTime(10_000));
  expect(Object.values(listeners).map(({ mock }) => mock.calls.length)).toEqual(
    calls,
  );
});
