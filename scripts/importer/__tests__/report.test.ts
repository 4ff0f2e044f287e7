import {
  AGENCIES_CSV,
  listingsCsv,
  matching,
  runImport,
} from '../../../test/support/spreadsheets';

const rows = (length, row) =>
  listingsCsv(...Array.from({ length }, (_, i) => row(i)));

test('it says which heading became which field, and which were ignored', () => {
  const { notes } = runImport(
    listingsCsv({ Name: 'The owner', Beds: 7 }).replace(
      'title',
      'Listing Title',
    ),
  );
  expect(notes).toMatch(
    /^listings.csv\n {2}Columns: id, agencyId, Listing Title → title, lat, .*\n {2}Ignored: Name, Beds$/m,
  );
});

test('every fault is reported at once, with its file, line, column and cause', () => {
  const { catalog, errors } = runImport(
    `Listings\n${listingsCsv({ title: '"Two\r\nlines"', sleeps: '' }, { id: 'p-1', title: '60" TV' }, { agencyId: 'west' })}`,
    { agencies: `${AGENCIES_CSV}north,Other,,orange,other.example` },
  );
  expect(catalog).toBeNull();
  expect(errors).toEqual(
    matching(
      /^error: agencies.csv, line 3, column id: "north" is repeated/,
      /^error: agencies.csv, line 3, column color: "orange" is not a color/,
      /^error: listings.csv, line 3, column sleeps: the value is missing/,
      /^error: listings.csv, line 5, column id: "p-1" \(as on line 3\) is repeated/,
      /^error: listings.csv, line 6, column agencyId: "west" is an unknown agency/,
    ),
  );
});

test.each([
  'id',
  'agencyId',
  'title',
  'lat',
  'lon',
  'bedrooms',
  'baths',
  'sleeps',
  'lakefront',
  'sourceUpdated',
])('an empty %s is an error', field => {
  expect(runImport(listingsCsv({}, { [field]: '' })).errors).toEqual([
    `error: listings.csv, line 3, column ${field}: the value is missing`,
  ]);
});

test('errors are grouped by cause and value, the commonest first', () => {
  const { errors, errorCount } = runImport(
    rows(400, i => ({ lakefront: i % 4 ? 'Split' : 'Near' })),
  );
  expect(errorCount).toBe(400);
  expect(errors.join('\n').split('\n')).toEqual([
    'error: listings.csv, 400 rows, column lakefront: each is not understood. Use one of "Yes", "No"',
    '  "Split": 300 rows (lines 3, 4, 5 and 297 more)',
    '  "Near": 100 rows (lines 2, 6, 10 and 97 more)',
  ]);
});

test('400 different values with one cause take a few lines', () => {
  const lines = runImport(rows(400, i => ({ lon: 79.34 + i / 1e5 })))
    .errors.join('\n')
    .split('\n');
  expect(lines).toHaveLength(6);
  expect(lines[0]).toMatch(/400 rows.* lost its minus sign/);
  expect(lines[5]).toMatch(/others: 396 rows \(lines 6, 7, /);
});
