/** Whether a coordinate can be the roof of a house at the lake. */
import { LAKE_CENTER } from '../../../src/constants/lake';
import { toPlane } from '../../../src/services/geometry';
import { countText } from '../../../src/services/wording';
import { describeFarPlace, isFarPlace } from '../../lib/farPlace';
import { groupsOf } from '../../lib/lists';
import type { ShoreDistance } from '../../shoreline/shoreDistance';
import { bare } from '../cells/text';
import type { Listing } from '../readListings';

const MOST_OFFSHORE_M = 20;
const LAKEFRONT_M = { usual: 100, most: 400 };
/** More than this on one point is unlike a condo block. */
const MOST_ON_A_POINT = { names: 5, listingsOfSeveralAgencies: 10 };

const placeOf = ({ sheet, row }: Listing, subject: string) => ({
  line: row.line,
  column: `${sheet.heading('lat')} and ${sheet.heading('lon')}`,
  subject,
});

export function checkPlace(
  listing: Listing,
  shoreDistance?: ShoreDistance,
): void {
  const {
    property: { lat, lon, lakefront },
    decimals,
    sheet: { report },
  } = listing;
  if (lat === undefined || lon === undefined) {
    return;
  }
  if (isFarPlace({ lat, lon })) {
    const { subject, cause } = describeFarPlace({ lat, lon });
    report.error(placeOf(listing, subject), cause);
    return;
  }
  // One value of three decimals passes: spreadsheets drop trailing zeros.
  if (Math.max(...decimals) < 4 || Math.min(...decimals) < 3) {
    report.warn(
      placeOf(listing, `${lat}, ${lon}`),
      'is too coarse to pick out a house. Give five decimals',
    );
  }

  const inlandM = shoreDistance?.(toPlane(LAKE_CENTER, { lat, lon })) ?? 0;
  const where = () =>
    placeOf(
      listing,
      `${lat}, ${lon} (${Math.ceil(Math.abs(inlandM))} m from the shore)`,
    );
  const tooFar = (meters: number) =>
    `is lakefront, but over ${meters} m from the water. Check the coordinate and the lakefront column`;
  if (inlandM < -MOST_OFFSHORE_M) {
    report.error(where(), 'is in the water. Move it onto the roof');
  } else if (lakefront && inlandM > LAKEFRONT_M.most) {
    report.error(where(), tooFar(LAKEFRONT_M.most));
  } else if (lakefront && inlandM > LAKEFRONT_M.usual) {
    report.warn(where(), tooFar(LAKEFRONT_M.usual));
  }
}

const withoutUnit = (title: string) =>
  bare(title.replace(/\w*\d\w*|\b\w$/g, ''));

/** An address that cannot be found is often given the center of its town. */
export function checkCrowding(listings: Listing[]): void {
  const points = groupsOf(
    listings.filter(({ property }) => property.lat && property.lon),
    ({ property: { lat, lon } }) => `${lat?.toFixed(4)} ${lon?.toFixed(4)}`,
  );
  for (const group of points.filter(
    ({ length }) => length > MOST_ON_A_POINT.names,
  )) {
    const agencies = groupsOf(
      group,
      ({ property }) => property.agencyId,
    ).length;
    const names = groupsOf(group, ({ property }) =>
      withoutUnit(property.title ?? ''),
    ).length;
    if (
      names > MOST_ON_A_POINT.names ||
      (agencies > 1 && group.length > MOST_ON_A_POINT.listingsOfSeveralAgencies)
    ) {
      const { lat, lon } = group[0].property;
      const subject = `${lat}, ${lon} (${countText(group.length, 'listing')} of ${countText(agencies, 'agency', 'agencies')})`;
      for (const listing of group) {
        listing.sheet.report.warn(
          placeOf(listing, subject),
          'is shared by many listings. Unless they are one building, move each onto its roof',
        );
      }
    }
  }
}
