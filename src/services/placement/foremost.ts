/** Finds the sites that a person is most likely to be asking about. */
import type { Site } from './neighborhood';

/** In any view, this many of the nearest sites come before all others. */
export const FOREMOST = 3;

/** The turns from one site to the next nearer ones on one side, up to `limitDeg`. */
function turnsToNearer(
  circle: readonly Site[],
  from: Site,
  index: number,
  side: number,
  limitDeg: number,
) {
  const turns: number[] = [];
  for (let step = 1; step < circle.length && turns.length < FOREMOST; step++) {
    const other =
      circle[(index + side * step + circle.length) % circle.length] ?? from;
    const apart = side * (other.bearingDeg - from.bearingDeg);
    const turn = apart < 0 ? apart + 360 : apart;
    if (turn >= limitDeg) {
      break;
    }
    if (other.distanceM < from.distanceM) {
      turns.push(turn);
    }
  }
  return turns;
}

/** The sites that are among the nearest few in some view `viewDeg` wide. */
export function findForemost(
  sites: readonly Site[],
  viewDeg: number,
): Set<Site> {
  const circle = [...sites].sort((a, b) => a.bearingDeg - b.bearingDeg);
  return new Set(
    circle.filter((site, index) => {
      const left = turnsToNearer(circle, site, index, -1, viewDeg);
      const right = turnsToNearer(circle, site, index, 1, viewDeg);
      for (let onLeft = 0; onLeft < FOREMOST; onLeft++) {
        const opening =
          (left[onLeft] ?? viewDeg) + (right[FOREMOST - 1 - onLeft] ?? viewDeg);
        if (opening >= viewDeg) {
          return true;
        }
      }
      return false;
    }),
  );
}
