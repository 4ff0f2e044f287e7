/** The catalog as sites, prepared once so that measuring them is cheap. */
import type { LatLon } from '../../../types/geo';
import type { Placeable } from '../../../types/placement';
import { EARTH_RADIUS_M, RADIANS } from '../../geometry';
import { groupByCoordinate } from '../../groupByCoordinate';
import type { Shore } from './shore';
import { frontageOf, type Frontage } from './sight';

/** Meters from the earth's center. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The properties on one coordinate. */
export interface Site<P = unknown> extends Vector {
  id: string;
  /** Those that pass the filters. */
  matches: readonly P[];
  lakefront: boolean;
  /** Null with no shoreline. */
  frontage: Frontage | null;
}

export function toVector({ lat, lon }: LatLon, length: number): Vector {
  const across = length * Math.cos(lat * RADIANS);
  return {
    x: across * Math.cos(lon * RADIANS),
    y: across * Math.sin(lon * RADIANS),
    z: length * Math.sin(lat * RADIANS),
  };
}

export const dot = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.z * b.z;

export function toSites<P extends Placeable>(
  properties: readonly P[],
  shore: Shore | null,
): Site<P>[] {
  return groupByCoordinate(properties).map(matches => {
    const [first] = matches;
    const { x, y, z } = toVector(first, EARTH_RADIUS_M);
    const lakefront = matches.some(property => property.lakefront);
    const frontage = shore && frontageOf(shore, first, lakefront);
    return { x, y, z, id: first.id, matches, lakefront, frontage };
  });
}

/** A site that the filters empty remains, since it can still be aimed at. */
export function filterSites<P>(
  sites: readonly Site<P>[],
  matches: ReadonlySet<P>,
): Site<P>[] {
  return sites.map(site => ({
    ...site,
    matches: site.matches.filter(property => matches.has(property)),
  }));
}

export function splitByRange<P>(
  sites: readonly Site<P>[],
  place: LatLon,
  rangeM: number,
) {
  const up = toVector(place, 1);
  const lowest = EARTH_RADIUS_M * Math.cos(rangeM / EARTH_RADIUS_M);
  const nearby: Site<P>[] = [];
  const beyond: Site<P>[] = [];
  for (const site of sites) {
    (dot(site, up) >= lowest ? nearby : beyond).push(site);
  }
  return { nearby, beyond };
}
