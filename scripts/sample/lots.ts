/** Finds dry, separate places for invented houses. */
import { LAKE_CENTER, PREVIEW_POINT } from '../../src/constants/lake';
import {
  fromPlane,
  gap,
  toPlane,
  type EastNorth,
} from '../../src/services/geometry';
import type { LatLon } from '../../src/types/geo';
import { stepFrom } from '../lib/plane';
import type { Random } from '../lib/random';
import type { Waterfront } from './waterfront';

const SETBACK_M = { lakefront: [18, 34], inland: [70, 490] } as const;
const LOT_WIDTH_M = 42;
const BUSY_WITHIN_M = 1500;
/** How thinly rentals lie on the rest of the shore, beside the busy part. */
const QUIET_SHARE = 0.15;
const MOST_TRIES = 10_000;

export function lotFinder(shore: Waterfront, random: Random) {
  const preview = toPlane(LAKE_CENTER, PREVIEW_POINT);
  const taken: EastNorth[] = [];

  return function findLot(lakefront: boolean): LatLon {
    const [nearest, farthest] = SETBACK_M[lakefront ? 'lakefront' : 'inland'];
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const edgePoint = random.pick(shore.edgePoints);
      const lot = stepFrom(
        edgePoint,
        random.between(0, 360),
        random.between(nearest, farthest),
      );
      if (
        random.chance(
          gap(edgePoint, preview) < BUSY_WITHIN_M ? 1 : QUIET_SHARE,
        ) &&
        taken.every(other => gap(other, lot) >= LOT_WIDTH_M) &&
        !shore.isWater(lot) &&
        shore.metersToWater(lot) >= nearest
      ) {
        taken.push(lot);
        return fromPlane(LAKE_CENTER, lot);
      }
    }
    throw new Error('The shoreline has no room for that many houses.');
  };
}
