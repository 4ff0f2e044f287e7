/** The polygons in a GeoJSON file, however they are wrapped. Points and lines are passed over. */
import { z } from 'zod';
import { readText } from '../lib/readText';
import type { PolygonCoordinates } from './polygons';

export interface Shape {
  rings: PolygonCoordinates;
  /** Those of the feature that holds the polygon. */
  properties: Record<string, unknown>;
}

const position = z
  .tuple([z.number(), z.number()], z.unknown())
  .transform(([lon, lat]): [number, number] => [lon, lat]);
const polygons = z.array(z.array(z.array(position)));

const member = z.object({
  type: z.string(),
  features: z.array(z.unknown()).default([]),
  geometries: z.array(z.unknown()).default([]),
  geometry: z.unknown().optional(),
  coordinates: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).catch({}),
});

function shapesIn(json: unknown, properties: Shape['properties']): Shape[] {
  const { type, coordinates, ...parts } = member.parse(json);
  switch (type) {
    case 'Feature':
      return parts.geometry ? shapesIn(parts.geometry, parts.properties) : [];
    case 'Polygon':
    case 'MultiPolygon':
      return polygons
        .parse(type === 'Polygon' ? [coordinates] : coordinates)
        .map(rings => ({ rings, properties }));
    default:
      return [...parts.features, ...parts.geometries].flatMap(part =>
        shapesIn(part, properties),
      );
  }
}

export function readGeoJson(file: string): Shape[] {
  const text = readText(file);
  try {
    return shapesIn(JSON.parse(text), {});
  } catch (error) {
    const cause =
      error instanceof SyntaxError
        ? error.message
        : 'Every object needs a "type", and every point two numbers';
    throw new Error(`${file} is not GeoJSON. ${cause}.`);
  }
}
