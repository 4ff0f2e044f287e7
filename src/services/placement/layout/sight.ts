/** Which sites can be seen from a place. Trees and hills are unknown, so it goes by the land in between. */
import type { LatLon } from '../../../types/geo';
import {
  between,
  directionOf,
  gap,
  plus,
  toPlane,
  type EastNorth,
} from '../../geometry';
import { landCrossed } from './landCrossed';
import { isOnWater, nearestEdge, type Shore } from './shore';

/** A yard, seen at a slant. A house stays in sight a little longer, so that nothing flickers. */
const MOST_LAND_M = { toAppear: 70, toStay: 90 };
/** A lakefront house stands about this far back, wherever its listing puts it. */
const SETBACK_M = { usual: 40, most: 400 };
/** Someone this close to the water sees what they would from its edge. */
const LAWN_M = 100;

export interface Frontage extends EastNorth {
  /** The way to the water, or null if it lies too far inland to be seen from any. */
  facingDeg: number | null;
  /** How far behind it the listing's coordinate lies. The house is somewhere between. */
  depthM: number;
}

/** The spot on the shore's plane that decides whether a site is in sight. */
export function frontageOf(
  shore: Shore,
  place: LatLon,
  lakefront: boolean,
): Frontage {
  const house = toPlane(shore.origin, place);
  const edge = lakefront
    ? (nearestEdge(shore, house, SETBACK_M.usual) ??
      nearestEdge(shore, house, SETBACK_M.most))
    : nearestEdge(shore, house, MOST_LAND_M.toStay);
  const { east, north } =
    edge && lakefront
      ? between(edge, house, Math.min(1, SETBACK_M.usual / gap(edge, house)))
      : house;
  return {
    east,
    north,
    facingDeg: edge && directionOf(plus(edge, house, -1)),
    depthM: gap(house, { east, north }),
  };
}

/** Where on the shore's plane someone at `place` looks from. */
export function eyeAt(shore: Shore, place: LatLon): EastNorth {
  const point = toPlane(shore.origin, place);
  const edge = !isOnWater(shore, point) && nearestEdge(shore, point, LAWN_M);
  // One meter out, so that the edge itself lies behind.
  return edge ? between(point, edge, 1 + 1 / (gap(point, edge) || 1)) : point;
}

export function findInSight<S extends { frontage: Frontage | null }>(
  shore: Shore,
  place: LatLon,
  sites: readonly S[],
  before: ReadonlySet<S>,
): Set<S> {
  const eye = eyeAt(shore, place);
  const tested: S[] = [];
  const targets: Frontage[] = [];
  for (const site of sites) {
    const { frontage } = site;
    if (
      frontage &&
      (frontage.facingDeg !== null || gap(frontage, eye) < MOST_LAND_M.toStay)
    ) {
      tested.push(site);
      targets.push(frontage);
    }
  }
  const landM = landCrossed(shore, eye, targets);
  return new Set(
    tested.filter((site, index) => {
      const meters = landM[index] ?? Infinity;
      return (
        meters < MOST_LAND_M.toStay &&
        (meters < MOST_LAND_M.toAppear || before.has(site))
      );
    }),
  );
}
