import {
  AGENCIES_CSV,
  LISTING,
  listingsCsv,
  saved,
} from '../../test/support/spreadsheets';
import { buildCatalog } from '../importer/buildCatalog';

const build = (listings, agencies = AGENCIES_CSV) =>
  buildCatalog({
    listingsFile: saved('listings.csv', listings),
    agenciesFile: saved('agencies.csv', agencies),
    sample: false,
    today: new Date(2027, 0, 7),
  });
const causes = lines => lines.map(line => line.replace(/.*\.csv /, ''));
const CLEAN = listingsCsv({}, {});

test('a clean file gives typed records and a data version', () => {
  const { catalog, warnings } = build(CLEAN);
  expect(catalog.properties[0]).toEqual({
    ...LISTING,
    lat: 39.5012,
    lon: -79.3401,
    bedrooms: 5,
    baths: 3.5,
    sleeps: 12,
    lakefront: true,
  });
  expect(catalog.dataVersion).toMatchObject({
    builtAt: '2027-01-07',
    propertyCount: 2,
    sample: false,
  });
  expect(warnings).toEqual([]);
});

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['tabs and an empty first column', CLEAN.replace(/^|,/gm, '\t')],
  [
    'semicolons and decimal commas',
    CLEAN.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2'),
  ],
  ['a title above the header', `Rentals, by agency\n\n${CLEAN}`],
  ['a title with an inch mark', `Homes with a 60" TV\n${CLEAN}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,,\n\n')],
  ['quotes and spaces around every cell', CLEAN.replace(/[^,\n]+/g, ' "$&" ')],
  [
    'other headings',
    CLEAN.replace(
      'agencyId,title,lat,lon',
      ' AGENCY_ID ,Name,Latitude,Longitude',
    ),
  ],
  ['a wrapped heading', CLEAN.replace('agencyId', '"Agency\nID"')],
  ['extra columns', CLEAN.replace(/$/gm, ',beds,notes')],
])('a file with %s gives the same catalog', (_way, text) => {
  expect(build(text)).toEqual(build(CLEAN));
});

test.each([
  ['petPolicy', 'Dog friendly', 'allowed'],
  ['petPolicy', 'NO PETS', 'notAllowed'],
  ['petPolicy', 'By arrangement', 'onRequest'],
  ['petPolicy', '', 'unknown'],
  ['lakefront', 'Lake access', false],
  ['lakefront', 'Yes', true],
  ['bedrooms', 'Studio', 0],
  ['bedrooms', '4.0', 4],
  ['baths', '2½', 2.5],
  ['lon', '79.3401° W', -79.3401],
  ['agencyId', 'NORTH STAYS', 'north'],
  ['title', 'The "Big" House', 'The "Big" House'],
  ['title', '"Big" House', '"Big" House'],
  ['title', '"=1+1, <b>"', '=1+1, <b>'],
  ['sourceUpdated', '5/1/2024', '2024-05-01'],
  ['sourceUpdated', '5/1/24 11:30 PM', '2024-05-01'],
  ['sourceUpdated', '1-Sep-24', '2024-09-01'],
  ['sourceUpdated', '"September 1, 2024"', '2024-09-01'],
])('%s %j is %j', (field, cell, value) => {
  expect(
    build(listingsCsv({ [field]: cell })).catalog.properties[0][field],
  ).toBe(value);
});

test('every bad row is reported at once, with its line, column and cause', () => {
  const { catalog, errors } = build(
    `Listings\n${listingsCsv(
      { title: '"Two\nlines"', sleeps: '' },
      { id: 'p-1', agencyId: 'west' },
      { lat: '-79.3401', lon: '39.5012' },
      { lon: '79.3401' },
      { lat: '39.7012' },
      { petPolicy: 'Yes?', bedrooms: '1.000' },
      { sourceUpdated: '31/5/2024', baths: '45413' },
      { title: 'Pines, The' },
    )}`,
  );
  expect(catalog).toBeNull();
  expect(causes(errors)).toEqual(
    [
      /^line 3, column sleeps: the value is missing/,
      /^line 5, column id: "p-1" is repeated from line 3/,
      /^line 5, column agencyId: "west" is an unknown agency/,
      /^line 6, column lat and lon: .* look swapped$/,
      /^line 7, column lat and lon: .* lost its minus sign/,
      /^line 8, column lat and lon: .* is 22.5 km from the lake, more than 15 km$/,
      /^line 9, column bedrooms: "1.000" is not a whole number/,
      /^line 9, column petPolicy: "Yes\?" is not understood/,
      /^line 10, column baths: "45413" is more than 50/,
      /^line 10, column sourceUpdated: "31\/5\/2024" is not a date .* month first/,
      /^line 11: the row has more cells than the header/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
});

test('it warns of a coarse coordinate, and leaves out an unusable link', () => {
  const { catalog, warnings } = build(
    listingsCsv(
      { listingUrl: 'call us' },
      { lat: '39.50' },
      { lat: '39.50000' },
    ),
  );
  expect(causes(warnings)).toEqual([
    expect.stringMatching(/^line 2.* left out/),
    expect.stringMatching(/^line 3.* too coarse/),
  ]);
  expect(catalog.properties[0].listingUrl).toBeUndefined();
});

test('faults in a header and in the agencies are reported too', () => {
  const { errors } = build(
    CLEAN.replace('lat,lon', 'lng,longitude'),
    AGENCIES_CSV.replace('#E69F00', 'orange'),
  );
  expect(causes(errors)).toEqual([
    'line 2, column color: "orange" is not a color like #56B4E9',
    'line 1: there is no lat column',
    'line 1: both "lng" and "longitude" could be the lon column. Rename one',
  ]);
});

test('a stray quote cannot swallow the rows after it', () => {
  const { errors } = build(
    listingsCsv({ title: '"Pines' }, {}, { title: 'Oaks"' }),
  );
  expect(causes(errors)).toEqual([expect.stringMatching(/^line 2: .*quote/)]);
});

test.each(
  [
    ['has no listings', listingsCsv()],
    ['is empty', ''],
    ['has no header row', 'a,b\n1,2'],
    ['is not UTF-8', Buffer.from(CLEAN, 'latin1')],
    ['is not valid CSV', listingsCsv({ title: '"Pines' })],
    ['over the limit of 20 MB', Buffer.alloc(20_000_001)],
  ].map(([message, content]) => ({ message, content })),
)('a file is refused with "$message"', ({ message, content }) => {
  expect(() => build(content)).toThrow(message);
});
