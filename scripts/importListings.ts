/** Builds the catalog from two spreadsheets. docs/data.md is its manual. */
import { parseArgs } from 'node:util';
import { countText } from '../src/services/wording';
import { buildCatalog } from './importer/buildCatalog';
import { readCatalogFile, writeCatalogFile } from './importer/catalogFile';
import { describeChanges } from './importer/describeChanges';
import { runCommand } from './lib/command';
import { asTyped, BUNDLED_CATALOG } from './lib/paths';
import { readShoreline } from './shoreline/readShoreline';

const USAGE =
  'Usage: npm run data:import -- LISTINGS.csv --agencies AGENCIES.csv [--shoreline LAKE.geojson] [--out FILE] [--sample]';

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      agencies: { type: 'string' },
      shoreline: { type: 'string' },
      out: { type: 'string', default: BUNDLED_CATALOG },
      sample: { type: 'boolean', default: false },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const [listings, ...extra] = positionals;
  if (!listings || !values.agencies || extra.length > 0) {
    throw new Error(USAGE);
  }
  const listingsFile = asTyped(listings);
  const agenciesFile = asTyped(values.agencies);
  const out = asTyped(values.out);
  if (out === listingsFile || out === agenciesFile) {
    throw new Error(`--out would overwrite ${values.out}. Name another file.`);
  }

  const { catalog, errors, warnings } = buildCatalog({
    listingsFile,
    agenciesFile,
    shoreline: values.shoreline
      ? readShoreline(asTyped(values.shoreline)).shoreline
      : undefined,
    sample: values.sample,
    today: new Date(),
  });
  warnings.forEach(warning => console.warn(warning));
  if (!catalog) {
    throw new Error(
      `${errors.join('\n')}\n${countText(errors.length, 'error')}. The catalog was not changed.`,
    );
  }

  const previous = readCatalogFile(out);
  writeCatalogFile(out, catalog);
  console.log(
    describeChanges('Agencies', previous?.agencies ?? [], catalog.agencies),
  );
  console.log(
    describeChanges('Listings', previous?.properties ?? [], catalog.properties),
  );
  console.log(
    `Wrote ${countText(catalog.properties.length, values.sample ? 'sample listing' : 'listing')} to ${out}`,
  );
});
