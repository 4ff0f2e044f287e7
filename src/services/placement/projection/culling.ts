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
  const { east: facingEast, north: facingNorth } = viewpoint.facing;
  const edgeSlope = Math.tan(halfDeg * RADIANS);
  const rangeSquared = RANGE_M ** 2;
  const kept: Ahead<P>[] = [];
  const counts = { left: 0, inView: 0, right: 0 };
  for (const sighting of sightings) {
    const east = sighting.east - viewpoint.east;
    const north = sighting.north - viewpoint.north;
    if (east * east + north * north > rangeSquared) {
      continue;
    }
    const { site, inSight } = sighting;
    const edge =
      (east * facingEast + north * facingNorth) * edgeSlope + marginM;
    const aside = east * facingNorth - north * facingEast;
    if (aside <= edge && -aside <= edge) {
      const { distanceM, offDeg } = measureFrom(viewpoint, sighting);
      kept.push({ site, inSight, distanceM, offDeg });
      counts.inView += sighting.matchCount;
    } else if (aside < 0) {
      counts.left += sighting.matchCount;
    } else {
      counts.right += sighting.matchCount;
    }
  }
  return { kept, counts };
}
