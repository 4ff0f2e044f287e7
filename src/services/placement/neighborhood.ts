/** The rentals around the boat, on a flat plane where measuring them is cheap. */
import { RANGE_M } from '../../constants/spotter';
import type { LatLon } from '../../types/geo';
import type { House } from '../../types/placement';
import {
  along,
  bearingToward,
  metersBetween,
  toPlane,
  type EastNorth,
} from '../geometry';
import { groupByCoordinate } from '../groupByCoordinate';

/** How far the boat travels before the plane is laid out around it again. */
const ROAM_M = 200;

/** One coordinate, with all the rentals that share it. The engine updates it in place. */
export interface Site<H = House> extends EastNorth {
  units: [H, ...H[]];
  /** As of the last stacking. */
  distanceM: number;
  bearingDeg: number;
  /** Its pill's row, or null when it has no room for one. */
  row: number | null;
}

export class Neighborhood<H extends House> {
  /** Every site in range, and some just beyond it. */
  nearby: Site<H>[] = [];
  private readonly sites: Site<H>[];
  private origin: LatLon | null = null;

  constructor(houses: readonly H[]) {
    this.sites = groupByCoordinate(houses).map(units => ({
      units,
      east: NaN,
      north: NaN,
      distanceM: NaN,
      bearingDeg: NaN,
      row: null,
    }));
  }

  /** Keeps `nearby` around the boat, and returns the boat's place on the plane. */
  follow(place: LatLon): EastNorth {
    const boat = this.origin && toPlane(this.origin, place);
    if (boat && Math.hypot(boat.east, boat.north) < ROAM_M) {
      return boat;
    }
    this.origin = place;
    this.nearby = [];
    for (const site of this.sites) {
      const distanceM = metersBetween(place, site.units[0]);
      if (distanceM <= RANGE_M + ROAM_M) {
        const { east, north } = along(
          bearingToward(place, site.units[0]),
          distanceM,
        );
        site.east = east;
        site.north = north;
        this.nearby.push(site);
      }
    }
    return { east: 0, north: 0 };
  }
}
