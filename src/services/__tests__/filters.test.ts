import { rental } from '../../../test/support/fixtures';
import { fitFilters, passesFilters } from '../filters';
import { DEFAULT_SETTINGS } from '../settings/schema';

const LIMITS = { agencyIds: ['a', 'b', 'c'], mostBedrooms: 8 };
const filters = changes => ({ ...DEFAULT_SETTINGS.filters, ...changes });

test.each([
  [
    'a removed agency drops out',
    { agencyIds: ['a', 'gone'] },
    { agencyIds: ['a'] },
  ],
  ['losing every chosen agency shows all', { agencyIds: ['gone'] }, {}],
  ['choosing none stays none', { agencyIds: [] }, { agencyIds: [] }],
  [
    'choosing all becomes open',
    { agencyIds: ['c', 'b', 'a'], maxBedrooms: 8 },
    {},
  ],
  [
    'a range beyond the data clamps',
    { minBedrooms: 10, maxBedrooms: 12 },
    { minBedrooms: 8 },
  ],
  [
    'a crossed range closes up',
    { minBedrooms: 5, maxBedrooms: 2 },
    { minBedrooms: 5, maxBedrooms: 5 },
  ],
])('%s', (_rule, saved, fitted) => {
  expect(fitFilters(filters(saved), LIMITS)).toEqual(filters(fitted));
});

test('a studio filters as one bedroom', () => {
  const studio = rental('studio', 0, 100, { bedrooms: 0 });
  expect(passesFilters(studio, filters({ maxBedrooms: 1 }))).toBe(true);
  expect(passesFilters(studio, filters({ minBedrooms: 2 }))).toBe(false);
});
