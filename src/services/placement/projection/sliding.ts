import type { Marker, Stage } from '../../../types/placement';
import { clamp } from '../../geometry';
import { fitsBeneath, REORDER_RATIO } from '../layout/sighting';

/** Where a pill can stand over its foot, on screen and `gap` clear of those `placed`. */
export function findLeft(
  pill: Marker<unknown>,
  placed: readonly Marker<unknown>[],
  stage: Stage,
  gap: number,
): number | null {
  const { width } = stage.pill;
  const { x } = pill.foot;
  let least = Math.max(0, x - width);
  let most = Math.min(stage.width - width, x);
  for (const other of placed) {
    const mayStack =
      pill.row < other.row
        ? fitsBeneath(pill, other, REORDER_RATIO)
        : pill.row > other.row && fitsBeneath(other, pill, REORDER_RATIO);
    if (mayStack) {
      continue;
    }
    if (other.foot.x > x) {
      most = Math.min(most, other.left - width - gap);
    } else {
      least = Math.max(least, other.left + width + gap);
    }
  }
  return least <= most ? clamp(pill.left, least, most) : null;
}
