/** Polygons on the lake's flat plane, and their GeoJSON form. */
import simplify from 'simplify-js';
import { LAKE_CENTER } from '../../src/constants/lake';
import {
  fromPlane,
  toPlane,
  type EastNorth,
} from '../../src/services/geometry';
import type { Shoreline } from '../../src/types/catalog';

export type Ring = EastNorth[];
/** An outline, and then its islands. */
export type Polygon = Ring[];
export type PolygonCoordinates = Shoreline['coordinates'][number];

/** Simplifying can take quadratic time, so a long ring is done in runs. */
const RUN_POINTS = 2000;

export const toPolygon = (rings: PolygonCoordinates): Polygon =>
  rings.map(ring =>
    ring.map(([lon, lat]) => toPlane(LAKE_CENTER, { lat, lon })),
  );

/** Six decimals hold a point to 10 cm. */
export const toCoordinates = (polygon: Polygon): PolygonCoordinates =>
  polygon.map(ring =>
    ring.map(point => {
      const { lat, lon } = fromPlane(LAKE_CENTER, point);
      return [Number(lon.toFixed(6)), Number(lat.toFixed(6))];
    }),
  );

export const edgesOf = (ring: Ring) =>
  ring.slice(1).map((to, index) => ({ from: ring[index] ?? to, to }));

export function areaM2(polygon: Polygon): number {
  const [outline = 0, ...islands] = polygon.map(ring =>
    Math.abs(
      edgesOf(ring).reduce(
        (sum, { from, to }) =>
          sum + (from.east * to.north - to.east * from.north) / 2,
        0,
      ),
    ),
  );
  return islands.reduce((water, island) => water - island, outline);
}

function simplifyRing(ring: Ring, toleranceM: number): Ring {
  const kept = ring.slice(0, 1);
  for (let start = 0; start < ring.length - 1; start += RUN_POINTS) {
    const run = ring
      .slice(start, start + RUN_POINTS + 1)
      .map(({ east, north }) => ({ x: east, y: north }));
    for (const { x, y } of simplify(run, toleranceM, true).slice(1)) {
      kept.push({ east: x, north: y });
    }
  }
  return kept;
}

/** A ring narrower than the tolerance vanishes. */
export const simplifyPolygon = (
  polygon: Polygon,
  toleranceM: number,
): Polygon =>
  polygon
    .map(ring => simplifyRing(ring, toleranceM))
    .filter(ring => ring.length >= 4);
