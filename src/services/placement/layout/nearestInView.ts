/** Finds the sightings that a person is most likely to be asking about. */
import type { Sighting } from './sighting';

/** In any view, this many of the nearest sightings come before all others. */
export const NEAREST_COUNT = 3;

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

/** The sightings that are among the nearest few in some view `viewDeg` wide. They come nearest first. */
export function findNearestInView(
  sightings: readonly Sighting[],
  viewDeg: number,
): Set<Sighting> {
  const nearest = new Set<Sighting>();
  const nearer: number[] = [];
  for (const sighting of sightings) {
    const index = insertionIndex(nearer, sighting.bearingDeg);
    let hasView = nearer.length < NEAREST_COUNT;
    for (
      let right = index;
      right < index + NEAREST_COUNT && !hasView;
      right++
    ) {
      hasView =
        unrolled(nearer, right) - unrolled(nearer, right - NEAREST_COUNT) >=
        viewDeg;
    }
    // Any view of a sighting without one is already full, so that sighting can be left out.
    if (hasView) {
      nearest.add(sighting);
      nearer.splice(index, 0, sighting.bearingDeg);
    }
  }
  return nearest;
}
