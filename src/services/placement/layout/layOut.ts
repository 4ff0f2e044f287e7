/** The second stage: what lies around one place, in bearings and rows. */
import { RANGE_M } from '../../../constants/spotter';
import type { LatLon } from '../../../types/geo';
import { findLandmarks, type Landmark } from './landmarks';
import type { Shore } from './shore';
import { findInSight } from './sight';
import { byPriority, measureSites, type Sighting } from './sighting';
import { splitByRange, type Site } from './sites';
import { stack, type Grid, type Rows } from './stacking';

/** A layout reaches this far past the range, so the boat may move as far from its origin. */
export const LEEWAY_M = 50;

export interface LayoutInput<P> {
  sites: readonly Site<P>[];
  shore: Shore | null;
  grid: Grid;
  withLandmarks: boolean;
  /** As far as they can, these stay in sight, and those with a pill showing keep its row. */
  wereInSight: readonly Sighting<P>[];
  showing: Rows;
}

export interface Layout<P> {
  origin: LatLon;
  /** By priority. Those that the filters empty are here too, and have no row. */
  sightings: Sighting<P>[];
  inSight: Sighting<P>[];
  rows: Rows;
  landmarks: Landmark[];
  /** Every site, in an order that the next layout can sort quickly. */
  sites: Site<P>[];
}

export function layOut<P>(origin: LatLon, input: LayoutInput<P>): Layout<P> {
  const { shore, wereInSight } = input;
  const { nearby, beyond } = splitByRange(
    input.sites,
    origin,
    RANGE_M + LEEWAY_M,
  );
  const inSight = shore
    ? findInSight(
        shore,
        origin,
        nearby,
        new Set(wereInSight.map(({ site }) => site)),
      )
    : new Set(nearby.filter(site => site.lakefront));

  const sightings = measureSites(nearby, origin, inSight).sort(byPriority);
  const matching = sightings.filter(({ matchCount }) => matchCount > 0);
  return {
    origin,
    sightings,
    inSight: sightings.slice(0, inSight.size),
    rows: stack(matching, input.grid, input.showing),
    landmarks: shore && input.withLandmarks ? findLandmarks(shore, origin) : [],
    sites: sightings.map(({ site }) => site).concat(beyond),
  };
}
