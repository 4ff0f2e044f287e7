import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildCatalog } from '../../scripts/importer/buildCatalog';
import { BOAT, placeAt } from './fixtures';

export const AGENCIES_CSV =
  'id,name,shortName,color,websiteUrl\nnorth,North Stays,,#E69F00,https://north.example\n';

export const LISTING = {
  id: 'p-1',
  agencyId: 'north',
  title: 'Café on the Cove',
  lat: '39.5012',
  lon: '-79.3401',
  bedrooms: '5',
  baths: '3.5',
  sleeps: '12',
  petPolicy: 'allowed',
  lakefront: 'true',
  listingUrl: 'https://north.example/p/1',
  sourceUpdated: '2024-05-01',
};

/** A row for each set of changes to the listing above. A column set to undefined in the first row is dropped. */
export function listingsCsv(...changes) {
  const rows = changes.map((row, i) => ({
    ...LISTING,
    id: `p-${i + 1}`,
    listingUrl: `https://north.example/p/${i + 1}`,
    ...row,
  }));
  const [first = LISTING] = rows;
  const headings = Object.keys(first).filter(key => first[key] !== undefined);
  return [headings, ...rows.map(row => headings.map(key => row[key]))].join(
    '\n',
  );
}

const folder = mkdtempSync(join(tmpdir(), 'lakeside-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

/** Imports one file's content, or several files given as { name: content }, on 7 January 2027. */
export function runImport(
  listings,
  { agencies = AGENCIES_CSV, ...sources } = {},
) {
  const files =
    typeof listings === 'string' || Buffer.isBuffer(listings)
      ? { 'listings.csv': listings }
      : listings;
  const outcome = buildCatalog({
    listingsFiles: Object.entries(files).map(([name, text]) =>
      saved(name, text),
    ),
    agenciesFile: saved('agencies.csv', agencies),
    sample: false,
    today: new Date(2027, 0, 7),
    ...sources,
  });
  const withoutFolder = lines =>
    lines.map(line => line.replaceAll(join(folder, '/'), ''));
  return {
    ...outcome,
    notes: withoutFolder(outcome.notes).join('\n'),
    errors: withoutFolder(outcome.errors),
    warnings: withoutFolder(outcome.warnings),
  };
}

/** One field of every imported listing, or else the errors. */
export function imported(field, listings, sources) {
  const { catalog, errors } = runImport(listings, sources);
  return catalog?.properties.map(property => property[field]) ?? errors;
}

export const matching = (...patterns) =>
  patterns.map(pattern => expect.stringMatching(pattern));

/** A circle as a closed GeoJSON ring. */
export const ringAround = (radiusM, center = BOAT, points = 360) =>
  Array.from({ length: points + 1 }, (_, i) =>
    placeAt(((i % points) * 360) / points, radiusM, center),
  ).map(({ lat, lon }) => [lon, lat]);
