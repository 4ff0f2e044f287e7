/** Fails until the app has real listings and a Mapbox token. */
import { existsSync } from 'node:fs';
import { readCatalogFile } from './importer/catalogFile';
import { runCheck } from './lib/command';
import { BUNDLED_CATALOG, inProject } from './lib/paths';
import { releaseBlockers } from './release/blockers';

runCheck(() => {
  // As in the build, the environment wins over the file.
  if (existsSync(inProject('.env'))) {
    process.loadEnvFile(inProject('.env'));
  }
  return releaseBlockers(
    readCatalogFile(BUNDLED_CATALOG),
    process.env.MAPBOX_PUBLIC_TOKEN,
  );
}, 'The catalog and the token are ready for release.');
