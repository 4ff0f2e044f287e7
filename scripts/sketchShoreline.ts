/** Writes the sample's shoreline: the freehand sketch, fitted to the sample listings. */
import { writeFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { LAKE_CENTER } from '../src/constants/lake';
import { toPlane } from '../src/services/geometry';
import { runCommand } from './lib/command';
import { inProject } from './lib/paths';
import { readText } from './lib/readText';
import { fitWater } from './sample/fitWater';
import { outlineOf } from './sample/outline';
import { SKETCH } from './sample/sketch';
import { simplifyPolygon, toCoordinates } from './shoreline/polygons';

const TOLERANCE_M = 0.5;
const OUT = 'data/sample/shoreline.geojson';

runCommand(() => {
  const houses = parse<Record<string, string>>(
    readText(inProject('data/sample/listings.csv')),
    { columns: true },
  ).map(({ lat, lon, lakefront }) => ({
    lakefront: lakefront === 'true',
    ...toPlane(LAKE_CENTER, { lat: Number(lat), lon: Number(lon) }),
  }));
  const coordinates = outlineOf(fitWater(SKETCH, houses)).map(polygon =>
    toCoordinates(simplifyPolygon(polygon, TOLERANCE_M)),
  );
  const feature = {
    type: 'Feature',
    properties: { sketch: true },
    geometry: { type: 'MultiPolygon', coordinates },
  };
  writeFileSync(inProject(OUT), `${JSON.stringify(feature)}\n`);
  console.log(`Wrote ${OUT}`);
});
