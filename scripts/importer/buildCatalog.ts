/** From the two spreadsheets to a catalog, or to a list of all that is wrong with them. */
import { createHash } from 'node:crypto';
import { format } from 'date-fns';
import {
  agencySchema,
  catalogSchema,
  propertySchema,
} from '../../src/services/catalog/schema';
import type {
  Agency,
  Catalog,
  Property,
  Shoreline,
} from '../../src/types/catalog';
import { bare } from './cells';
import { checkPlace } from './checkPlace';
import { AGENCY_COLUMNS, LISTING_COLUMNS } from './columns';
import { quoted, readRecords, type Entry } from './readRecords';
import { Report } from './report';

interface Sources {
  listingsFile: string;
  agenciesFile: string;
  shoreline?: Shoreline;
  sample: boolean;
  today: Date;
}

interface Outcome {
  catalog: Catalog | null;
  errors: string[];
  warnings: string[];
}

/** A listing may name its agency by id, name or short name. */
function linkAgency(
  { record, at }: Entry<Property>,
  agencies: Partial<Agency>[],
  report: Report,
) {
  const { agencyId: typed } = record;
  if (!typed || agencies.some(({ id }) => id === typed)) {
    return;
  }
  const [match, rival] = agencies.filter(({ id, name, shortName }) =>
    [id, name, shortName].some(label => label && bare(label) === bare(typed)),
  );
  if (match && !rival) {
    record.agencyId = match.id;
  } else {
    const cause = match ? 'fits more than one agency' : 'is an unknown agency';
    report.error(
      at('agencyId'),
      `${quoted(typed)} ${cause}. Use one of ${agencies.map(({ id }) => id).join(', ')}`,
    );
  }
}

export function buildCatalog({
  listingsFile,
  agenciesFile,
  shoreline,
  sample,
  today,
}: Sources): Outcome {
  const agencyReport = new Report(agenciesFile);
  const report = new Report(listingsFile);
  const agencies = readRecords<Agency>(
    agencyReport,
    AGENCY_COLUMNS,
    agencySchema.shape,
  ).map(({ record }) => record);
  const listings = readRecords<Property>(
    report,
    LISTING_COLUMNS,
    propertySchema.shape,
  );
  if (agencies.length === 0) {
    throw new Error(`${agenciesFile} has no agencies.`);
  }
  if (listings.length === 0) {
    throw new Error(`${listingsFile} has no listings.`);
  }

  for (const listing of listings) {
    linkAgency(listing, agencies, report);
    checkPlace(listing, report);
  }

  const errors = [agencyReport, report].flatMap(each => each.lines('error'));
  const warnings = [agencyReport, report].flatMap(each =>
    each.lines('warning'),
  );
  if (errors.length > 0) {
    return { catalog: null, errors, warnings };
  }
  const properties = listings.map(({ record }) => record);
  const version = createHash('sha256')
    .update(JSON.stringify([agencies, properties, shoreline]))
    .digest('hex')
    .slice(0, 8);
  const dataVersion = {
    version,
    builtAt: format(today, 'yyyy-MM-dd'),
    propertyCount: properties.length,
    sample,
  };
  return {
    catalog: catalogSchema.parse({
      dataVersion,
      agencies,
      properties,
      shoreline,
    }),
    errors,
    warnings,
  };
}
