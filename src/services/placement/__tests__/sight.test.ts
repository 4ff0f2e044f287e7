import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import {
  BOAT,
  offset,
  POINT_OF_LAND,
  rental,
  shorelineOf,
} from '../../../../test/support/fixtures';
import { changes, expectWithin, rig } from '../../../../test/support/rig';
import { between, fromPlane, gap, toPlane } from '../../geometry';
import { landCrossed } from '../layout/landCrossed';
import { toShore } from '../layout/shore';
import { stack } from '../layout/stacking';
import { gridFor } from '../projection/rows';

const house = (id, east, north, facts) =>
  rental(id, 0, 0, { ...offset(east, north), ...facts });

function isSeen(target, shoreline, from = BOAT) {
  const spotter = rig([target], { shoreline }).fix(from).face(0);
  spotter.next();
  return spotter.engine.isInSight(target);
}

test.each([
  ['on the near shore', true, house('a', 0, 230)],
  ['behind the point', false, house('a', 0, 930)],
  ['on the point’s far side', false, house('a', 0, 470)],
  ['on the far shore, past the point', true, house('a', 600, 930)],
  ['lakefront, with a coordinate 140 m back', true, house('a', -100, 340)],
  [
    'in the woods, 140 m back',
    false,
    house('a', -100, 340, { lakefront: false }),
  ],
  [
    'not lakefront, but 40 m back',
    true,
    house('a', -100, 240, { lakefront: false }),
  ],
])('a rental %s is in sight: %s', (_where, seen, target) => {
  expect(isSeen(target, POINT_OF_LAND)).toBe(seen);
});

test('with no shoreline, the lakefront rentals are in sight', () => {
  expect(
    [true, false].map(lakefront => isSeen(house('a', 0, 900, { lakefront }))),
  ).toEqual([true, false]);
});

test.each([
  ['a dock', 190, true],
  ['a lawn', 280, true],
  ['the woods', 350, false],
])(
  'from %s, the far shore is in sight as it is from the water’s edge',
  (_where, north, seen) => {
    expect(
      isSeen(house('a', -300, -930), POINT_OF_LAND, offset(-300, north)),
    ).toBe(seen);
  },
);

test('nothing flickers as a boat weaves past a point', () => {
  // A thin spit, along which the land crossed grows slowly.
  const shoreline = shorelineOf(
    '-900,-900 900,-900 900,600 -900,600 -900,350 100,200 -900,200',
  );
  const target = house('a', -200, 630);
  const spotter = rig([target], { shoreline }).face(0);
  const seen = [];
  for (let step = 0; step < 100; step++) {
    spotter.engine.pose.setFixedPosition(
      offset(step % 2 ? -6 * step : 30 - 6 * step, 0),
    );
    spotter.run(1100);
    seen.push(spotter.engine.isInSight(target));
  }
  expect([seen[0], changes(seen)]).toEqual([true, 1]);
});

test('a rental in sight gets its pill before any number of nearer hidden ones', () => {
  const hidden = Array.from({ length: 20 }, (_, i) =>
    house(`${i}`, -20 - i, 320 + 3 * i, { lakefront: false }),
  );
  const { markers } = rig([...hidden, house('far', 130, 930)], {
    shoreline: POINT_OF_LAND,
  })
    .fix(offset(130, -600))
    .face(355)
    .next();
  expect(markers.slice(0, 1)).toMatchObject([
    { property: { id: 'far' }, inSight: true, row: 2 },
  ]);
});

test('a nearer hidden pill does not stand beneath one in sight, across its stem', () => {
  const [seen, hidden] = [900, 300].map(distanceM => ({
    site: {},
    bearingDeg: 0,
    distanceM,
    inSight: distanceM === 900,
  }));
  const rows = stack(
    [seen, hidden],
    gridFor(rig([]).stage, 6),
    new Map([[seen.site, 5]]),
  );
  expect([...rows.values()]).toEqual([5]);
});

test('hidden pills keep high, and take the hidden rentals’ "+N"', () => {
  const hidden = [130, 130, 130, 0].map((east, i) =>
    house(`${i}`, east, 910 + 20 * i),
  );
  const { markers } = rig([...hidden, house('near', 0, 230)], {
    shoreline: POINT_OF_LAND,
  })
    .fix()
    .face(0)
    .next();
  expect(
    markers.map(({ inSight, row, folded }) => [inSight, row, folded.length]),
  ).toEqual([
    [true, 0, 0],
    [false, 3, 0],
    [false, 4, 0],
    [false, 5, 1],
  ]);
});

test('on any lake, the land crossed is what a walk along the line finds', () => {
  const star = (radii, turn) =>
    radii
      .map((radius, i) =>
        [Math.sin, Math.cos].map(
          f => radius * f((turn * 2 * Math.PI * i) / radii.length),
        ),
      )
      .join(' ');
  const ring = (min, max) =>
    fc
      .tuple(
        fc.array(fc.integer({ min, max }), {
          minLength: 8,
          maxLength: 90,
          size: 'max',
        }),
        fc.constantFrom(1, -1),
      )
      .map(([radii, turn]) => star(radii, turn));
  const meters = fc.integer({ min: -400, max: 400 });
  const place = fc
    .tuple(meters, meters)
    .map(([east, north]) => offset(east + 0.3, north + 0.4));

  fc.assert(
    fc.property(
      ring(150, 400),
      ring(20, 100),
      place,
      fc.array(place, { minLength: 1, maxLength: 4 }),
      (outline, island, from, places) => {
        const shoreline = shorelineOf(outline, island);
        const shore = toShore(shoreline);
        const [eye, ...targets] = [from, ...places].map(each =>
          toPlane(shore.origin, each),
        );
        landCrossed(shore, eye, targets).forEach((landM, index) => {
          const dry = Array.from({ length: 400 }, (_, step) =>
            fromPlane(
              shore.origin,
              between(eye, targets[index], (step + 0.5) / 400),
            ),
          ).filter(
            ({ lat, lon }) => !booleanPointInPolygon([lon, lat], shoreline),
          );
          expectWithin(landM, (dry.length / 400) * gap(eye, targets[index]), 8);
        });
      },
    ),
    { seed: 1925, numRuns: 60 },
  );
});
