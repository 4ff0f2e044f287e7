import type { Marker, Stage } from '../../types/placement';
import { clamp } from '../geometry';
import { PILL_GAP } from './stage';

/** Slides each pill that overhangs an edge inward, as far as its row has room. Its stem stays put. */
export function keepOnScreen(
  markers: readonly Marker<unknown>[],
  { width, pill }: Stage,
): void {
  const pitch = pill.width + PILL_GAP;
  for (const marker of markers) {
    let left = clamp(marker.left, 0, width - pill.width);
    for (const other of markers) {
      if (other !== marker && other.top === marker.top) {
        left =
          other.x > marker.x
            ? Math.min(left, other.left - pitch)
            : Math.max(left, other.left + pitch);
      }
    }
    marker.left = left;
  }
}
