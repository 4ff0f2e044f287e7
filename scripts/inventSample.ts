/** Writes the sample spreadsheet. The same shoreline always gives the same listings. */
import { writeFileSync } from 'node:fs';
import { runCommand } from './lib/command';
import { asTyped, inProject } from './lib/paths';
import { seededRandom } from './lib/random';
import { inventListings } from './sample/listings';
import { readWaterfront } from './sample/waterfront';

const COUNT = 1000;
const SEED = 1925;
const OUT = 'data/sample/listings.csv';

runCommand(() => {
  const [, , shoreline] = process.argv;
  if (!shoreline) {
    throw new Error('Usage: npm run data:sample -- SHORELINE.geojson');
  }
  const listings = inventListings(
    COUNT,
    readWaterfront(asTyped(shoreline)),
    seededRandom(SEED),
  );
  // No invented value holds a comma or a quote.
  const rows = [Object.keys(listings[0] ?? {}), ...listings.map(Object.values)];
  writeFileSync(inProject(OUT), `${rows.join('\n')}\n`);
  console.log(`Wrote ${COUNT} invented listings to ${OUT}`);
});
