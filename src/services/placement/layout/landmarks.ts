/** The points of land that Align marks: where a near shore ends against a farther one. */
import type { LatLon } from '../../../types/geo';
import {
  along,
  directionOf,
  gap,
  plus,
  toPlane,
  type EastNorth,
} from '../../geometry';
import { landCrossed } from './landCrossed';
import { stretchesNear, type Shore } from './shore';
import { eyeAt } from './sight';

/** It is measured from the boat, and keeps its id as the boat moves. */
export interface Landmark extends EastNorth {
  id: string;
}

/** Nearer, the GPS's own error would spoil the Align. Farther, the point is lost in the hills. */
const DISTANCE_M = { least: 100, most: 1200 };
/** The shore behind must be this many times as far for the point to stand out. */
const CONTRAST = 1.3;
/** Just clear of the point's tip. */
const PAST_DEG = 0.05;

/** 1 if the shore runs clockwise around the eye from one point to the next, and −1 if against. */
const sweepOf = (eye: EastNorth, from: EastNorth, to: EastNorth) =>
  Math.sign(
    (from.north - eye.north) * (to.east - eye.east) -
      (from.east - eye.east) * (to.north - eye.north),
  );

/** Where the shore turns back on itself as seen from the eye, each with a spot past it that must be open water. */
function findTips(shore: Shore, eye: EastNorth) {
  const tips: { tip: EastNorth; beyond: EastNorth }[] = [];
  for (const stretch of stretchesNear(shore, eye, DISTANCE_M.most)) {
    let tip = stretch.start;
    let sweep = sweepOf(eye, stretch.previous, tip);
    for (const next of stretch.points) {
      const nextSweep = sweepOf(eye, tip, next);
      const distanceM = nextSweep * sweep < 0 ? gap(eye, tip) : 0;
      if (distanceM >= DISTANCE_M.least && distanceM <= DISTANCE_M.most) {
        const pastDeg = directionOf(plus(tip, eye, -1)) + sweep * PAST_DEG;
        tips.push({
          tip,
          beyond: plus(eye, along(pastDeg, distanceM), CONTRAST),
        });
      }
      sweep = nextSweep || sweep;
      tip = next;
    }
  }
  return tips;
}

export function findLandmarks(shore: Shore, place: LatLon): Landmark[] {
  const eye = eyeAt(shore, place);
  const tips = findTips(shore, eye);
  const landM = landCrossed(
    shore,
    eye,
    tips.map(({ beyond }) => beyond),
  );
  return tips
    .filter((_, index) => landM[index] === 0)
    .map(({ tip }) => ({
      id: `${tip.east} ${tip.north}`,
      ...plus(tip, toPlane(shore.origin, place), -1),
    }));
}
