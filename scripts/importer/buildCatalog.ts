/** From the spreadsheets and the shoreline to a catalog, or to all that is wrong with them. */
import { createHash } from 'node:crypto';
import { catalogSchema } from '../../src/services/catalog/schema';
import type { Catalog, Shoreline } from '../../src/types/catalog';
import { groupsOf } from '../lib/lists';
import { toPolygon } from '../shoreline/polygons';
import { shoreDistanceOf } from '../shoreline/shoreDistance';
import { readAgencies } from './agencies';
import { isoDay } from './cells/date';
import { checkFacts } from './checks/facts';
import { checkCrowding, checkPlace } from './checks/place';
import { checkRepeats } from './checks/repeats';
import { chooseShoreline, type ShorelineSources } from './chooseShoreline';
import { readListings, type Listing } from './readListings';
import { Report } from './report';

interface Sources extends ShorelineSources {
  listingsFiles: string[];
  agenciesFile: string;
  today: Date;
}

interface Outcome {
  catalog: Catalog | null;
  /** How each file was read. */
  notes: string[];
  warnings: string[];
  errors: string[];
  /** Before they were grouped. */
  errorCount: number;
  inactiveCount: number;
}

function check(
  listings: Listing[],
  shoreline: Shoreline | undefined,
  today: string,
): void {
  const shoreDistance =
    shoreline && shoreDistanceOf(shoreline.coordinates.map(toPolygon));
  for (const listing of listings) {
    checkFacts(listing, today);
    checkPlace(listing, shoreDistance);
  }
  checkRepeats(listings);
  checkCrowding(listings);
}

/** The app needs ids that are unique across agencies, so a shared one gets its agency in front. */
function withUniqueIds(properties: Listing['property'][]) {
  const taken = new Set(properties.map(({ id }) => id));
  const shared = new Set(
    groupsOf(properties, ({ id }) => id)
      .filter(({ length }) => length > 1)
      .flat(),
  );
  return properties.map(property => {
    let { id } = property;
    if (!shared.has(property)) {
      return property;
    }
    while (taken.has(id)) {
      id = `${property.agencyId}/${id}`;
    }
    taken.add(id);
    return { ...property, id };
  });
}

const gapsIn = ({ agencies, properties, shoreline }: Catalog) => [
  ...agencies
    .filter(({ id }) => !properties.some(({ agencyId }) => agencyId === id))
    .map(
      ({ name }) =>
        `warning: ${name} has no listings. An import replaces them all, so give every agency's file`,
    ),
  ...(shoreline
    ? []
    : [
        'warning: there is no shoreline, so no coordinate was checked against the water. Give --shoreline',
      ]),
];

export function buildCatalog(sources: Sources): Outcome {
  const { shoreline, notes } = chooseShoreline(sources);
  const agencyReport = new Report(sources.agenciesFile);
  const agencies = readAgencies(agencyReport);
  const listingReports = sources.listingsFiles.map(file => new Report(file));
  const files = listingReports.map(report => readListings(report, agencies));
  const listings = files.flatMap(file => file.listings);
  const builtAt = isoDay(sources.today);
  check(listings, shoreline, builtAt);

  const reports = [agencyReport, ...listingReports];
  const outcome = {
    catalog: null,
    notes: [...reports, { file: 'Shoreline', notes }]
      .filter(source => source.notes.length > 0)
      .map(source => [source.file, ...source.notes].join('\n  ')),
    warnings: reports.flatMap(report => report.describe('warning')),
    errors: reports.flatMap(report => report.describe('error')),
    errorCount: reports.reduce((sum, report) => sum + report.count('error'), 0),
    inactiveCount: files.reduce((sum, file) => sum + file.inactiveCount, 0),
  };
  if (outcome.errorCount > 0) {
    return outcome;
  }
  if (listings.length === 0) {
    throw new Error(
      'Every listing is inactive, so the catalog would be empty.',
    );
  }

  const content = {
    agencies,
    properties: withUniqueIds(listings.map(({ property }) => property)),
    shoreline,
  };
  const dataVersion = {
    version: createHash('sha256')
      .update(JSON.stringify(Object.values(content)))
      .digest('hex')
      .slice(0, 8),
    builtAt,
    propertyCount: listings.length,
    sample: sources.sample,
  };
  const catalog = catalogSchema.parse({ dataVersion, ...content });
  return {
    ...outcome,
    catalog,
    warnings: [...outcome.warnings, ...gapsIn(catalog)],
  };
}
