import { seededRandom } from '../../../../scripts/lib/random';
import { rental } from '../../../../test/support/fixtures';
import { expectWithin, rig, spread, xs } from '../../../../test/support/rig';

const facingHouse = (bearingDeg = 0) =>
  rig([rental('a', bearingDeg, 300)]).fix();
const hold = (spotter, headingAt, ms) =>
  spotter.run(ms, t => t % 20 || spotter.face(headingAt(t)));

test('Leap at north: the pill goes the short way', () => {
  const spotter = facingHouse();
  const path = xs(hold(spotter, t => (t < 1000 ? 358 : 2), 3000));
  expectWithin(path[0], 216, 2);
  expectWithin(path.at(-1), 174, 2);
  path.forEach(x => expectWithin(x, 195, 40));
});

test('Jitter at rest: the pill moves under 6 points and keeps its row', () => {
  const spotter = facingHouse(90);
  const frames = spotter
    .run(6000, t => t % 67 || spotter.face(t % 134 ? 89 : 91))
    .slice(30);
  expect(spread(xs(frames))).toBeLessThan(6);
  expect(spread(frames.map(frame => frame.markers[0].top))).toBe(0);
});

test('it settles on the last reading when the compass goes silent', () => {
  const spotter = facingHouse();
  hold(spotter, t => t / 50, 501);
  expectWithin(spotter.after(2000).attitude.headingDeg, 10, 0.05);
});

test('in a pan, it matches a picture that is 40 ms old', () => {
  const spotter = facingHouse();
  const degAt = t => 40 * Math.sin(t / 1000);
  hold(spotter, degAt, 8000).forEach((frame, i) => {
    if (i > 30) {
      const glideEnd = (i + 2) * frame.glideMs - 40;
      expectWithin(
        ((frame.attitude.headingDeg + 180) % 360) - 180,
        degAt(glideEnd),
        0.4,
      );
    }
  });
});

test('it calms a noisy compass to a third of its noise', () => {
  const { normal } = seededRandom(4);
  const frames = hold(facingHouse(90), () => 90 + normal(3), 20_000).slice(30);
  const squares = frames.map(frame => (frame.attitude.headingDeg - 90) ** 2);
  expect(
    Math.sqrt(squares.reduce((a, b) => a + b) / squares.length),
  ).toBeLessThan(1);
});

test.each([NaN, Infinity, 40, 180])('one reading of %d moves nothing', wild => {
  const frames = hold(facingHouse(), t => (t === 1000 ? wild : 0), 2000);
  expect(spread(xs(frames))).toBeLessThan(0.01);
});

test('a reading from the past is ignored', () => {
  const spotter = facingHouse();
  hold(spotter, () => 0, 1000);
  spotter.engine.pose.addCompassReading(
    { headingDeg: 10, accuracyDeg: 10, pitchDeg: 0, rollDeg: 0, takenAt: 500 },
    spotter.now,
  );
  expect(spotter.after(1000).attitude.headingDeg).toBe(0);
});

test('a leap that lasts is taken at once, with no sweep', () => {
  const frames = hold(facingHouse(), t => (t < 1000 ? 0 : 120), 2000);
  expect(new Set(frames.map(frame => frame.attitude.headingDeg))).toEqual(
    new Set([0, 120]),
  );
  expect(frames.find(frame => frame.attitude.headingDeg === 120).glideMs).toBe(
    0,
  );
});

test('the horizon drops as the camera rises, and tilts against the roll', () => {
  const footWith = tilt => facingHouse(10).face(0, tilt).next().markers[0].foot;
  expectWithin(footWith({}).y, 350, 0.01);
  expectWithin(footWith({ pitchDeg: 10 }).y, 450, 0.5);
  expectWithin(footWith({ pitchDeg: 20 }).x, 304.2, 0.5);
  expectWithin(footWith({ rollDeg: 30 }).y, 298.7, 0.5);
  expectWithin(footWith({ rollDeg: 30 }).x, 283.9, 0.5);
});
