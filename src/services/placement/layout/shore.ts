/** The shoreline on a flat plane, cut into short stretches so that most can be skipped at a glance. */
import type { Shoreline } from '../../../types/catalog';
import type { LatLon } from '../../../types/geo';
import { between, clamp, gap, toPlane, type EastNorth } from '../../geometry';

const EDGES_IN_STRETCH = 32;

/** It runs from `start` through `points` with the water on its right, all within `radiusM` of `center`. */
interface Stretch {
  /** The point before `start`. */
  previous: EastNorth;
  start: EastNorth;
  points: EastNorth[];
  center: EastNorth;
  radiusM: number;
}

export interface Shore {
  /** Where the plane touches the earth. */
  origin: LatLon;
  stretches: Stretch[];
}

function isClockwise(ring: readonly EastNorth[]): boolean {
  return (
    ring.reduce((area, to, index) => {
      const from = ring[index - 1] ?? to;
      return area + from.north * to.east - from.east * to.north;
    }, 0) > 0
  );
}

function cutUp(ring: readonly EastNorth[]): Stretch[] {
  const stretches: Stretch[] = [];
  ring.forEach((start, index) => {
    if (index % EDGES_IN_STRETCH === 0) {
      const points = ring.slice(index + 1, index + 1 + EDGES_IN_STRETCH);
      const center = between(start, points.at(-1) ?? start, 0.5);
      const radiusM = points.reduce(
        (most, point) => Math.max(most, gap(center, point)),
        0,
      );
      // A ring's last point repeats its first.
      const previous = ring.at((index || -1) - 1) ?? start;
      stretches.push({ previous, start, points, center, radiusM });
    }
  });
  return stretches;
}

export function toShore({ coordinates }: Shoreline): Shore {
  const [originLon = 0, originLat = 0] = coordinates[0]?.[0]?.[0] ?? [];
  const origin = { lat: originLat, lon: originLon };
  const stretches = coordinates.flatMap(rings =>
    rings.flatMap((positions, index) => {
      const ring = positions.map(([lon, lat]) => toPlane(origin, { lat, lon }));
      const isIsland = index > 0;
      return cutUp(isClockwise(ring) === isIsland ? ring.reverse() : ring);
    }),
  );
  return { origin, stretches };
}

export function stretchesNear(
  { stretches }: Shore,
  { east, north }: EastNorth,
  withinM: number,
): Stretch[] {
  const near: Stretch[] = [];
  for (const stretch of stretches) {
    const reachM = stretch.radiusM + withinM;
    const offNorth = stretch.center.north - north;
    if (offNorth <= reachM && -offNorth <= reachM) {
      const offEast = stretch.center.east - east;
      if (offEast * offEast + offNorth * offNorth <= reachM * reachM) {
        near.push(stretch);
      }
    }
  }
  return near;
}

/** The closest point on the water's edge, if there is one within `withinM`. */
export function nearestEdge(
  shore: Shore,
  point: EastNorth,
  withinM: number,
): EastNorth | null {
  let nearest: EastNorth | null = null;
  let leastSquared = withinM ** 2;
  for (const { start, points } of stretchesNear(shore, point, withinM)) {
    let from = start;
    for (const to of points) {
      const east = to.east - from.east;
      const north = to.north - from.north;
      const offEast = point.east - from.east;
      const offNorth = point.north - from.north;
      const share = clamp(
        (offEast * east + offNorth * north) / (east * east + north * north),
        0,
        1,
      );
      const squared =
        (offEast - east * share) ** 2 + (offNorth - north * share) ** 2;
      if (squared < leastSquared) {
        leastSquared = squared;
        nearest = between(from, to, share);
      }
      from = to;
    }
  }
  return nearest;
}

/** Counts the times that a line due east leaves the water and enters it. */
export function isOnWater(
  { stretches }: Shore,
  { east, north }: EastNorth,
): boolean {
  let winding = 0;
  for (const { start, points, center, radiusM } of stretches) {
    if (Math.abs(center.north - north) > radiusM) {
      continue;
    }
    let from = start;
    for (const to of points) {
      if (from.north > north !== to.north > north) {
        const share = (north - from.north) / (to.north - from.north);
        if (between(from, to, share).east > east) {
          winding += Math.sign(from.north - to.north);
        }
      }
      from = to;
    }
  }
  return winding > 0;
}
