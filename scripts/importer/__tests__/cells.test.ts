import {
  imported,
  listingsCsv,
  matching,
  runImport,
} from '../../../test/support/spreadsheets';

const column = (field, cells) =>
  listingsCsv(
    ...cells.map(cell => ({ [field]: `"${cell.replaceAll('"', '""')}"` })),
  );

test.each([
  [
    'petPolicy',
    'allowed',
    [
      'Dog friendly',
      '1',
      '1.0',
      'Dogs welcome (fee)',
      'Yes - $50/night',
      'Pets OK, max 2, no cats',
    ],
  ],
  [
    'petPolicy',
    'notAllowed',
    ['NO PETS', '0', 'No pets (service animals only)'],
  ],
  [
    'petPolicy',
    'onRequest',
    ['By arrangement', 'Yes (with prior approval)', 'On request, $75 fee'],
  ],
  ['petPolicy', 'unknown', ['', 'N/A']],
  ['lakefront', true, ['Yes', 'Lake front', '1']],
  ['lakefront', false, ['Lake access', 'FALSE']],
  ['bedrooms', 0, ['Studio']],
  ['bedrooms', 4, ['4.0', '4 BR']],
  ['sleeps', 12, ['Sleeps 12', '12 guests']],
  [
    'baths',
    2.5,
    [
      '2½',
      '2 1/2',
      '2-1/2',
      '2,5',
      '2.5BA',
      '2 Full, 1 Half',
      '2 full baths and 1 half bath',
      '2F/1H',
      '2 and a half',
    ],
  ],
  ['baths', 3, ['3 full', '2 full + 2 half']],
  ['baths', 0.5, ['1/2', '1 half']],
  ['baths', 1.75, ['1 3/4']],
  [
    'lat',
    39.55136,
    ['N 39.55136', 'n39.55136°', '39.55136 North', '3.955136E+01'],
  ],
  [
    'lat',
    39.5513611,
    [`39°33'04.9"N`, 'N 39° 33′ 4.9″', '39 33 04.9', `39°33'04.9''N`],
  ],
  [
    'lon',
    -79.35875,
    [
      '-79.35875 W',
      '79.35875° W',
      '−79.35875',
      '-7.935875e1',
      `79°21'31.5"W`,
      `W 79° 21.525'`,
      '-79:21:31.5',
    ],
  ],
  ['agencyId', 'north', ['NORTH STAYS']],
  ['listingUrl', 'https://www.agency.example/p/1', ['www.agency.example/p/1']],
  ['listingUrl', 'https://agency.example/p/1', ['agency.example/p/1']],
  [
    'sourceUpdated',
    '2026-09-03',
    [
      'Sept 3, 2026',
      'Sept. 3rd, 2026',
      '3-Sep-26',
      '3 September 2026',
      '20260903',
      '2026.09.03',
    ],
  ],
  [
    'sourceUpdated',
    '2026-05-03',
    [
      'Sunday, May 3, 2026',
      'Sun, 03 May 2026 23:10:00 GMT',
      '46145',
      '46145.75',
      '5/3/2026',
      '5/3/26 11:30 PM',
    ],
  ],
  ['sourceUpdated', '2027-01-07', ['2027-01-07T23:59:00-05:00']],
])('%s is %j for each of %j', (field, value, cells) => {
  expect(imported(field, column(field, cells))).toEqual(cells.map(() => value));
});

test.each([
  [
    'petPolicy',
    /not understood/,
    [
      'Yes?',
      '-1',
      '2',
      'No pet fee',
      'Yes (no dogs)',
      'No (except small dogs)',
      'Dogs welcome (not in summer)',
    ],
  ],
  ['bedrooms', /not a whole number/, ['1.000', '3-4', '3 beds']],
  [
    'baths',
    /not a number of baths/,
    ['2.1', '21/2', '2/1', '2-3', 'baths', '2-Jan'],
  ],
  ['baths', /is more than 50/, ['45413']],
  ['lat', /not a latitude/, ['-39.5 N', '39.5 W', 'N 39.5 N', `39°63'04"N`]],
  ['lon', /not a longitude/, ['-79.35875 E', '+79.35875 W']],
  ['title', /missing value/, ['#N/A', '#REF!']],
  [
    'sourceUpdated',
    /not a date/,
    ['2026', '21541', '2/30/2026', 'May 2026', 'J 3 2026', '26-05-03'],
  ],
  [
    'sourceUpdated',
    /in the future/,
    ['2062-05-03', '2027-01-08', '5/3/62', '59000'],
  ],
  ['sourceUpdated', /the day or the month first/, ['03.05.2026']],
])('%s is refused with %s for each of %j', (field, message, cells) => {
  expect(runImport(column(field, cells))).toMatchObject({
    errors: matching(message),
    errorCount: cells.length,
  });
});

test('seconds need no quotes around their cell', () => {
  const place = { lat: `39°33'04.9"N`, lon: `79°21'31.5"W` };
  expect(imported('lon', listingsCsv(place, place))).toEqual([
    -79.35875, -79.35875,
  ]);
});

test.each(['/', '.', '-'])(
  'a column with "%s" that can only be day first is read so throughout',
  mark => {
    const text = column(
      'sourceUpdated',
      ['03/05/2026', '31/05/2026'].map(day => day.replaceAll('/', mark)),
    );
    expect(imported('sourceUpdated', text)).toEqual([
      '2026-05-03',
      '2026-05-31',
    ]);
    expect(runImport(text).notes).toContain('the day before the month');
  },
);

test('a column that needs both orders is an error at the odd one', () => {
  expect(
    runImport(column('sourceUpdated', ['31/05/2026', '5/30/2026', '5/29/2026']))
      .errors,
  ).toEqual(
    matching(/line 2.*"31\/05\/2026" has the day first, but "5\/30\/2026"/),
  );
});

test('a column of only check marks and empty cells is yes and no', () => {
  expect(
    imported(
      'lakefront',
      `${column('lakefront', ['X', '', 'x'])}\nTotal,,,,,,,,,2`,
    ),
  ).toEqual([true, false, true]);
  expect(imported('lakefront', column('lakefront', ['', '✓']))).toEqual([
    false,
    true,
  ]);
  expect(imported('petPolicy', column('petPolicy', ['X', '']))).toEqual([
    'allowed',
    'unknown',
  ]);
});

test.each([
  [['X', 'Yes'], /"X" is not understood/],
  [['X', '✓'], /is not understood/],
  [['Yes', ''], /is missing/],
  [['', ''], /is missing/],
])('a lakefront column of %j is not guessed at', (cells, message) => {
  expect(runImport(column('lakefront', cells)).errors).toEqual(
    matching(message),
  );
});

test('an unusable link is left out with a warning', () => {
  const cells = [
    'call us',
    'pines.html',
    '/p/1',
    'ftp://agency.example/1',
    'desk@agency.example/1',
  ];
  const { catalog, warnings } = runImport(
    listingsCsv(...cells.map(cell => ({ title: cell, listingUrl: cell }))),
  );
  expect(catalog.properties.filter(({ listingUrl }) => listingUrl)).toEqual([]);
  expect(warnings[0]).toMatch(/5 rows.* left out/);
});
