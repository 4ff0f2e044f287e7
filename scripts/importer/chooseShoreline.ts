/** Which shoreline a new catalog gets. A real one is never dropped, and the sketch stays with the sample. */
import type { Shoreline } from '../../src/types/catalog';
import { readShoreline } from '../shoreline/readShoreline';

export interface ShorelineSources {
  shorelineFile?: string;
  /** That of the catalog which is being replaced. */
  earlierShoreline?: Shoreline;
  sample: boolean;
}

export function chooseShoreline({
  shorelineFile,
  earlierShoreline,
  sample,
}: ShorelineSources): { shoreline?: Shoreline; notes: string[] } {
  if (shorelineFile === undefined) {
    return earlierShoreline && (sample || !earlierShoreline.sketch)
      ? {
          shoreline: earlierShoreline,
          notes: ['Kept from the earlier catalog'],
        }
      : { notes: [] };
  }
  const read = readShoreline(shorelineFile);
  if (read.shoreline.sketch && !sample) {
    throw new Error(
      `${shorelineFile} is the sample's sketch, so it needs --sample. docs/data.md says where to get the real shoreline.`,
    );
  }
  return read;
}
