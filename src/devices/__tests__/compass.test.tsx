import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import { makeMutable, useAnimatedSensor } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { rental } from '../../../test/support/fixtures';
import { expectWithin, rig } from '../../../test/support/rig';
import { signedDeg } from '../../services/geometry';
import { HeadingFusion } from '../compass/headingFusion';
import PhoneCompass from '../compass/PhoneCompass';
import { watchHeading } from '../compass/watchHeading';

jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));

jest.mock('react-native-worklets', () => {
  const worklets = jest.requireActual('react-native-worklets');
  return { ...worklets, scheduleOnRN: jest.fn(worklets.scheduleOnRN) };
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

const flush = () => act(() => jest.advanceTimersByTimeAsync(50));

/** What a platform sends for a pose, built by turning a phone that lies flat. */
function rawRotation(magneticDeg, pitchDeg = 0, rollDeg = 0) {
  const android = Platform.OS === 'android';
  const [yaw, lift, twist] = [
    -magneticDeg - (android ? 0 : 90),
    90 + pitchDeg,
    -rollDeg,
  ].map(deg => (deg * Math.PI) / 360);
  const [qw, z] = [Math.cos, Math.sin].map(
    f => Math.cos(lift) * f(yaw + twist),
  );
  const [qx, y] = [Math.cos, Math.sin].map(
    f => Math.sin(lift) * f(yaw - twist),
  );
  return android ? { qw, qx, qy: z, qz: -y } : { qw, qx, qy: y, qz: z };
}

function fuse(heading, rotation) {
  const fusion = new HeadingFusion();
  fusion.addHeading({ heading, accuracy: 3 }, 0);
  return fusion.addRotation(rotation, 20);
}

test.each([
  ['android', [0, 0, 0], [0.7071, 0, 0, 0.7071]],
  ['android', [90, 0, 0], [0.5, -0.5, 0.5, 0.5]],
  ['android', [225, 10, 10], [-0.2304, -0.5702, 0.7306, -0.2968]],
  ['ios', [0, 0, 0], [0.5, -0.5, -0.5, 0.5]],
  ['ios', [90, 0, 0], [0, -0.7071, -0.7071, 0]],
  ['ios', [225, 10, 10], [-0.6795, -0.3537, -0.1933, -0.613]],
])(
  'on %s, the quaternion for %j gives that pose, from true north',
  (os, [magnetic, pitch, roll], [qx, qy, qz, qw]) => {
    Platform.OS = os;
    const reading = fuse(magnetic, { qx, qy, qz, qw });
    expectWithin(signedDeg(reading.headingDeg - magnetic), -9.5, 0.05);
    expectWithin(reading.pitchDeg, pitch, 0.05);
    expectWithin(reading.rollDeg, roll, 0.05);
  },
);

test.each(['android', 'ios'])(
  'Flip when upright: on %s the heading holds through level',
  os => {
    Platform.OS = os;
    for (const pitch of [-10, 0, 10]) {
      for (const roll of [-5, 5]) {
        expectWithin(
          fuse(90, rawRotation(90, pitch, roll)).headingDeg,
          80.5,
          1,
        );
      }
    }
  },
);

test('Magnetic north: at magnetic 9.5°, a house due north is in the middle', () => {
  const { headingDeg } = fuse(9.5, rawRotation(9.5));
  expectWithin(
    rig([rental('a', 0, 200)])
      .fix()
      .face(headingDeg)
      .next().markers[0].foot.x,
    195,
    2,
  );
});

test.each([
  ['android', 3, 10],
  ['android', 1, 40],
  ['android', 0, null],
  ['android', -1, null],
  ['ios', 3, 3],
  ['ios', -1, null],
])(
  'with no rotation sensor on %s, accuracy %d is %j degrees',
  (os, accuracy, accuracyDeg) => {
    Platform.OS = os;
    expect(
      new HeadingFusion().addHeading({ heading: 5, accuracy }, 0),
    ).toMatchObject({ headingDeg: 355.5, accuracyDeg });
  },
);

test('the zeros before the first sample give no heading', () => {
  expect(fuse(0, { qx: 0, qy: 0, qz: 0, qw: 0 })).toBeNull();
});

test.each([
  ['ios', 0, 100.5],
  ['ios', -60, 80.5],
  ['android', 0, 80.5],
])(
  'on %s, pitched %d°, with the library 20° away, the heading ends at %d°',
  (os, pitch, settled) => {
    Platform.OS = os;
    const fusion = new HeadingFusion();
    let reading;
    for (let now = 0; now < 30_000; now += 20) {
      reading = fusion.addRotation(rawRotation(90, pitch), now);
      expect(fusion.addHeading({ heading: 110, accuracy: 3 }, now)).toBeNull();
    }
    expectWithin(reading.headingDeg, settled, 0.1);
  },
);

test.each([40, 20, -1])(
  'A disturbance is learned: on iOS, one at accuracy %d leaves no trace',
  accuracy => {
    const fusion = new HeadingFusion();
    fusion.addHeading({ heading: 120, accuracy }, 0);
    for (let now = 0; now < 10_000; now += 20) {
      fusion.addRotation(rawRotation(90), now);
    }
    fusion.addHeading({ heading: 90, accuracy: 10 }, 10_000);
    expectWithin(
      fusion.addRotation(rawRotation(90), 10_000).headingDeg,
      80.5,
      0.1,
    );
  },
);

test('on iOS, a library that has stopped does not pull a turned phone back', () => {
  const fusion = new HeadingFusion();
  fusion.addHeading({ heading: 90, accuracy: 10 }, 0);
  let reading = fusion.addRotation(rawRotation(90), 0);
  for (let now = 20; now < 10_000; now += 20) {
    reading = fusion.addRotation(rawRotation(130), now);
  }
  expectWithin(reading.headingDeg, 120.5, 0.1);
});

test('a stop waits for a pending start, and nothing is heard in between', async () => {
  CompassHeading.start.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 80)),
  );
  const listener = jest.fn();
  watchHeading(listener)();
  await flush();
  CompassHeading.start.mock.calls[0][1]({ heading: 1, accuracy: 1 });
  expect(CompassHeading.stop).not.toHaveBeenCalled();
  await flush();
  expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});

test('the rotation left from an earlier run is never reported', async () => {
  const sensor = makeMutable(rawRotation(200, 40));
  useAnimatedSensor.mockReturnValue({ sensor });
  CompassHeading.start.mockImplementationOnce((_threshold, listener) =>
    listener({ heading: 90, accuracy: 5 }),
  );
  const pitches = [];
  await render(
    <PhoneCompass
      onReading={({ pitchDeg }) => pitches.push(Math.round(pitchDeg))}
    />,
  );
  await flush();
  sensor.set(rawRotation(90, 7));
  await flush();
  expect(pitches).toEqual([0, 7]);
});

test('a reading is stamped as it is sensed, however late it is delivered', async () => {
  const sensor = makeMutable(rawRotation(0));
  useAnimatedSensor.mockReturnValue({ sensor });
  CompassHeading.start.mockImplementationOnce((_threshold, listener) =>
    listener({ heading: 90, accuracy: 5 }),
  );
  const ages = [];
  await render(
    <PhoneCompass
      onReading={({ takenAt }) => ages.push(performance.now() - takenAt)}
    />,
  );
  await flush();
  scheduleOnRN.mockImplementationOnce((run, ...values) =>
    setTimeout(run, 400, ...values),
  );
  sensor.set(rawRotation(90));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(ages).toEqual([0, 400]);
});
