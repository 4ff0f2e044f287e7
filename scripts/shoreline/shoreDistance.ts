/**
 * Distance to the shore, for outlines of any size. It shares no code with the
 * app's sight lines, so the simulator can judge them by it.
 */
import RBush from 'rbush';
import {
  between,
  clamp,
  gap,
  type EastNorth,
} from '../../src/services/geometry';
import { edgesOf, type Polygon } from './polygons';

interface Edge {
  from: EastNorth;
  to: EastNorth;
}

/** Meters from a point to the water's edge: positive on land, and negative on the water. */
export type ShoreDistance = (point: EastNorth) => number;

const FIRST_REACH_M = 40;

function gapToEdge(point: EastNorth, { from, to }: Edge): number {
  const projection =
    (point.east - from.east) * (to.east - from.east) +
    (point.north - from.north) * (to.north - from.north);
  const share = clamp(projection / gap(from, to) ** 2 || 0, 0, 1);
  return gap(point, between(from, to, share));
}

export function shoreDistanceOf(water: Polygon[]): ShoreDistance {
  const edges = water
    .flat()
    .flatMap(edgesOf)
    .map(({ from, to }) => ({
      from,
      to,
      minX: Math.min(from.east, to.east),
      maxX: Math.max(from.east, to.east),
      minY: Math.min(from.north, to.north),
      maxY: Math.max(from.north, to.north),
    }));
  const index = new RBush<(typeof edges)[number]>().load(edges);

  function nearestM(point: EastNorth, reachM: number): number {
    const least = index
      .search({
        minX: point.east - reachM,
        maxX: point.east + reachM,
        minY: point.north - reachM,
        maxY: point.north + reachM,
      })
      .reduce((best, edge) => Math.min(best, gapToEdge(point, edge)), Infinity);
    return least <= reachM
      ? least
      : nearestM(point, Math.min(least, 3 * reachM));
  }

  /** A line due east from the water crosses the shore an odd number of times. */
  const isWater = ({ east, north }: EastNorth) =>
    index
      .search({ minX: east, maxX: Infinity, minY: north, maxY: north })
      .filter(
        ({ from, to }) =>
          from.north > north !== to.north > north &&
          between(from, to, (north - from.north) / (to.north - from.north))
            .east > east,
      ).length %
      2 ===
    1;

  return point => nearestM(point, FIRST_REACH_M) * (isWater(point) ? -1 : 1);
}
