/** Values that can each be read, but cannot be true. */
import { countText } from '../../../src/services/wording';
import type { Listing } from '../readListings';

// Generous, to catch a lost decimal point or a doubled digit and pass a bunkhouse.
const mostBaths = (bedrooms: number) => 1.5 * bedrooms + 4;
const mostGuests = (bedrooms: number) => 4 * bedrooms + 12;

export function checkFacts(
  { property, sheet, row }: Listing,
  today: string,
): void {
  const { bedrooms, baths, sleeps, sourceUpdated } = property;
  if (sourceUpdated && sourceUpdated > today) {
    sheet.report.error(sheet.at(row, 'sourceUpdated'), 'is in the future');
  }
  if (bedrooms === undefined) {
    return;
  }
  const refuse = (field: 'baths' | 'sleeps', cause: string) =>
    sheet.report.error(
      {
        ...sheet.at(row, field),
        subject: `${property[field]} with ${countText(bedrooms, 'bedroom')}`,
      },
      `${cause}. Check both numbers`,
    );
  if (baths && baths > mostBaths(bedrooms)) {
    refuse('baths', 'is too many baths');
  }
  if (sleeps && sleeps > mostGuests(bedrooms)) {
    refuse('sleeps', 'is too many guests');
  }
  if (sleeps && sleeps < bedrooms) {
    refuse('sleeps', 'is too few guests');
  }
}
