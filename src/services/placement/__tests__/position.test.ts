import { seededRandom } from '../../../../scripts/lib/random';
import { BOAT, placeAt, rental } from '../../../../test/support/fixtures';
import {
  expectWithin,
  largestStep,
  rig,
  spread,
  xs,
} from '../../../../test/support/rig';
import { metersBetween } from '../../geometry';

const EASTWARD = { speedMps: 11, courseDeg: 90 };
const abeam = () => rig([rental('a', 0, 100)]).face(0);
const lieAtAnchor = (spotter, ms) =>
  spotter.run(ms, t => t % 1000 || spotter.fix());
const traveled = frame => metersBetween(BOAT, frame.position);

test('Hop on each fix: no refresh moves a pill abeam by more than 10 points', () => {
  const { normal } = seededRandom(1);
  const spotter = abeam();
  const frames = spotter.run(5000, t => {
    if (t % 1000 === 0) {
      const place = placeAt(90, -30 + 0.011 * t + normal(1));
      spotter.fix(place, { ...EASTWARD, takenAt: t - 300 });
    }
  });
  expect(spread(xs(frames))).toBeGreaterThan(280);
  expect(largestStep(xs(frames))).toBeLessThan(10);
});

test('a fix is carried forward from when it was taken, for five seconds at most', () => {
  const spotter = abeam().fix(BOAT, { ...EASTWARD, takenAt: -864 });
  expectWithin(traveled(spotter.next()), 10.56, 0.1);
  expectWithin(traveled(spotter.after(60_000)), 55, 0.1);
});

test('with no speed or course, the motion is learned from the fixes', () => {
  const spotter = abeam();
  const frames = spotter.run(
    6800,
    t => t % 1000 || spotter.fix(placeAt(90, 0.011 * t), { speedMps: null }),
  );
  expectWithin(traveled(frames.at(-1)), 75.1, 1);
});

test('an anchored boat stays still while its fixes hop 4 m', () => {
  const { between } = seededRandom(2);
  const spotter = abeam();
  const frames = spotter.run(60_000, t => {
    if (t % 1000 === 0) {
      spotter.fix(placeAt(between(0, 360), 2), {
        speedMps: between(0, 0.4),
        courseDeg: between(0, 360),
      });
    }
  });
  expect(Math.max(...frames.slice(150).map(traveled))).toBeLessThan(1.5);
  expect(largestStep(xs(frames.slice(150)))).toBeLessThan(0.5);
});

test.each([
  ['not a number', { lat: NaN }],
  ['all zeros', { lat: 0, lon: 0 }],
  ['off the globe', { lat: 139 }],
  ['marked invalid', { ...placeAt(90, 10), accuracyM: -1 }],
  ['out of order', { ...placeAt(90, 10), takenAt: 1500 }],
  ['hours old', { ...placeAt(90, 10), takenAt: -1e7 }],
  ['from the future', { takenAt: 1e9 }],
  ['300 m out', placeAt(90, 300)],
  ['vague', { ...placeAt(90, 70), accuracyM: 65 }],
  ['suddenly fast', { speedMps: 30, courseDeg: 90 }],
])('one fix that is %s does not throw the labels', (_kind, facts) => {
  const spotter = abeam();
  lieAtAnchor(spotter, 5000);
  const frames = [
    ...spotter.fix(BOAT, facts).run(1000),
    ...lieAtAnchor(spotter, 3000),
  ];
  xs(frames).forEach(x => expectWithin(x, 195, 1));
});

test.each([
  ['a long gap', spotter => spotter.run(20_000)],
  ['a wrong start', () => {}],
])('after %s it begins at the new place, with no sweep', (_kind, interrupt) => {
  const spotter = abeam();
  lieAtAnchor(spotter, 1000);
  interrupt(spotter);
  const frames = spotter
    .run(4000, t => t % 1000 || spotter.fix(placeAt(180, 400)))
    .filter(frame => frame.position);
  const moved = frames.filter(frame => traveled(frame) > 0.1);
  expect(moved[0].glideMs).toBe(0);
  moved.forEach(frame => expectWithin(traveled(frame), 400, 0.1));
});

test('a cached fix is weak, and is not carried forward', () => {
  const frame = abeam()
    .fix(BOAT, { ...EASTWARD, takenAt: -60_000 })
    .next();
  expect(frame.position.weak).toBe(true);
  expect(traveled(frame)).toBe(0);
});

test.each([
  [100, false],
  [101, true],
])('an accuracy of %d m is weak: %s', (accuracyM, weak) => {
  expect(abeam().fix(BOAT, { accuracyM }).next().position.weak).toBe(weak);
});

test('Preview ignores the GPS', () => {
  const spotter = abeam();
  spotter.engine.pose.setFixedPosition(BOAT);
  expect(spotter.fix(placeAt(90, 30)).next()).toMatchObject({
    position: BOAT,
  });
});
