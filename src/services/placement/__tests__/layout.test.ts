import { rental } from '../../../../test/support/fixtures';
import { counted, expectWithin, rig } from '../../../../test/support/rig';
import { fieldOfView } from '../fieldOfView';

const northward = houses => rig(houses).fix().face(0).next();
const lowestFirst = ({ markers }) =>
  [...markers].sort((a, b) => b.top - a.top).map(({ house }) => house.id);

test('Wrong field of view: 10° is at 298, and 25° is on the right arrow', () => {
  const frame = northward([rental('in', 10, 300), rental('out', 25, 300)]);
  expectWithin(frame.markers[0].x, 298, 2);
  expect([frame.markers.length, frame.left, frame.right]).toEqual([1, 0, 1]);
});

test('the field of view is what the cropped picture shows', () => {
  const optics = { lensAngleDeg: 69, streamRatio: 9 / 16 };
  expectWithin(fieldOfView(optics, { width: 390, height: 780 }), 37.9, 0.05);
  expectWithin(fieldOfView(optics, { width: 320, height: 512 }), 42.3, 0.05);
  expect(fieldOfView(null, { width: 390, height: 780 })).toBe(60);
});

test.each([
  [200, 210, 220],
  [220, 210, 200],
  [210, 220, 200],
])(
  'Overlap: %d, %d and %d m on one bearing stack with the nearest lowest',
  (...distances) => {
    const frame = northward(
      distances.map(meters => rental(`${meters}`, 0, meters)),
    );
    expect(lowestFirst(frame)).toEqual(['200', '210', '220']);
    expect(new Set(frame.markers.map(({ top }) => top)).size).toBe(3);
  },
);

test('distance sets the height of pills that do not overlap', () => {
  const frame = northward([
    rental('far', -16, 2500),
    rental('near', 0, 100),
    rental('mid', 16, 900),
  ]);
  expect(frame.markers.map(({ house, top }) => [house.id, top])).toEqual([
    ['near', 276],
    ['mid', 232],
    ['far', 188],
  ]);
});

test('Crowded out: the card names the far house dead center, and all 31 are counted', () => {
  const crowd = Array.from({ length: 30 }, (_, i) =>
    rental(`near${i}`, 8 + i / 3, 100 + 5 * i),
  );
  const frame = northward([...crowd, rental('center', 0, 900)]);
  expect(frame.focus.house.id).toBe('center');
  expect(counted(frame)).toBe(31);
});

test('a rental crowded out from beyond the edge still gets a pill', () => {
  const beyond = Array.from({ length: 8 }, (_, i) =>
    rental(`beyond${i}`, 21, 100 + 30 * i),
  );
  expect(
    lowestFirst(northward([...beyond, rental('inside', 18, 900)])),
  ).toEqual(['inside']);
});

test('a pill at the edge stays whole on screen, and its stem stays on the house', () => {
  const [marker] = northward([rental('edge', 18, 300)]).markers;
  expect(marker.left).toBe(270);
  expectWithin(marker.spot.x, 379.7, 0.1);
});

test('arrows count by the shorter turn, and only within 3 km', () => {
  const frame = northward([
    rental('r', 179, 500),
    rental('l', 181, 500),
    rental('l2', 270, 2990),
    rental('out', 90, 3010),
  ]);
  expect([frame.left, frame.right]).toEqual([2, 1]);
});

test('the card favors the nearer of two in line', () => {
  expect(
    northward([rental('far', 0, 900), rental('near', 1, 200)]).focus.house.id,
  ).toBe('near');
});

test('the card does not flicker on a rocking boat, yet follows a turn', () => {
  const spotter = rig([rental('a', 88, 300), rental('b', 92, 300)])
    .fix()
    .face(89);
  spotter.next();
  const rocking = spotter.run(
    5000,
    t => t % 20 || spotter.face(90 + Math.sin(t / 100)),
  );
  expect(new Set(rocking.map(frame => frame.focus.house.id))).toEqual(
    new Set(['a']),
  );
  expect(spotter.face(92).after(700).focus.house.id).toBe('b');
});
