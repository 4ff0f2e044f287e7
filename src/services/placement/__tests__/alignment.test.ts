import {
  BOAT,
  offset,
  POINT_OF_LAND,
  shorelineOf,
} from '../../../../test/support/fixtures';
import { expectWithin, rig } from '../../../../test/support/rig';

const attitudeAt = (spotter, compassDeg) =>
  spotter.face(compassDeg).after(1000).attitude;

function aligned(...corrections) {
  const spotter = rig([]).fix();
  for (const [compassDeg, correctionDeg] of corrections) {
    attitudeAt(spotter, compassDeg);
    spotter.engine.pose.alignTo(compassDeg + correctionDeg, spotter.now);
  }
  return spotter;
}

test('an Align corrects its own heading exactly, those nearby mostly, and the rest little', () => {
  const spotter = aligned([350, 8]);
  const [here, near, abeam] = [350, 10, 80].map(deg =>
    attitudeAt(spotter, deg),
  );
  expectWithin(here.headingDeg, 358, 0.001);
  expectWithin(near.correctionDeg, 7.4, 0.5);
  expectWithin(abeam.correctionDeg, 0, 1);
  expect(here.deviationDeg).toBeLessThan(2);
  expectWithin(abeam.deviationDeg, 4, 0.1);
});

test('several combine, and a new one replaces an old one at its heading', () => {
  const spotter = aligned([0, -20], [180, -5], [0, 6]);
  expectWithin(attitudeAt(spotter, 0).correctionDeg, 6, 0.001);
  expectWithin(attitudeAt(spotter, 180).correctionDeg, -5, 0.5);
});

test('a large correction leaves more doubt at other headings, and the doubt returns with time', () => {
  expect(attitudeAt(aligned([0, 30]), 90).deviationDeg).toBeGreaterThan(10);
  const spotter = aligned([0, 3]);
  spotter.now += 68 * 100_000;
  expectWithin(attitudeAt(spotter, 0).deviationDeg, 4, 0.1);
});

test('it does not vouch for a compass that has worsened since', () => {
  const { attitude } = aligned([0, 3]).face(0, { accuracyDeg: 25 }).next();
  expect(attitude.deviationDeg).toBeGreaterThan(6);
});

test('it does not carry from Preview to live GPS', () => {
  const spotter = aligned([0, 8]);
  spotter.engine.pose.setFixedPosition(null);
  expect(attitudeAt(spotter, 0).correctionDeg).toBe(0);
});

describe('landmarks', () => {
  function landmarksOf(shoreline, headingDeg, place = BOAT) {
    const spotter = rig([], { shoreline }).fix(place).face(headingDeg);
    expect(spotter.next().landmarks).toEqual({ feet: [], turnDeg: null });
    spotter.engine.showLandmarks(true);
    return spotter.next().landmarks;
  }

  test('the tip of a point is marked, and the way to it given', () => {
    const { feet } = landmarksOf(POINT_OF_LAND, 26.57);
    expect(feet).toHaveLength(1);
    expectWithin(feet[0].x, 195, 1);
    const away = landmarksOf(POINT_OF_LAND, 120);
    expect(away.feet).toEqual([]);
    expectWithin(away.turnDeg, -93.4, 0.1);
  });

  test('from a lawn, a point is marked where it is seen from there', () => {
    const { turnDeg } = landmarksOf(POINT_OF_LAND, 0, offset(-980, -280));
    expectWithin(turnDeg, 66, 0.1);
  });

  test('an island has two, unless it lies behind another or close against the far shore', () => {
    const islands = [
      '-50,300 0,280 50,300 0,320',
      '-40,500 0,480 40,500 0,520',
      '180,850 200,830 220,850 200,870',
    ];
    const { feet } = landmarksOf(
      shorelineOf('-900,-900 900,-900 900,900 -900,900', ...islands),
      0,
    );
    expect(feet.map(({ x }) => Math.round(x)).sort((a, b) => a - b)).toEqual([
      98, 292,
    ]);
  });
});
