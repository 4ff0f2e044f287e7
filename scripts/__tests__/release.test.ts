import { catalogWith, rental } from '../../test/support/fixtures';
import { releaseBlockers } from '../release/blockers';

const READY = catalogWith([
  rental('a', 0, 100, { listingUrl: 'https://example.com/a.example' }),
]);

test('real listings and a public token are ready', () => {
  expect(releaseBlockers(READY, 'pk.test')).toEqual([]);
});

test.each([
  [
    'marked as a sample',
    { ...READY, dataVersion: { sample: true } },
    'pk.test',
  ],
  ['1 .example link', catalogWith([rental('a', 0, 100)]), 'pk.test'],
  ['missing or not valid', null, 'pk.test'],
  ['TOKEN is missing', READY, ''],
  ['A secret token', READY, 'sk.test'],
])('a release is blocked with "%s"', (cause, catalog, token) => {
  expect(releaseBlockers(catalog, token)).toEqual([
    expect.stringContaining(cause),
  ]);
});
