import fc from 'fast-check';
import {
  imported,
  LISTING,
  listingsCsv,
  matching,
  runImport,
} from '../../../test/support/spreadsheets';

const CLEAN = listingsCsv({}, {});
const [HEADER, FIRST, SECOND] = CLEAN.split('\n');

test('a clean file gives typed records and a data version', () => {
  const { catalog } = runImport(CLEAN);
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
  ['a title with an open quote', `"Homes\n${CLEAN}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,,\n\n')],
  ['a repeated header', [HEADER, FIRST, HEADER, SECOND].join('\n')],
  ['quotes and spaces around every cell', CLEAN.replace(/[^,\n]+/g, ' "$&" ')],
  ['a wrapped heading', CLEAN.replace('agencyId', '"Agency\nID"')],
  ['a wrapped first heading', CLEAN.replace('id', '"Listing\nID"')],
  [
    'notes of many lines and commas',
    listingsCsv({ notes: `"Has\n${'a dock, '.repeat(12)}and more"` }, {}),
  ],
])('a file with %s gives the same catalog', (_way, text) => {
  expect(runImport(text)).toMatchObject({
    errors: [],
    catalog: runImport(CLEAN).catalog,
  });
});

test.each([
  ['"The ""Loon"" | Dock"', 'The "Loon" | Dock'],
  ['"The ""Loon"" , Dock"', 'The "Loon" , Dock'],
  ['The "Loon" | Dock', 'The "Loon" | Dock'],
  ['"Big" House', '"Big" House'],
  ['Café with a 60" TV', 'Café with a 60" TV'],
  ['"=1+1, <b>"', '=1+1, <b>'],
])('the title %s stays as typed', (title, expected) => {
  expect(
    imported('title', listingsCsv({ title }, { title: '"Oaks"' }, { title })),
  ).toEqual([expected, 'Oaks', expected]);
});

test('any correctly quoted title stays as typed', () => {
  const titles = fc
    .array(
      fc.string({
        unit: fc.constantFrom(...'aé",;|\\'),
        minLength: 1,
        maxLength: 3,
      }),
      { minLength: 1 },
    )
    .map(words => words.join(' '));
  fc.assert(
    fc.property(titles, title => {
      expect(
        imported(
          'title',
          listingsCsv({ title: `"${title.replaceAll('"', '""')}"` }),
        ),
      ).toEqual([title]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['a quoted title', [{ title: '"Oaks"' }]],
  ['an inch mark', [{}, { title: '60" TV' }]],
  ['a closing quote', [{}, { title: 'Oaks"' }]],
  ['a closing quote after a comma', [{ title: 'Oaks, The"' }]],
  ['a closing quote in another column', [{ petPolicy: 'yes"' }]],
  ['no quote', [{}]],
  ['the end of the file', []],
])('an open quote followed by %s is an error at the quote', (_what, rows) => {
  expect(
    runImport(listingsCsv({}, { title: '"Pines, The' }, ...rows)).errors,
  ).toEqual(matching(/line 3: a quote opens/));
});

test('an open quote in an ignored last column swallows no listing', () => {
  expect(
    runImport(listingsCsv({ notes: '"New dock' }, { notes: 'TV 60"' })).errors,
  ).toEqual(matching(/line 2: a quote opens/));
});

test.each([
  'Total,,,,,10,7,24,,,,',
  'TOTAL,,,79.0024,-158.6802,10,7,24,,2,,',
  ',,Grand total,,,10,7,24',
  ',,,,,10,7,24,,,,',
  'Average,,,39.5012,-79.3401,5,3.5,12',
  '2 listings',
  '* Rates vary',
  'Exported by,Front desk',
  'Details may change, so call us, or write',
])('%j below the table is skipped, and said so', footer => {
  const { catalog, notes } = runImport(`${CLEAN}\n\n${footer}\n`);
  expect(catalog).toEqual(runImport(CLEAN).catalog);
  expect(notes).toContain('Skipped as a total or a footnote: line 5');
});

test('a listing that sounds like a total is kept', () => {
  expect(imported('id', listingsCsv({}, { id: 'Total Escape' }))).toEqual([
    'p-1',
    'Total Escape',
  ]);
});

test.each([
  [
    'a last row that is cut short',
    `${CLEAN}\np-3,north,Oaks`,
    /line 4.* is missing/,
  ],
  [
    'a caption between rows',
    [HEADER, FIRST, 'No longer rented', SECOND].join('\n'),
    /line 3: .* inside the table/,
  ],
  [
    'a header sorted in among the rows',
    [FIRST, HEADER, SECOND].join('\n'),
    /line 1: .* above the header/,
  ],
  [
    'an unquoted comma',
    listingsCsv({ title: 'Pines, The' }),
    /line 2: .* more cells/,
  ],
])('%s is an error', (_what, text, message) => {
  expect(runImport(text).errors[0]).toMatch(message);
});

test.each(
  [
    ['has no listings', listingsCsv()],
    ['is empty', ''],
    ['has no header row', 'a,b\n1,2'],
    ['is not UTF-8', Buffer.from(CLEAN, 'latin1')],
    ['over the limit of 20 MB', Buffer.alloc(20_000_001)],
    ['Every listing is inactive', listingsCsv({ Status: 'Inactive' })],
  ].map(([message, content]) => ({ message, content })),
)('a file is refused with "$message"', ({ message, content }) => {
  expect(() => runImport(content)).toThrow(message);
});
