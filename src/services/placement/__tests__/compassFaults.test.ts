import { seededRandom } from '../../../../scripts/lib/random';
import { BOAT, rental } from '../../../../test/support/fixtures';
import {
  expectWithin,
  largestStep,
  mean,
  rig,
  spread,
  xs,
} from '../../../../test/support/rig';
import { signedDeg } from '../../geometry';

const afloat = () => rig([rental('a', 90, 200)]).fix();
const stream = (spotter, ms, headingAt = () => 90) =>
  spotter.run(ms, t => t % 20 || spotter.face(headingAt(t)));

test('The compass stops: within 5 s it is poor, and it recovers only while it speaks', () => {
  const spotter = afloat();
  stream(spotter, 3000);
  expect(spotter.after(1000).attitude.poor).toBe(false);
  expect(spotter.after(3000)).toMatchObject({
    attitude: { poor: true },
    answer: { kind: 'unknown' },
  });
  expect(spotter.face(90).next().attitude.poor).toBe(false);
  expect(spotter.after(4000).attitude.poor).toBe(true);
});

test.each([0.5, 1])(
  'a still compass that reports only changes of %d° is not poor, until the boat turns',
  stepDeg => {
    const spotter = rig([]);
    stream(spotter, 1000, t => 40 + (t / 20) * stepDeg);
    const underWay = courseDeg =>
      spotter.fix(BOAT, { speedMps: 3, courseDeg }).after(11_000);
    expect(underWay(0).attitude.poor).toBe(false);
    expect(underWay(30).attitude.poor).toBe(true);
  },
);

test.each([
  [-1, -1],
  [-1, 10],
  [0, -1],
])(
  'Invalid heading: after %d with accuracy %d, and then silence, the labels stay',
  (headingDeg, accuracyDeg) => {
    const spotter = afloat();
    stream(spotter, 1000);
    xs(spotter.face(headingDeg, { accuracyDeg }).run(2000)).forEach(x =>
      expectWithin(x, 195, 0.1),
    );
  },
);

test.each([
  ['their own times', t => ({ takenAt: t })],
  ['one time', () => ({})],
  ['another clock’s times', t => ({ takenAt: t + 1e12 })],
])(
  'Queued readings: a 30° turn in a stall, stamped with %s, is within 3° at the next refresh',
  (_stamps, stamp) => {
    for (const startMs of [2000, 2020, 2040]) {
      const spotter = afloat();
      stream(spotter, startMs, () => 75);
      spotter.run(380);
      for (let i = 0; i < 20; i++) {
        spotter.face(76.5 + 1.5 * i, stamp(startMs + 20 * i));
      }
      const frames = [...spotter.run(20), ...stream(spotter, 1000, () => 105)];
      frames.forEach(({ attitude }) =>
        expectWithin(attitude.headingDeg, 105, 3),
      );
    }
  },
);

const { between } = seededRandom(5);
test.each([
  ['5°/s in whole degrees, on change', 5, 200, Math.round],
  ['5°/s in whole degrees, at 50 Hz', 5, 20, Math.round],
  ['2°/s in whole degrees, at 15 Hz', 2, 67, Math.round],
  ['12°/s in whole degrees, at 15 Hz', 12, 67, Math.round],
  ['7°/s in whole degrees, at 5 Hz', 7, 200, Math.round],
  ['20°/s at 5 Hz', 20, 200, deg => deg],
  ['20°/s at a noisy 5 Hz', 20, 200, deg => deg + between(-0.5, 0.5)],
  ['20°/s at 2 Hz', 20, 500, deg => deg],
  ['90°/s at 5 Hz', 90, 200, deg => deg],
])(
  'Slow compass: a pan of %s moves labels one way, and on time',
  (_pan, degPerS, everyMs, sensed) => {
    const spotter = afloat();
    const headings = spotter
      .run(
        12_000,
        t => t % everyMs || spotter.face(sensed((degPerS * t) / 1000)),
      )
      .map(({ attitude }) => attitude.headingDeg);
    const settled = test => mean(headings.map(test).slice(40));
    expect(
      settled((deg, i) => signedDeg(deg - headings[i - 1]) < 0),
    ).toBeLessThan(0.05);
    expect(
      settled((deg, i) =>
        Math.abs(signedDeg(deg - (degPerS * (68 * i + 96)) / 1000)),
      ),
    ).toBeLessThan(0.5 + degPerS / 15);
  },
);

test('Sideways: the phone must be held upright, and the horizon does not spin', () => {
  const spotter = afloat();
  const frames = spotter.run(
    4000,
    t => t % 20 || spotter.face(90, { rollDeg: signedDeg(t / 20) }),
  );
  expect(frames[26]).toMatchObject({ posture: 'sideways', markers: [] });
  const rolls = frames.map(({ horizon }) => horizon.rollDeg);
  expect(spread(rolls)).toBeGreaterThan(190);
  expect(largestStep(rolls)).toBeLessThan(6);
});
