import { catalogWith, rental } from '../../test/support/fixtures';
import { releaseBlockers } from '../release/blockers';

const shoreline = { type: 'MultiPolygon', coordinates: [] };
const NORTH = rental('a', 0, 100, {
  listingUrl: 'https://example.com/a.example',
});
const withSouthLinks = (...links) => ({
  ...catalogWith([
    NORTH,
    ...links.map((listingUrl, i) =>
      rental(`s${i}`, 0, 100, { agencyId: 'south', listingUrl }),
    ),
  ]),
  shoreline,
});
const READY = withSouthLinks(undefined, 'https://example.com/b');

test('real listings, a real shoreline and a public token are ready', () => {
  expect(releaseBlockers(READY, 'pk.test')).toEqual([]);
});

test.each([
  [
    'marked as a sample',
    { ...READY, dataVersion: { sample: true } },
    'pk.test',
  ],
  ['1 .example link', withSouthLinks('https://south.example/b'), 'pk.test'],
  ['no real shoreline', { ...READY, shoreline: undefined }, 'pk.test'],
  [
    'no real shoreline',
    { ...READY, shoreline: { ...shoreline, sketch: true } },
    'pk.test',
  ],
  ['South Homes has no listings', withSouthLinks(), 'pk.test'],
  [
    'South Homes has no listing with a link',
    withSouthLinks(undefined),
    'pk.test',
  ],
  ['missing or not valid', null, 'pk.test'],
  ['TOKEN is missing', READY, ''],
  ['A secret token', READY, 'sk.test'],
])('a release is blocked with "%s"', (cause, catalog, token) => {
  expect(releaseBlockers(catalog, token)).toEqual([
    expect.stringContaining(cause),
  ]);
});
