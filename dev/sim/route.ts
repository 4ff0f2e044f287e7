/** The boat's loop: down one side of the McHenry reach and back up the other. */
import { bearingOf, pointsAlong, stepFrom } from '../../scripts/lib/plane';
import { between, type EastNorth } from '../../src/services/geometry';

/** Where a boat is, and its course, after it has gone so far. */
export type Route = (distanceM: number) => {
  point: EastNorth;
  courseDeg: number;
};

/** The reach's center line, and how far to the right of it the boat keeps. */
const CRUISING_REACH = [
  { east: -3350, north: 5900, laneM: 160 },
  { east: -3390, north: 5500, laneM: 95 },
  { east: -3430, north: 5050, laneM: 95 },
  { east: -3270, north: 4660, laneM: 70 },
  { east: -3080, north: 4440, laneM: 40 },
  { east: -2760, north: 4080, laneM: 80 },
];

const keepRight = (reach: typeof CRUISING_REACH) =>
  reach.map((station, index) => {
    const course = bearingOf(
      reach[index - 1] ?? station,
      reach[index + 1] ?? station,
    );
    return stepFrom(station, course + 90, station.laneM);
  });

function roundCorners(loop: EastNorth[], times: number): EastNorth[] {
  const cut = loop.flatMap((to, index) => {
    const from = loop.at(index - 1) ?? to;
    return [between(from, to, 0.25), between(from, to, 0.75)];
  });
  return times > 1 ? roundCorners(cut, times - 1) : cut;
}

const corners = roundCorners(
  [CRUISING_REACH, CRUISING_REACH.toReversed()].flatMap(keepRight),
  6,
);
const meters = pointsAlong([...corners, ...corners.slice(0, 1)], 1);
const meter = (index: number) =>
  meters.at(index % meters.length) ?? { east: 0, north: 0 };

function pointAt(distanceM: number): EastNorth {
  const whole = Math.floor(distanceM);
  return between(meter(whole), meter(whole + 1), distanceM - whole);
}

export function cruiseFrom(startM: number): Route {
  return distanceM => {
    const at = startM + distanceM;
    return {
      point: pointAt(at),
      courseDeg: bearingOf(pointAt(at - 8), pointAt(at + 8)),
    };
  };
}
