/** Listings that were given twice, in one file or across several. */
import { groupsOf } from '../../lib/lists';
import { bare } from '../cells/text';
import type { Listing } from '../readListings';

/** Returns the first of each. A listing with no key is compared with none. */
function reportRepeats(
  listings: Listing[],
  field: 'id' | 'title',
  cause: string,
  keyOf: (property: Listing['property']) => unknown,
): Listing[] {
  const groups = groupsOf(
    listings,
    listing => keyOf(listing.property) || listing,
  );
  for (const [first, ...repeats] of groups) {
    for (const { sheet, row } of repeats) {
      const where = sheet.at(row, field);
      const file =
        first.sheet === sheet ? '' : ` of ${first.sheet.report.file}`;
      sheet.report.error(
        {
          ...where,
          subject: `${where.subject} (as on line ${first.row.line}${file})`,
        },
        cause,
      );
    }
  }
  return groups.map(([first]) => first);
}

const pageOf = (url: string) =>
  url
    .toLowerCase()
    .replace(/[?&]utm_[^&]*/g, '')
    .replace(/^https?:\/\/(www\.)?|\/$/g, '');

export function checkRepeats(listings: Listing[]): void {
  const distinct = reportRepeats(
    listings,
    'id',
    'is repeated within its agency',
    ({ id, agencyId }) => id && agencyId && `${agencyId}\n${id}`,
  );
  reportRepeats(
    distinct,
    'title',
    'is listed twice, with the same title, link and coordinate. Remove one',
    ({ title, listingUrl = '', lat, lon }) =>
      title &&
      lat &&
      lon &&
      [bare(title), pageOf(listingUrl), lat.toFixed(5), lon.toFixed(5)].join(
        '\n',
      ),
  );
}
