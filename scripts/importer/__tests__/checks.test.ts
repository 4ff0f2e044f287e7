import { placeAt } from '../../../test/support/fixtures';
import {
  listingsCsv,
  matching,
  ringAround,
  runImport,
} from '../../../test/support/spreadsheets';

const ISLAND = placeAt(0, 500);
const earlierShoreline = {
  type: 'MultiPolygon',
  coordinates: [[ringAround(1000), ringAround(60, ISLAND)]],
};
const inland = meters => placeAt(77, 1000 + meters);

function findings(...rows) {
  const { errors, warnings } = runImport(
    listingsCsv(...rows.map(row => ({ ...inland(30), ...row }))),
    {
      earlierShoreline,
      agencies:
        'id,name,short,color,url\nnorth,North,,#E69F00,n.example\nsouth,South,,#56B4E9,s.example',
    },
  );
  return [...errors, ...warnings].filter(line => line.includes('listings.csv'));
}

test.each([
  ['15 m out in the water', inland(-15)],
  ['on an island', ISLAND],
  ['lakefront and 95 m back', inland(95)],
  ['not lakefront and 900 m back', { ...inland(900), lakefront: 'no' }],
  ['a bunkhouse', { bedrooms: 2, sleeps: 16 }],
  ['a lodge with many baths', { bedrooms: 8, baths: 11.5, sleeps: 24 }],
])('a house that is %s passes', (_what, row) => {
  expect(findings(row)).toEqual([]);
});

test.each([
  [/^error.*\(2\d m from the shore\) is in the water/, inland(-25)],
  [/^error.* is in the water/, { ...inland(-800), lakefront: 'no' }],
  [/^warning.* over 100 m from the water/, inland(105)],
  [/^warning.* over 100 m from the water/, inland(395)],
  [/^error.* over 400 m from the water/, inland(405)],
  [/^error.* look swapped$/, { lat: -79.3401, lon: 39.5012 }],
  [/^error.* lost its minus sign/, { lon: 79.3401 }],
  [/^error.* not in degrees/, { lon: 280.6599 }],
  [
    /^error.*\(22.5 km away\) is more than 15 km from the lake$/,
    { lat: 39.7012, lon: -79.3401 },
  ],
  [/^warning.* too coarse/, { lat: '39.50', lakefront: 'no' }],
  [/^warning.* too coarse/, { lat: '3.950E+01', lakefront: 'no' }],
  [
    /^warning.* too coarse/,
    { lat: '39 30 04', lon: '-79 20 24', lakefront: 'no' },
  ],
  [/^error.*45 with 5 bedrooms is too many baths/, { baths: 45 }],
  [/^error.* too many baths/, { bedrooms: 2, baths: 15 }],
  [/^error.* too many guests/, { sleeps: 120 }],
  [/^error.* too few guests/, { bedrooms: 44 }],
])('%s, given %j', (message, row) => {
  expect(findings(row)).toEqual(matching(message));
});

test('two ids with the same title, link and coordinate are an error', () => {
  const pines = { title: 'Pines', listingUrl: 'https://n.example/pines' };
  const retyped = {
    title: 'PINES',
    listingUrl: 'http://www.n.example/pines/',
    agencyId: 'south',
  };
  expect(findings(pines, pines)).toEqual(
    matching(/^error.*line 3.*line 2\) is listed twice/),
  );
  expect(findings(pines, retyped)).toEqual(matching(/is listed twice/));
  expect(
    findings(
      pines,
      { title: 'Pines' },
      { ...pines, title: 'Pines 2' },
      { ...pines, ...inland(60) },
    ),
  ).toEqual([]);
});

describe('on one point', () => {
  const crowd = (length, row) =>
    findings(
      ...Array.from({ length }, (_, i) => ({
        lat: 39.50123,
        lon: -79.34012,
        lakefront: 'no',
        ...row(i),
      })),
    );
  const either = i => (i % 2 ? 'north' : 'south');

  test('40 houses from several agencies get one warning that names it', () => {
    expect(
      crowd(40, i => ({ title: `House ${i}`, agencyId: either(i) })),
    ).toEqual(
      matching(/^warning.*39.50123, -79.34012 \(40 listings of 2 agencies\)/),
    );
  });

  test("one agency's differently named houses get it too", () => {
    expect(crowd(8, i => ({ title: `L${'o'.repeat(i)}n Lodge` }))).toEqual(
      matching(/^warning.*8 listings of 1 agency/),
    );
  });

  test('a condo block passes', () => {
    expect(
      crowd(10, i => ({ title: `Villas #${i}`, agencyId: either(i) })),
    ).toEqual([]);
    expect(crowd(30, i => ({ title: `Villas ${i}B` }))).toEqual([]);
  });
});
