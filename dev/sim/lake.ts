/** The catalog's lake, in meters from its center, with a private home on each lot that no rental takes. */
import { bearingOf, pointsAlong, stepFrom } from '../../scripts/lib/plane';
import { seededRandom } from '../../scripts/lib/random';
import { toPolygon } from '../../scripts/shoreline/polygons';
import { shoreDistanceOf } from '../../scripts/shoreline/shoreDistance';
import { LAKE_CENTER } from '../../src/constants/lake';
import { gap, toPlane, type EastNorth } from '../../src/services/geometry';
import { groupByCoordinate } from '../../src/services/groupByCoordinate';
import type { Catalog, Property } from '../../src/types/catalog';

export interface House extends EastNorth {
  /** A private home has none, and a condo block its first unit. */
  rental?: Property;
}

/** A point on the water's edge. */
interface Bank extends EastNorth {
  inlandDeg: number;
}

const BANK_SPACING_M = 8;

export function lakeOf(
  { properties, shoreline }: Catalog,
  covers = (_point: EastNorth) => true,
) {
  const random = seededRandom(7);
  const water = shoreline?.coordinates.map(toPolygon) ?? [];
  /** Negative on the water. With no shoreline, all is water. */
  const inlandM = shoreline ? shoreDistanceOf(water) : () => -Infinity;

  const banks = water.flat().flatMap(ring =>
    pointsAlong(ring, BANK_SPACING_M).flatMap(
      (point, index, points): Bank[] => {
        if (!covers(point)) {
          return [];
        }
        const acrossDeg = bearingOf(points.at(index - 1) ?? point, point) + 90;
        const isInland = inlandM(stepFrom(point, acrossDeg, 2)) > 0;
        return [{ ...point, inlandDeg: acrossDeg + (isInland ? 0 : 180) }];
      },
    ),
  );

  const houses = groupByCoordinate(properties)
    .map(([rental]): House => ({ ...toPlane(LAKE_CENTER, rental), rental }))
    .filter(covers);
  for (const bank of banks) {
    const lot = stepFrom(bank, bank.inlandDeg, random.between(18, 40));
    const frontM = random.between(30, 48);
    if (
      !houses.findLast(house => gap(house, lot) < frontM) &&
      inlandM(lot) > 14
    ) {
      houses.push(lot);
    }
  }
  return { inlandM, banks, houses };
}

export type Lake = ReturnType<typeof lakeOf>;
