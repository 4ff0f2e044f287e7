import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { BOAT, placeAt } from '../../../test/support/fixtures';
import {
  listingsCsv,
  ringAround,
  runImport,
  saved,
} from '../../../test/support/spreadsheets';
import { readShoreline } from '../readShoreline';

/** A round lake of the real one's area. */
const RADIUS_M = 2240;
const OUTLINE = ringAround(RADIUS_M, BOAT, 5000);
const ISLAND = ringAround(200, placeAt(0, 900));

const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const feature = (geometry, properties = null) => ({
  type: 'Feature',
  properties,
  geometry,
});
const collection = (...features) => ({ type: 'FeatureCollection', features });
const LAKE = polygon(OUTLINE, ISLAND);
const withPoints = change => polygon(OUTLINE.map(change), ISLAND.map(change));
const beside = (geometry, properties) =>
  collection(feature(geometry, properties), feature(LAKE));
const ARM = ringAround(300, placeAt(90, RADIUS_M + 315));

const file = json =>
  saved('lake.geojson', typeof json === 'string' ? json : JSON.stringify(json));
const read = json => readShoreline(file(json)).shoreline;

test('the outline is simplified to within about 3 m, and keeps its island', () => {
  const shoreline = read(LAKE);
  const isWater = point => booleanPointInPolygon(point, shoreline);
  expect(shoreline.coordinates[0][0].length).toBeLessThan(150);
  expect(ringAround(RADIUS_M - 3.2).every(isWater)).toBe(true);
  expect(ringAround(RADIUS_M + 3.2).some(isWater)).toBe(false);
  expect(ringAround(196, placeAt(0, 900)).some(isWater)).toBe(false);
});

test.each([
  ['a MultiPolygon', { type: 'MultiPolygon', coordinates: [LAKE.coordinates] }],
  ['a Feature', feature(LAKE)],
  ['a GeometryCollection', { type: 'GeometryCollection', geometries: [LAKE] }],
  ['a byte-order mark', `\uFEFF${JSON.stringify(LAKE)}`],
  ['elevations', withPoints(point => [...point, 750])],
  ['unclosed rings', polygon(OUTLINE.slice(0, -1), ISLAND.slice(0, -1))],
  ['a point', beside({ type: 'Point', coordinates: ISLAND[0] })],
  ['a line', beside({ type: 'LineString', coordinates: ISLAND })],
  ['a feature with no geometry', beside(null)],
  ['an empty polygon', beside(polygon())],
  ['a pond', beside(polygon(ringAround(100, placeAt(180, 3000))))],
  ['a faraway lake', beside(polygon(ringAround(3000, placeAt(0, 50_000))))],
  ['a district around it', beside(polygon(ringAround(6000)))],
  ['a park on its shore', beside(polygon(ARM), { name: 'State Park' })],
  ['its island as a feature too', beside(polygon(ISLAND))],
  ['the lake twice', beside(LAKE)],
])('a file with %s gives the same shoreline', (_what, json) => {
  expect(read(json)).toEqual(read(LAKE));
});

test('an arm beyond a causeway is part of the lake', () => {
  expect(read(beside(polygon(ARM))).coordinates).toHaveLength(2);
});

test.each(
  [
    [
      /not Deep Creek Lake.* km from the lake/,
      withPoints(([lon, lat]) => [lon, lat + 1]),
    ],
    [/look swapped/, withPoints(([lon, lat]) => [lat, lon])],
    [
      /not in degrees.*WGS 84/,
      withPoints(([lon, lat]) => [lon * 111_319, lat * 121_000]),
    ],
    [
      /no water at McHenry cove/,
      polygon(ringAround(RADIUS_M, placeAt(150, 6000))),
    ],
    [/it covers \d\d acres/, polygon(ringAround(300))],
    [/it covers 27,9\d\d acres/, polygon(ringAround(6000))],
    [/ends far from where it began/, polygon(OUTLINE.slice(0, 4000))],
    [/holds no Polygon/, { type: 'LineString', coordinates: OUTLINE }],
    [/holds no Polygon/, collection()],
    [/not GeoJSON.* JSON/, JSON.stringify(LAKE).slice(0, 999)],
    [/not GeoJSON/, withPoints(([lon]) => [lon, null])],
    [/not GeoJSON/, 'null'],
    [/over the limit of 20 MB/, ' '.repeat(20_000_001)],
  ].map(([message, json]) => ({ message, json })),
)('a file is refused with $message', ({ message, json }) => {
  expect(() => read(json)).toThrow(message);
});

describe('an import', () => {
  const listings = listingsCsv({ lakefront: 'no' });
  const SKETCH = feature(LAKE, { sketch: true });

  test('with no shoreline keeps a real one', () => {
    const earlierShoreline = read(LAKE);
    expect(runImport(listings, { earlierShoreline })).toMatchObject({
      catalog: { shoreline: earlierShoreline },
      warnings: [],
    });
  });

  test('keeps the sketch only for a sample', () => {
    const earlierShoreline = read(SKETCH);
    expect(
      runImport(listings, { earlierShoreline, sample: true }).catalog.shoreline,
    ).toEqual(earlierShoreline);
    const { catalog, warnings } = runImport(listings, { earlierShoreline });
    expect(catalog.shoreline).toBeUndefined();
    expect(warnings).toEqual([
      expect.stringContaining('there is no shoreline'),
    ]);
  });

  test('of real listings refuses the sketch', () => {
    expect(() => runImport(listings, { shorelineFile: file(SKETCH) })).toThrow(
      "is the sample's sketch",
    );
  });
});
