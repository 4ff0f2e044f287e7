import type { Marker, Stage } from '../../types/placement';
import { clamp } from '../geometry';
import { REORDER_RATIO } from './stacking';
import { PILL_GAP } from './stage';

/** They share a row, or sliding together would stack the farther one beneath the nearer. */
function blocks(
  a: Marker<unknown>,
  b: Marker<unknown>,
  pitch: number,
): boolean {
  const lowerOverUpper =
    a.top > b.top ? a.distanceM / b.distanceM : b.distanceM / a.distanceM;
  return (
    a.top === b.top ||
    (lowerOverUpper > REORDER_RATIO && Math.abs(a.x - b.x) >= pitch)
  );
}

/** Slides each pill that overhangs an edge inward, as far as it has room. Its stem stays put. */
export function keepOnScreen(
  markers: readonly Marker<unknown>[],
  { width, pill }: Stage,
): void {
  const pitch = pill.width + PILL_GAP;
  for (const marker of markers) {
    let left = clamp(marker.left, 0, width - pill.width);
    if (left === marker.left) {
      continue;
    }
    for (const other of markers) {
      if (other !== marker && blocks(marker, other, pitch)) {
        left =
          other.x > marker.x
            ? Math.min(left, other.left - pitch)
            : Math.max(left, other.left + pitch);
      }
    }
    marker.left = left;
  }
}
