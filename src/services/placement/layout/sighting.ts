/** A site as seen from the boat, and which of two comes first. */
import type { LatLon } from '../../../types/geo';
import { directionOf, lengthOf, type EastNorth } from '../../geometry';
import { dot, toVector, type Site } from './sites';

export interface Sighting<P = unknown> extends EastNorth {
  site: Site<P>;
  distanceM: number;
  bearingDeg: number;
  inSight: boolean;
  matchCount: number;
}

/**
 * Lays sites on the plane that touches the earth at `place`. Its directions are
 * great-circle bearings, and over 3 km its lengths are the haversine's to within 1 mm.
 */
export function measureSites<P>(
  sites: readonly Site<P>[],
  { lat, lon }: LatLon,
  inSight: ReadonlySet<Site<P>>,
): Sighting<P>[] {
  const eastward = toVector({ lat: 0, lon: lon + 90 }, 1);
  const northward = toVector({ lat: lat + 90, lon }, 1);
  return sites.map(site => {
    const east = dot(site, eastward);
    const north = dot(site, northward);
    return {
      site,
      east,
      north,
      distanceM: lengthOf({ east, north }),
      bearingDeg: directionOf({ east, north }),
      inSight: inSight.has(site),
      matchCount: site.matches.length,
    };
  });
}

type Ranked = Pick<Sighting, 'distanceM' | 'inSight'>;

/** Sorts those in sight before the hidden, and then the nearest first. */
export const byPriority = (a: Ranked, b: Ranked) =>
  a.inSight === b.inSight
    ? a.distanceM - b.distanceM
    : Number(b.inSight) - Number(a.inSight);

/** A pill keeps its place until it is this far out of order. Less is not worth a jump. */
export const REORDER_RATIO = 1.25;

/**
 * Whether `a` may sit beneath `b` in a stack, taking distances within `ratio`
 * as equal. A hidden pill beneath one in sight would seem to own its stem.
 */
export const fitsBeneath = (a: Ranked, b: Ranked, ratio: number) =>
  a.distanceM <= b.distanceM * ratio && (a.inSight || !b.inSight);
