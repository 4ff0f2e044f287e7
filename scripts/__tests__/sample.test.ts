import { metersBetween } from '../../src/services/geometry';
import { BOAT, placeAt } from '../../test/support/fixtures';
import { saved } from '../../test/support/spreadsheets';
import { buildCatalog } from '../importer/buildCatalog';
import { inProject } from '../lib/paths';
import { seededRandom } from '../lib/random';
import { inventListings } from '../sample/listings';
import { readShoreline } from '../sample/shoreline';

test('around a round lake, invented houses stand on land and at their setback, the same every time', () => {
  const ring = Array.from({ length: 361 }, (_, deg) =>
    placeAt(deg % 360, 1000),
  ).map(({ lat, lon }) => [lon, lat]);
  const shore = readShoreline(
    saved(
      'pond.geojson',
      JSON.stringify({ type: 'Polygon', coordinates: [ring] }),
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

test('the sample spreadsheets import without a fault', () => {
  const outcome = buildCatalog({
    listingsFile: inProject('data/sample/listings.csv'),
    agenciesFile: inProject('data/sample/agencies.csv'),
    sample: true,
    today: new Date(),
  });
  expect(outcome).toMatchObject({
    errors: [],
    warnings: [],
    catalog: { dataVersion: { propertyCount: 1000, sample: true } },
  });
});
