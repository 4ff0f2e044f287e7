/** Turns one file's active rows into listings. */
import type { Property } from '../../src/types/catalog';
import { agencyOfCell, agencyOfFile, type Agencies } from './agencies';
import { bathsReader } from './bathColumns';
import { bare } from './cells/text';
import { countOf, LISTING_COLUMNS, type ListingFields } from './columns';
import { linesText, quoted, type Report } from './report';
import type { Row } from './table/csv';
import { headingKey } from './table/headings';
import { Sheet } from './table/sheet';

export interface Listing {
  /** Holds only the fields that were read without fault. */
  property: Partial<Property>;
  /** How finely the latitude and the longitude were given. */
  decimals: number[];
  sheet: Sheet<ListingFields>;
  row: Row;
}

function requireBedrooms(sheet: Sheet<ListingFields>): void {
  const { cells, line } = sheet.header;
  const keys = countOf('beds, bed').map(bare);
  const beds = cells.find(heading => keys.includes(headingKey(heading)));
  if (beds && !sheet.has('bedrooms')) {
    sheet.report.error(
      { line },
      `does ${quoted(beds)} count bedrooms or beds? If bedrooms, rename it "Bedrooms". If beds, add a "Bedrooms" column`,
    );
  } else {
    sheet.reportAbsent('error', ['bedrooms']);
  }
}

function agencyReader(
  sheet: Sheet<ListingFields>,
  agencies: Agencies,
): (row: Row) => string | undefined {
  const { report, header } = sheet;
  if (!sheet.has('agencyId')) {
    const { id, error } = agencyOfFile(agencies, report.file);
    if (error) {
      report.error(
        { line: header.line },
        `there is no agencyId column, and the file's name ${error}`,
      );
    } else {
      report.note(`Agency, from the file's name: ${id}`);
    }
    return () => id;
  }
  return row => {
    const cell = sheet.read(row, 'agencyId');
    const { id, error } = cell ? agencyOfCell(agencies, cell) : {};
    if (error) {
      report.error(sheet.at(row, 'agencyId'), error);
    }
    return id;
  };
}

const isInactive = (sheet: Sheet<ListingFields>, row: Row) =>
  sheet.read(row, 'status') === 'inactive' ||
  sheet.read(row, 'active') === false ||
  sheet.read(row, 'inactive');

export function readListings(report: Report, agencies: Agencies) {
  const sheet = new Sheet<ListingFields>(report, LISTING_COLUMNS);
  if (sheet.rows.length + report.count('error') === 0) {
    throw new Error(`${report.file} has no listings.`);
  }
  sheet.reportAbsent('error', [
    'id',
    'title',
    'lat',
    'lon',
    'sleeps',
    'lakefront',
    'sourceUpdated',
  ]);
  sheet.reportAbsent('warn', ['petPolicy', 'listingUrl']);
  requireBedrooms(sheet);
  const readAgency = agencyReader(sheet, agencies);
  const readBaths = bathsReader(sheet);
  sheet.noteColumns();

  const active: Row[] = [];
  const inactive: Row[] = [];
  for (const row of sheet.rows) {
    (isInactive(sheet, row) ? inactive : active).push(row);
  }
  if (inactive.length > 0) {
    report.note(`Left out as inactive: ${linesText(inactive)}`);
  }

  const listings = active.map((row): Listing => {
    const lat = sheet.read(row, 'lat');
    const lon = sheet.read(row, 'lon');
    const property = {
      id: sheet.read(row, 'id'),
      agencyId: readAgency(row),
      title: sheet.read(row, 'title'),
      lat: lat?.degrees,
      lon: lon?.degrees,
      bedrooms: sheet.read(row, 'bedrooms'),
      baths: readBaths(row),
      sleeps: sheet.read(row, 'sleeps'),
      petPolicy: sheet.read(row, 'petPolicy'),
      lakefront: sheet.read(row, 'lakefront'),
      listingUrl: sheet.read(row, 'listingUrl'),
      sourceUpdated: sheet.read(row, 'sourceUpdated'),
    };
    return {
      property,
      decimals: [lat?.decimals ?? 0, lon?.decimals ?? 0],
      sheet,
      row,
    };
  });
  return { listings, inactiveCount: inactive.length };
}
