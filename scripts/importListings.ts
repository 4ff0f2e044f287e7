/** Builds the catalog from the agencies' spreadsheets and the shoreline. docs/data.md is its manual. */
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { countText } from '../src/services/wording';
import { buildCatalog } from './importer/buildCatalog';
import { readCatalogFile, writeCatalogFile } from './importer/catalogFile';
import { describeChanges } from './importer/describeChanges';
import { runCommand } from './lib/command';
import { asTyped, BUNDLED_CATALOG } from './lib/paths';

const USAGE =
  'Usage: npm run data:import -- LISTINGS.csv... --agencies AGENCIES.csv [--shoreline LAKE.geojson] [--out FILE] [--sample]';

runCommand(() => {
  const { values, positionals: listingsFiles } = parseArgs({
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
  const { agencies: agenciesFile, shoreline: shorelineFile, sample } = values;
  if (listingsFiles.length === 0 || !agenciesFile) {
    throw new Error(USAGE);
  }
  // So that messages can name each file as it was typed.
  process.chdir(asTyped('.'));
  const out = resolve(values.out);
  if (
    [...listingsFiles, agenciesFile, shorelineFile].some(
      file => file && resolve(file) === out,
    )
  ) {
    throw new Error(`--out would overwrite ${values.out}. Name another file.`);
  }

  const previous = readCatalogFile(out);
  const { catalog, notes, warnings, errors, errorCount, inactiveCount } =
    buildCatalog({
      listingsFiles,
      agenciesFile,
      shorelineFile,
      earlierShoreline: previous?.shoreline,
      sample,
      today: new Date(),
    });
  notes.forEach(note => console.log(note));
  warnings.forEach(warning => console.warn(warning));
  if (!catalog) {
    throw new Error(
      `${errors.join('\n')}\n${countText(errorCount, 'error')}. The catalog was not changed.`,
    );
  }

  writeCatalogFile(out, catalog);
  const written = countText(
    catalog.properties.length,
    sample ? 'sample listing' : 'listing',
  );
  const leftOut =
    inactiveCount > 0
      ? `, and left out ${countText(inactiveCount, 'inactive listing')}`
      : '';
  console.log(
    describeChanges('Agencies', previous?.agencies ?? [], catalog.agencies),
  );
  console.log(
    describeChanges('Listings', previous?.properties ?? [], catalog.properties),
  );
  console.log(`Wrote ${written} to ${out}${leftOut}`);
});
