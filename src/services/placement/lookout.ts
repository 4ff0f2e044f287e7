/** Sorts the rentals in range into those in view and those off either edge. */
import { RANGE_M } from '../../constants/spotter';
import { along, RADIANS, type EastNorth } from '../geometry';
import type { Site } from './neighborhood';

const RANGE_SQUARED = RANGE_M ** 2;

export interface Seen<H> {
  site: Site<H>;
  distanceM: number;
  /** Degrees to the right of the center line. */
  offDeg: number;
}

export function lookOut<H>(
  sites: readonly Site<H>[],
  boat: EastNorth,
  headingDeg: number,
  hfovDeg: number,
) {
  const facing = along(headingDeg, 1);
  const edgeSlope = Math.tan((hfovDeg / 2) * RADIANS);
  const inView: Seen<H>[] = [];
  let left = 0;
  let right = 0;
  for (const site of sites) {
    const east = site.east - boat.east;
    // A house exactly underfoot has a bearing of zero.
    const north = site.north - boat.north || Number.EPSILON;
    const squared = east * east + north * north;
    if (squared > RANGE_SQUARED) {
      continue;
    }
    const ahead = east * facing.east + north * facing.north;
    const aside = east * facing.north - north * facing.east;
    if (Math.abs(aside) <= ahead * edgeSlope) {
      const offDeg = Math.atan(aside / ahead) / RADIANS;
      inView.push({ site, distanceM: Math.sqrt(squared), offDeg });
    } else if (aside < 0) {
      left += site.units.length;
    } else {
      right += site.units.length;
    }
  }
  return { inView, left, right };
}
