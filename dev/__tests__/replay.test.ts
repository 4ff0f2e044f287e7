import {
  BOAT,
  fixAt,
  POINT_OF_LAND,
  rental,
} from '../../test/support/fixtures';
import { npmRun } from '../../test/support/npmRun';
import { saved } from '../../test/support/spreadsheets';

const TRIP = {
  view: { width: 390, height: 700, hfovDeg: 38 },
  durationMs: 1000,
  houses: [rental('a', 0, 200), rental('b', 0, 200), rental('east', 90, 200)],
  readings: [
    { kind: 'heading', t: 0, headingDeg: 0, accuracyDeg: 10 },
    { kind: 'fix', t: 0, ...fixAt(BOAT, 0) },
  ],
};
const replay = trip =>
  npmRun('replay', saved('trip.json', JSON.stringify(trip)));

test('replay prints a line for each of a second’s 15 refreshes', () => {
  const lines = replay(TRIP).stdout.trim().split('\n');
  expect(lines).toHaveLength(15);
  expect(JSON.parse(lines[1])).toEqual({
    t: 68,
    glideMs: 68,
    markers: [
      {
        id: 'a',
        x: expect.closeTo(195),
        box: [expect.closeTo(132), 276, 126, 40],
        inSight: true,
      },
    ],
    folded: 1,
    left: 0,
    right: 1,
    answer: { kind: 'sure', id: 'a' },
  });
});

test('replay takes a shoreline as a Polygon, and an Align', () => {
  const { stdout } = replay({
    ...TRIP,
    shoreline: { type: 'Polygon', coordinates: POINT_OF_LAND.coordinates[0] },
    houses: [rental('hidden', 10, 930)],
    readings: [...TRIP.readings, { kind: 'align', t: 500, headingDeg: 10 }],
  });
  expect(JSON.parse(stdout.trim().split('\n').at(-1))).toMatchObject({
    markers: [{ x: expect.closeTo(195), inSight: false }],
    answer: { kind: 'none' },
  });
});

test('replay names what is wrong with a trip', () => {
  expect(replay({ ...TRIP, durationMs: 'long' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('durationMs'),
  });
});
