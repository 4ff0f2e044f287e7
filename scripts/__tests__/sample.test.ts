import { LAKE_CENTER } from '../../src/constants/lake';
import { metersBetween, toPlane } from '../../src/services/geometry';
import { BOAT } from '../../test/support/fixtures';
import { ringAround, saved } from '../../test/support/spreadsheets';
import { buildCatalog } from '../importer/buildCatalog';
import { inProject } from '../lib/paths';
import { seededRandom } from '../lib/random';
import { inventListings } from '../sample/listings';
import { readWaterfront } from '../sample/waterfront';
import { toPolygon } from '../shoreline/polygons';
import { shoreDistanceOf } from '../shoreline/shoreDistance';

test('around a round lake, invented houses stand on land and at their setback, the same every time', () => {
  const shore = readWaterfront(
    saved(
      'pond.geojson',
      JSON.stringify({ type: 'Polygon', coordinates: [ringAround(1000)] }),
    ),
  );
  const listings = inventListings(100, shore, seededRandom(1));

  expect(inventListings(100, shore, seededRandom(1))).toEqual(listings);
  for (const listing of listings) {
    const inlandM = metersBetween(BOAT, listing) - 1000;
    expect(inlandM).toBeGreaterThan(listing.lakefront ? 15 : 65);
    expect(inlandM).toBeLessThan(listing.lakefront ? 35 : 500);
  }
});

test('the sample imports without a fault, around one lake that fits its houses', () => {
  const outcome = buildCatalog({
    listingsFiles: [inProject('data/sample/listings.csv')],
    shorelineFile: inProject('data/sample/shoreline.geojson'),
    agenciesFile: inProject('data/sample/agencies.csv'),
    sample: true,
    today: new Date(),
  });
  expect(outcome).toMatchObject({
    errors: [],
    warnings: [],
    catalog: { dataVersion: { propertyCount: 1000, sample: true } },
  });

  const { shoreline, properties } = outcome.catalog;
  const shoreDistance = shoreDistanceOf(shoreline.coordinates.map(toPolygon));
  const misplaced = properties.filter(house => {
    const inlandM = shoreDistance(toPlane(LAKE_CENTER, house));
    return house.lakefront ? inlandM < 15 || inlandM > 45 : inlandM < 65;
  });
  expect(shoreline.coordinates).toHaveLength(1);
  expect(misplaced).toEqual([]);
});
