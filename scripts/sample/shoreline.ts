/** A lake's outline on the flat plane, and what can be asked of it. */
import { readFileSync } from 'node:fs';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { GeoJSON, Position } from 'geojson';
import { LAKE_CENTER } from '../../src/constants/lake';
import {
  fromPlane,
  toPlane,
  type EastNorth,
} from '../../src/services/geometry';
import { gap, pointsAlong } from '../lib/plane';

const POST_SPACING_M = 8;

function polygonsIn(json: GeoJSON): Position[][][] {
  switch (json.type) {
    case 'FeatureCollection':
      return json.features.flatMap(polygonsIn);
    case 'Feature':
      return polygonsIn(json.geometry);
    case 'MultiPolygon':
      return json.coordinates;
    default:
      return json.type === 'Polygon' ? [json.coordinates] : [];
  }
}

export function readShoreline(file: string) {
  const coordinates = polygonsIn(JSON.parse(readFileSync(file, 'utf8')));
  const [first, ...rest] = coordinates.flat().flatMap(ring =>
    pointsAlong(
      ring.map(([lon = 0, lat = 0]) => toPlane(LAKE_CENTER, { lat, lon })),
      POST_SPACING_M,
    ),
  );
  if (!first) {
    throw new Error(`${file} holds no GeoJSON polygon.`);
  }
  /** Evenly spaced points on the water's edge. */
  const posts = [first, ...rest] as const;
  return {
    posts,
    metersToWater: (point: EastNorth) =>
      posts.reduce(
        (least, post) => Math.min(least, gap(post, point)),
        Infinity,
      ),
    isWater(point: EastNorth) {
      const { lat, lon } = fromPlane(LAKE_CENTER, point);
      return booleanPointInPolygon([lon, lat], {
        type: 'MultiPolygon',
        coordinates,
      });
    },
  };
}

export type Shoreline = ReturnType<typeof readShoreline>;
