/** The boat's loop: down one side of the McHenry reach and back up the other. */
import {
  bearingOf,
  between,
  pointsAlong,
  stepFrom,
} from '../../scripts/lib/plane';
import type { EastNorth } from '../../src/services/geometry';
import { CRUISING_REACH } from './lake';

/** How far from the center line toward the shore the boat keeps. */
const LANE_SHARE = 0.5;

const keepRight = (reach: typeof CRUISING_REACH) =>
  reach.map((pool, index) => {
    const course = bearingOf(
      reach[index - 1] ?? pool,
      reach[index + 1] ?? pool,
    );
    return stepFrom(pool, course + 90, pool.radius * LANE_SHARE);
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

export function alongRoute(distanceM: number) {
  return {
    point: pointAt(distanceM),
    courseDeg: bearingOf(pointAt(distanceM - 8), pointAt(distanceM + 8)),
  };
}
