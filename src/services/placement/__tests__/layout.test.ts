import { rental } from '../../../../test/support/fixtures';
import { counted, expectWithin, rig } from '../../../../test/support/rig';
import { fieldOfView } from '../projection/fieldOfView';

const northward = houses => rig(houses).fix().face(0).next();
const lowestFirst = ({ markers }) =>
  [...markers].sort((a, b) => b.top - a.top).map(({ property }) => property.id);

test('Wrong field of view: 10° is at 298, and 25° is on the right arrow', () => {
  const frame = northward([rental('in', 10, 300), rental('out', 25, 300)]);
  expectWithin(frame.markers[0].foot.x, 298, 2);
  expect([frame.markers.length, frame.counts.left, frame.counts.right]).toEqual(
    [1, 0, 1],
  );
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
    rental('near', 0, 200),
    rental('mid', 16, 900),
  ]);
  expect(frame.markers.map(({ property, top }) => [property.id, top])).toEqual([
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
  expect(frame.answer.candidates[0].id).toBe('center');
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
  expect(marker.left).toBe(264);
  expectWithin(marker.foot.x, 379.7, 0.1);
});

test('a pill with no room to slide on screen is folded, and not cut off', () => {
  const { markers } = northward([
    rental('edge', 18.5, 150),
    rental('inner', 4, 150),
  ]);
  expect(markers).toMatchObject([
    { property: { id: 'inner' }, folded: [{ id: 'edge' }] },
  ]);
});

test('arrows count by the shorter turn, and only within 3 km', () => {
  const frame = northward([
    rental('r', 179, 500),
    rental('l', 181, 500),
    rental('l2', 270, 2990),
    rental('out', 90, 3010),
  ]);
  expect([frame.counts.left, frame.counts.right]).toEqual([2, 1]);
});
