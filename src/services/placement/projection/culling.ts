/** Sorts the sightings in range into those ahead and those to either side. */
import { RANGE_M } from '../../../constants/spotter';
import { RADIANS } from '../../geometry';
import type { Sighting } from '../layout/sighting';
import type { Site } from '../layout/sites';
import { measureFrom, type Viewpoint } from './viewpoint';

/** A sighting, measured again from where the phone is now. */
export interface Ahead<P> {
  site: Site<P>;
  inSight: boolean;
  distanceM: number;
  /** Degrees to the right of the center line. */
  offDeg: number;
}

/** Keeps what lies within `halfDeg` of the center line, or `marginM` outside that. Counts are of matches. */
export function cull<P>(
  sightings: readonly Sighting<P>[],
  viewpoint: Viewpoint,
  halfDeg: number,
  marginM = 0,
) {
  const { east: fromEast, north: fromNorth } = viewpoint;
  const { east: facingEast, north: facingNorth } = viewpoint.facing;
  const edgeSlope = Math.tan(halfDeg * RADIANS);
  const rangeSquared = RANGE_M ** 2;
  const ahead: Sighting<P>[] = [];
  let [inRange, inView, left] = [0, 0, 0];
  for (const sighting of sightings) {
    const east = sighting.east - fromEast;
    const north = sighting.north - fromNorth;
    if (east * east + north * north > rangeSquared) {
      continue;
    }
    const edge =
      (east * facingEast + north * facingNorth) * edgeSlope + marginM;
    const aside = east * facingNorth - north * facingEast;
    inRange += sighting.matchCount;
    if (Math.abs(aside) <= edge) {
      ahead.push(sighting);
      inView += sighting.matchCount;
    } else {
      // Sides come in no order, so a branch on them would be slow.
      left += sighting.matchCount * Number(aside < 0);
    }
  }
  const kept = ahead.map((sighting): Ahead<P> => {
    const { distanceM, offDeg } = measureFrom(viewpoint, sighting);
    return {
      site: sighting.site,
      inSight: sighting.inSight,
      distanceM,
      offDeg,
    };
  });
  return { kept, counts: { left, inView, right: inRange - inView - left } };
}
