/** A lake's outline on the flat plane, and what can be asked of it. */
import { gap, type EastNorth } from '../../src/services/geometry';
import { pointsAlong } from '../lib/plane';
import { toPolygon } from '../shoreline/polygons';
import { readGeoJson } from '../shoreline/readGeoJson';
import { shoreDistanceOf } from '../shoreline/shoreDistance';

const POINT_SPACING_M = 8;

export function readWaterfront(file: string) {
  const water = readGeoJson(file).map(({ rings }) => toPolygon(rings));
  const shoreDistance = shoreDistanceOf(water);
  const [first, ...rest] = water
    .flat()
    .flatMap(ring => pointsAlong(ring, POINT_SPACING_M));
  if (!first) {
    throw new Error(`${file} holds no GeoJSON polygon.`);
  }
  /** Evenly spaced points on the water's edge. */
  const edgePoints = [first, ...rest] as const;
  return {
    edgePoints,
    metersToWater: (point: EastNorth) =>
      edgePoints.reduce(
        (least, edgePoint) => Math.min(least, gap(edgePoint, point)),
        Infinity,
      ),
    isWater: (point: EastNorth) => shoreDistance(point) < 0,
  };
}

export type Waterfront = ReturnType<typeof readWaterfront>;
