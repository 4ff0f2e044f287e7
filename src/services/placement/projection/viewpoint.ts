/** The phone on a layout's plane, which it may have moved across since the layout was made. */
import type { LatLon } from '../../../types/geo';
import type { Pose } from '../../../types/pose';
import { along, RADIANS, toPlane, type EastNorth } from '../../geometry';

export interface Viewpoint extends EastNorth {
  /** One meter straight ahead. */
  facing: EastNorth;
}

export function viewpointOf(
  { position, attitude }: Pose,
  origin: LatLon,
): Viewpoint {
  const { east, north } = toPlane(origin, position);
  return { east, north, facing: along(attitude.headingDeg, 1) };
}

/** How far a point is, and how many degrees to the right of the center line. */
export function measureFrom(viewpoint: Viewpoint, point: EastNorth) {
  const { facing } = viewpoint;
  const east = point.east - viewpoint.east;
  const north = point.north - viewpoint.north;
  const ahead = east * facing.east + north * facing.north;
  const aside = east * facing.north - north * facing.east;
  return {
    distanceM: Math.sqrt(east * east + north * north),
    offDeg: Math.atan2(aside, ahead) / RADIANS,
  };
}

/** The shortest turn to one of `points`, in degrees to the right. */
export function shortestTurn(
  viewpoint: Viewpoint,
  points: readonly EastNorth[],
): number | null {
  const { facing } = viewpoint;
  let closest: EastNorth | null = null;
  let largestCosine = -Infinity;
  for (const point of points) {
    const east = point.east - viewpoint.east;
    const north = point.north - viewpoint.north;
    const cosine =
      (east * facing.east + north * facing.north) /
      Math.sqrt(east * east + north * north);
    if (cosine > largestCosine) {
      largestCosine = cosine;
      closest = point;
    }
  }
  return closest && measureFrom(viewpoint, closest).offDeg;
}
