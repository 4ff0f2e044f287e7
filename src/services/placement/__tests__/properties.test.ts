import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { placeAt, rental, SPHERE } from '../../../../test/support/fixtures';
import { counted, expectWithin, rig } from '../../../../test/support/rig';
import { bearingToward, metersBetween, signedDeg } from '../../geometry';

fc.configureGlobal({ seed: 1925, numRuns: 60 });

const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(n => n / 100);
const orJunk = values =>
  fc.oneof(
    { arbitrary: values, weight: 9 },
    fc.constantFrom(NaN, Infinity, -1, 1e12),
  );

const houses = fc
  .array(
    fc.tuple(
      fc.oneof(between(-40, 40), between(0, 360)),
      fc.oneof(between(1, 300), between(1, 3400)),
      fc.integer({ min: 1, max: 3 }),
    ),
    { maxLength: 120, size: 'max' },
  )
  .map(sites =>
    sites.flatMap(([bearing, meters, units], i) =>
      Array.from({ length: units }, (_, unit) =>
        rental(`${i}-${unit}`, bearing, meters),
      ),
    ),
  );

const views = fc.record({
  width: between(320, 800),
  height: between(500, 1300),
  hfovDeg: between(30, 60),
  textScale: between(1, 1.5),
  controls: fc.record({ top: between(52, 150), bottom: between(100, 180) }),
});

const moments = fc.array(
  fc.record({
    waitMs: fc.integer({ min: 70, max: 600 }),
    headingDeg: orJunk(between(-25, 25)),
    place: fc.tuple(between(0, 360), fc.oneof(between(0, 15), between(0, 500))),
    facts: fc.record({
      accuracyM: orJunk(between(3, 80)),
      speedMps: orJunk(between(0, 15)),
      courseDeg: fc.option(orJunk(between(0, 360))),
    }),
  }),
  { minLength: 3, maxLength: 8 },
);

function sight(earth, from, to) {
  const { s12, azi1 } = earth.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { meters: s12, bearingDeg: azi1 };
}

function layoutFaults({ markers }, { pill, controls, width, height }) {
  const faults = markers.length > 25 ? ['too many pills'] : [];
  for (const a of markers) {
    if (!(
      a.top >= controls.top &&
      a.top + pill.height <= height - controls.bottom + 0.001
    )) {
      faults.push('covers a control');
    }
    if (!(
      a.foot.x >= a.left - 0.001 && a.foot.x <= a.left + pill.width + 0.001
    )) {
      faults.push('has left its stem');
    }
    if (!(a.left >= 0 && a.left + pill.width <= width + 0.001)) {
      faults.push('is cut off');
    }
    if (!(a.top + pill.height <= a.foot.y - 31.999)) {
      faults.push('covers the shore');
    }
    for (const b of markers.filter(other => other !== a)) {
      if (
        Math.abs(a.left - b.left) < pill.width &&
        Math.abs(a.top - b.top) < pill.height
      ) {
        faults.push('overlaps');
      }
    }
  }
  return faults;
}

test('for any readings, houses and screen, pills keep clear and each rental in range counts once', () => {
  fc.assert(
    fc.property(houses, views, moments, (all, view, trip) => {
      const spotter = rig(all, view).fix().face(0);
      spotter.next();
      for (const { waitMs, headingDeg, place, facts } of trip) {
        const frames = spotter
          .face(headingDeg)
          .fix(placeAt(...place), facts)
          .run(waitMs);
        expect(
          frames.flatMap(frame => layoutFaults(frame, spotter.stage)),
        ).toEqual([]);

        const frame = frames.at(-1);
        const sights = all.map(house => sight(SPHERE, frame.position, house));
        const within = (meters, deg) =>
          sights.filter(
            each =>
              each.meters <= meters &&
              Math.abs(
                signedDeg(each.bearingDeg - frame.attitude.headingDeg),
              ) <= deg,
          ).length;
        const total = counted(frame) + frame.counts.left + frame.counts.right;
        expect(total).toBeGreaterThanOrEqual(within(2999.9, 180));
        expect(total).toBeLessThanOrEqual(within(3000.1, 180));
        expect(counted(frame)).toBeGreaterThanOrEqual(
          within(2999.9, view.hfovDeg / 2 - 0.05),
        );
        expect(counted(frame)).toBeLessThanOrEqual(
          within(3000.1, view.hfovDeg / 2 + 0.05),
        );
        expect(
          new Set(
            frame.markers.flatMap(({ property, folded }) => [
              property,
              ...folded,
            ]),
          ).size,
        ).toBe(counted(frame));

        for (const { property, distanceM, foot } of frame.markers) {
          const { meters, bearingDeg } = sights[all.indexOf(property)];
          expectWithin(distanceM, meters, 0.05);
          expectWithin(
            foot.x,
            view.width *
              (0.5 +
                signedDeg(bearingDeg - frame.attitude.headingDeg) /
                  view.hfovDeg),
            0.5,
          );
        }
      }
    }),
  );
});

test('turning the phone moves no pill to another row, and the clearly nearer of two is the lower', () => {
  fc.assert(
    fc.property(houses, views, (all, view) => {
      const spotter = rig(all, view).fix();
      const tops = new Map();
      const faults = [];
      for (const { markers } of spotter.run(
        8000,
        t => t % 20 || spotter.face(t * 0.09),
      )) {
        for (const { property, top, foot, distanceM } of markers) {
          const above = markers.filter(
            other =>
              other.top < top &&
              Math.abs(other.foot.x - foot.x) < spotter.stage.pill.width,
          );
          if (
            (tops.get(property) ?? top) !== top ||
            above.some(other => other.distanceM * 1.16 < distanceM)
          ) {
            faults.push(property.id);
          }
          tops.set(property, top);
        }
      }
      expect(faults).toEqual([]);
    }),
  );
});

test('distance and bearing agree with geodesics on the WGS 84 ellipsoid', () => {
  const places = fc.record({ lat: between(-70, 70), lon: between(-180, 180) });
  fc.assert(
    fc.property(
      places,
      between(0, 360),
      between(1, 500_000),
      (from, direction, reach) => {
        const to = placeAt(direction, reach, from);
        const { meters, bearingDeg } = sight(Geodesic.WGS84, from, to);
        expectWithin(metersBetween(from, to) / meters, 1, 0.006);
        expectWithin(signedDeg(bearingToward(from, to) - bearingDeg), 0, 0.2);
      },
    ),
    { numRuns: 500 },
  );
});
