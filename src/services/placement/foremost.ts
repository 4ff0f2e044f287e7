/** Finds the sites that a person is most likely to be asking about. */
import type { Site } from './neighborhood';

/** In any view, this many of the nearest sites come before all others. */
export const FOREMOST = 3;

function insertionIndex(sorted: readonly number[], value: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sorted[middle] ?? value) < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Reads past either end of a sorted circle of bearings, adding whole turns. */
function unrolled(circle: readonly number[], index: number): number {
  const turns = Math.floor(index / circle.length);
  return (circle[index - turns * circle.length] ?? 0) + 360 * turns;
}

/** The sites that are among the nearest few in some view `viewDeg` wide. They come nearest first. */
export function findForemost(
  sites: readonly Site[],
  viewDeg: number,
): Set<Site> {
  const foremost = new Set<Site>();
  const nearer: number[] = [];
  for (const site of sites) {
    const index = insertionIndex(nearer, site.bearingDeg);
    let hasView = nearer.length < FOREMOST;
    for (let right = index; right < index + FOREMOST && !hasView; right++) {
      hasView =
        unrolled(nearer, right) - unrolled(nearer, right - FOREMOST) >= viewDeg;
    }
    // Any view of a site without one is already full, so that site can be left out.
    if (hasView) {
      foremost.add(site);
      nearer.splice(index, 0, site.bearingDeg);
    }
  }
  return foremost;
}
