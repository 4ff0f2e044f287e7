/** The points of land that Align marks: where a near shore ends against a farther one. */
import {
  along,
  directionOf,
  lengthOf,
  plus,
  type EastNorth,
} from '../../geometry';
import { landCrossed } from './landCrossed';
import { stretchesNear, type Shore } from './shore';

/** Nearer, the GPS's own error would spoil the Align. Farther, the point is lost in the hills. */
const DISTANCE_M = { least: 100, most: 2000 };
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

/** Each is given from the eye, and keeps its id as the boat moves. */
export function findLandmarks(shore: Shore, eye: EastNorth) {
  const tips: { tip: EastNorth & { id: string }; beyond: EastNorth }[] = [];
  for (const stretch of stretchesNear(shore, eye, DISTANCE_M.most)) {
    let from = stretch.start;
    let sweep = sweepOf(eye, stretch.previous, from);
    for (const to of stretch.points) {
      const nextSweep = sweepOf(eye, from, to);
      // Seen from the eye, the shore turns back on itself at a tip.
      if (nextSweep * sweep < 0) {
        const tip = {
          ...plus(from, eye, -1),
          id: `${from.east} ${from.north}`,
        };
        const distanceM = lengthOf(tip);
        if (distanceM >= DISTANCE_M.least && distanceM <= DISTANCE_M.most) {
          const past = along(directionOf(tip) + sweep * PAST_DEG, distanceM);
          tips.push({ tip, beyond: plus(eye, past, CONTRAST) });
        }
      }
      sweep = nextSweep || sweep;
      from = to;
    }
  }
  const landM = landCrossed(
    shore,
    eye,
    tips.map(({ beyond }) => beyond),
  );
  return tips.filter((_, index) => landM[index] === 0).map(({ tip }) => tip);
}

export type Landmark = ReturnType<typeof findLandmarks>[number];
