/**
 * How much land lies on each of many lines from one eye. The lines are filed by
 * direction, so one walk along the shore meets only those that it may cross.
 */
import { lengthOf, type EastNorth } from '../../geometry';
import { isOnWater, stretchesNear, type Shore } from './shore';

const SECTORS = 512;

interface Line extends EastNorth {
  /** The share of its length that lies on land. */
  ashore: number;
  /** Another line in the same sector. */
  next: Line | undefined;
}

/** Counts clockwise from the south. The sectors are uneven, which spares an arctangent. */
function sectorOf(east: number, north: number): number {
  const northward = north / (Math.abs(east) + Math.abs(north) || 1);
  const quarters = east < 0 ? 1 + northward : 3 - northward;
  return Math.floor((quarters * SECTORS) / 4) % SECTORS;
}

/** The meters of land between the eye and each target. */
export function landCrossed(
  shore: Shore,
  eye: EastNorth,
  targets: readonly EastNorth[],
): number[] {
  const { east: eyeEast, north: eyeNorth } = eye;
  const ashore = Number(!isOnWater(shore, eye));
  const sectors = new Array<Line | undefined>(SECTORS).fill(undefined);
  let reachSquared = 0;
  const lines = targets.map(target => {
    const east = target.east - eyeEast;
    const north = target.north - eyeNorth;
    const sector = sectorOf(east, north);
    reachSquared = Math.max(reachSquared, east * east + north * north);
    return (sectors[sector] = { east, north, ashore, next: sectors[sector] });
  });

  for (const { start, points } of stretchesNear(
    shore,
    eye,
    Math.sqrt(reachSquared),
  )) {
    let fromEast = start.east - eyeEast;
    let fromNorth = start.north - eyeNorth;
    let fromSector = sectorOf(fromEast, fromNorth);
    for (const point of points) {
      const east = point.east - eyeEast;
      const north = point.north - eyeNorth;
      const toSector = sectorOf(east, north);
      // With the water on its right, an edge that runs clockwise is where land begins.
      const sweep = fromNorth * east - fromEast * north;
      const first = sweep > 0 ? fromSector : toSector;
      const last = sweep > 0 ? toSector : fromSector;
      for (
        let sector = first;
        sector <= (last < first ? last + SECTORS : last);
        sector++
      ) {
        for (let line = sectors[sector % SECTORS]; line; line = line.next) {
          const fromSide = line.north * fromEast - line.east * fromNorth;
          const toSide = line.north * east - line.east * north;
          if (fromSide > 0 !== toSide > 0) {
            const share = sweep / (toSide - fromSide);
            if (share > 0 && share < 1) {
              line.ashore += Math.sign(sweep) * (1 - share);
            }
          }
        }
      }
      fromEast = east;
      fromNorth = north;
      fromSector = toSector;
    }
  }
  return lines.map(line => line.ashore * lengthOf(line));
}
