/** Picks the lake out of a GeoJSON file, checks that it is this lake, and simplifies it. */
import { LAKE_CENTER, PREVIEW_POINT } from '../../src/constants/lake';
import { gap, toPlane } from '../../src/services/geometry';
import { countText } from '../../src/services/wording';
import type { Shoreline } from '../../src/types/catalog';
import { describeFarPlace, isFarPlace } from '../lib/farPlace';
import {
  areaM2,
  edgesOf,
  simplifyPolygon,
  toCoordinates,
  toPolygon,
  type Polygon,
  type Ring,
} from './polygons';
import { readGeoJson, type Shape } from './readGeoJson';
import { shoreDistanceOf } from './shoreDistance';

const TOLERANCE_M = 3;
const MOST_POINTS = 20_000;
const LAKE_ACRES = 3900;
const AREA_FACTOR = 1.5;
const M2_PER_ACRE = 4046.86;
/** A bridge or a causeway may cut the water into parts this far apart. */
const CAUSEWAY_M = 30;

interface Part extends Shape {
  polygon: Polygon;
}

const placesOf = ({ rings: [outline = []] }: Shape) =>
  outline.map(([lon, lat]) => ({ lat, lon }));

/** Simplifying drops the repeated point from a ring that was closed already. */
const closed = (ring: Ring) => [...ring, ...ring.slice(0, 1)];

/** Its ends lie so far apart that joining them would invent a shore. */
function isCutShort(ring: Ring): boolean {
  const lengths = edgesOf(closed(ring)).map(({ from, to }) => gap(from, to));
  const closing = lengths.pop() ?? 0;
  return closing > CAUSEWAY_M && lengths.every(length => closing > 2 * length);
}

/** Adds the parts that adjoin the lake. Ponds lie apart from it, and copies and islands do not reach beyond it. */
function withAdjoining(lake: Part[], others: Part[]): Part[] {
  const inlandM = shoreDistanceOf(lake.map(({ polygon }) => polygon));
  const next = others.find(({ polygon: [outline = []] }) => {
    const distances = outline.map(inlandM);
    return (
      distances.every(meters => meters > -CAUSEWAY_M) &&
      distances.some(meters => meters <= CAUSEWAY_M) &&
      distances.some(meters => meters > CAUSEWAY_M)
    );
  });
  return next
    ? withAdjoining(
        [...lake, next],
        others.filter(part => part !== next),
      )
    : lake;
}

function findLake(shapes: Shape[]): Part[] {
  const parts = shapes.map(shape => ({
    ...shape,
    polygon: simplifyPolygon(toPolygon(shape.rings).map(closed), TOLERANCE_M),
  }));
  const openWater = toPlane(LAKE_CENTER, PREVIEW_POINT);
  const misfit = ({ polygon }: Part) =>
    Math.abs(areaM2(polygon) / M2_PER_ACRE - LAKE_ACRES);
  const [main] = parts
    .filter(
      ({ polygon }) =>
        polygon.length > 0 && shoreDistanceOf([polygon])(openWater) < 0,
    )
    .sort((a, b) => misfit(a) - misfit(b));
  if (!main) {
    return [];
  }
  // A park or a boathouse may adjoin the lake too.
  const lake = withAdjoining(
    [main],
    parts.filter(
      part =>
        part !== main &&
        part.properties.name === main.properties.name &&
        areaM2(part.polygon) > M2_PER_ACRE,
    ),
  );
  return parts.filter(part => lake.includes(part));
}

export function readShoreline(file: string) {
  const notThisLake = (cause: string) =>
    new Error(`${file} is not Deep Creek Lake: ${cause}.`);

  const shapes = readGeoJson(file);
  const nearby = shapes.filter(shape => !placesOf(shape).some(isFarPlace));
  if (nearby.length === 0) {
    const far = shapes.flatMap(placesOf).find(isFarPlace);
    const fault = far && describeFarPlace(far);
    throw fault
      ? notThisLake(`its point ${fault.subject} ${fault.cause}`)
      : new Error(
          `${file} holds no Polygon or MultiPolygon. Export the water as an area, not as lines.`,
        );
  }
  const lake = findLake(nearby);
  if (lake.length === 0) {
    const { label, lat, lon } = PREVIEW_POINT;
    throw notThisLake(`it has no water at ${label}, ${lat}, ${lon}`);
  }
  if (lake.flatMap(({ rings }) => toPolygon(rings)).some(isCutShort)) {
    throw new Error(
      `${file} has an outline that ends far from where it began. Export the whole lake.`,
    );
  }
  const water = lake.map(({ polygon }) => polygon);
  const acres =
    water.reduce((sum, polygon) => sum + areaM2(polygon), 0) / M2_PER_ACRE;
  const area = countText(Math.round(acres), 'acre');
  if (acres < LAKE_ACRES / AREA_FACTOR || acres > LAKE_ACRES * AREA_FACTOR) {
    throw notThisLake(
      `it covers ${area}, and the whole lake about ${countText(LAKE_ACRES, 'acre')}`,
    );
  }
  const points = water.flat(2).length;
  if (points > MOST_POINTS) {
    throw new Error(
      `${file} is too jagged: once simplified, it is still over the limit of ${countText(MOST_POINTS, 'point')}.`,
    );
  }

  const shoreline: Shoreline = {
    type: 'MultiPolygon',
    ...(lake.some(({ properties }) => properties.sketch) && { sketch: true }),
    coordinates: water.map(toCoordinates),
  };
  const islands = water.flat().length - water.length;
  const leftOut = shapes.length - lake.length;
  const notes = [
    `${area} with ${countText(islands, 'island')}, simplified to ${countText(points, 'point')}`,
    ...(leftOut > 0
      ? [`Left out as no part of the lake: ${countText(leftOut, 'polygon')}`]
      : []),
  ];
  return { shoreline, notes };
}
