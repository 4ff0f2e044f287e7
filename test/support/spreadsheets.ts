import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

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

/** A row for each set of changes to the listing above. */
export const listingsCsv = (...rows) =>
  [
    Object.keys(LISTING),
    ...rows.map((row, i) =>
      Object.values({ ...LISTING, id: `p-${i + 1}`, ...row }),
    ),
  ].join('\n');

const folder = mkdtempSync(join(tmpdir(), 'lakeside-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
