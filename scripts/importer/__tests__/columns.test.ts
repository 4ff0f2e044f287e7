import {
  AGENCIES_CSV,
  imported,
  listingsCsv,
  matching,
  runImport,
} from '../../../test/support/spreadsheets';

const CLEAN = listingsCsv({});

test.each([
  ['agencyId', ' AGENCY_ID '],
  ['id', 'Property #'],
  ['title', 'Name'],
  ['title', 'listing_title'],
  ['lat', 'Latitude (deg)'],
  ['bedrooms', 'numBedroom'],
  ['bedrooms', 'No. of Bedrooms'],
  ['baths', 'numBathroom'],
  ['baths', '# Baths'],
  ['sleeps', 'accommodates'],
  ['lakefront', 'Lake Front? (Y/N)'],
  ['sourceUpdated', 'last_scraped'],
])('%s may be headed %j', (field, heading) => {
  expect(runImport(CLEAN.replace(field, heading)).catalog).toEqual(
    runImport(CLEAN).catalog,
  );
});

test.each([
  ['bedrooms', 3, { Beds: 7, '# of Bedrooms': 3 }],
  ['bedrooms', 3, { 'Bed Count': 7, BR: 3 }],
  ['title', 'Pines', { Name: 'The owner', 'Listing Title': 'Pines' }],
  ['title', 'Pines', { Name: 'The owner', 'Property Name': 'Pines' }],
  ['baths', 2.5, { 'Full Baths': 2, 'Half Baths': 1 }],
  ['baths', 2.5, { Baths: 2, 'Half Baths': 1 }],
  ['baths', 3, { 'Bathrooms (Full)': 2, '½ Baths': 2 }],
  ['baths', 2.5, { Bathrooms: 2, 'Powder Rooms': 1 }],
  ['baths', 2, { 'Full Baths': 2, 'Half Baths': '' }],
  ['baths', 3.25, { 'Full Baths': 2, '3/4 Baths': 1, '1/2 Baths': 1 }],
  ['baths', 2.5, { Baths: 2.5, 'Half Baths': 1 }],
  ['baths', 2.5, { Baths: 2.5, 'Full Baths': 2 }],
  ['baths', 3, { 'Total Baths': 3, 'Half Baths': 2 }],
  ['baths', 2.5, { 'Total Baths': 3, 'Full Baths': 2, 'Half Baths': 1 }],
])('%s is %j, given %j', (field, value, columns) => {
  expect(
    imported(field, listingsCsv({ [field]: undefined, ...columns })),
  ).toEqual([value]);
});

test.each([
  ['bedrooms', { Beds: 7 }, /does "Beds" count bedrooms or beds\?/],
  ['bedrooms', { '# of Beds': 7 }, /count bedrooms or beds\?/],
  [
    'title',
    { 'Listing Title': 'A', 'Property Name': 'B' },
    /both "Listing Title" and "Property Name"/,
  ],
  ['title', { Title: 'A', TITLE: 'B' }, /could be the title column/],
  ['lon', { lng: -79.3401, longitude: -79.3402 }, /could be the lon column/],
  [
    'baths',
    { 'Total Baths': 3, 'Half Baths': 1 },
    /may or may not include the half baths/,
  ],
  ['baths', { Baths: 2, 'Half Bath Qty': 1 }, /count half baths\?/],
  ['baths', { 'Half Baths': 1 }, /there is no baths column/],
])('%s is an error, given %j', (field, columns, message) => {
  expect(
    runImport(listingsCsv({ [field]: undefined, ...columns })).errors,
  ).toEqual(matching(message));
});

test.each([
  ['Status', 'Active', 'Inactive'],
  ['listing_status', 'LIVE', 'Off-market'],
  ['Active?', 'Y', 'N'],
  ['Archived', '', 'X'],
])(
  'under %j, %j is kept and %j is left out unread, and counted',
  (heading, kept, dropped) => {
    expect(
      runImport(
        listingsCsv({ [heading]: kept }, { [heading]: dropped, lat: '' }),
      ),
    ).toMatchObject({
      catalog: { properties: [{ id: 'p-1' }] },
      inactiveCount: 1,
      notes: expect.stringContaining('Left out as inactive: line 3'),
    });
  },
);

test.each(['Pending', ''])('the status %j is an error', Status => {
  expect(runImport(listingsCsv({ Status })).errors).toEqual(
    matching(/column Status/),
  );
});

describe('with a file for each agency', () => {
  const agencies = `${AGENCIES_CSV}ns,North Shore Homes,,#56B4E9,shore.example\nsv,Southwind Vacations,,#CC79A7,south.example`;
  const unnamed = title => listingsCsv({ agencyId: undefined, title });

  test.each([
    ['NORTH.csv', 'north'],
    ['North Stays export (2).csv', 'north'],
    ['2026-05_northShoreHomes.csv', 'ns'],
    ['southwind.csv', 'sv'],
  ])('%s belongs to %s', (name, id) => {
    expect(
      imported('agencyId', { [name]: unnamed('Pines') }, { agencies }),
    ).toEqual([id]);
  });

  test.each([
    ['northern.csv', /name is an unknown agency/],
    ['north-shore.csv', /name fits more than one agency/],
    ['north and sv.csv', /name fits more than one agency/],
  ])('%s belongs to none', (name, message) => {
    expect(
      runImport({ [name]: unnamed('Pines') }, { agencies }).errors,
    ).toEqual(matching(message));
  });

  test('the columns may differ, and agencies may share an id', () => {
    const { catalog, warnings } = runImport(
      {
        'north.csv': listingsCsv({}, { id: 'sv/p-1' }),
        'sv.csv': unnamed('Oaks')
          .replace('title', 'Headline')
          .replaceAll(',', ';'),
      },
      { agencies },
    );
    expect(catalog.properties).toMatchObject([
      { agencyId: 'north', id: 'north/p-1' },
      { agencyId: 'north', id: 'sv/p-1' },
      { agencyId: 'sv', title: 'Oaks' },
    ]);
    expect(warnings[0]).toContain('North Shore Homes has no listings');
  });

  test('one agency may not repeat an id in a second file', () => {
    expect(
      runImport({
        'north-1.csv': unnamed('Pines'),
        'north-2.csv': unnamed('Oaks'),
      }).errors,
    ).toEqual(
      matching(/north-2.csv, line 2.*line 2 of north-1.csv\) is repeated/),
    );
  });
});
