import type { Marker, Stage } from '../../../types/placement';

/** Whose "+N" takes a rental at `x`: the highest pill over it, or else the closest. One of its own kind comes first. */
export function hostFor<P>(
  markers: readonly Marker<P>[],
  x: number,
  inSight: boolean,
  stage: Stage,
) {
  let host: Marker<P> | undefined;
  let best = Infinity;
  for (const marker of markers) {
    const apart = Math.abs(marker.foot.x - x);
    const rank =
      (apart < stage.pill.width / 2 ? -marker.row : apart) +
      (marker.inSight === inSight ? 0 : 2 * stage.width);
    if (rank < best) {
      best = rank;
      host = marker;
    }
  }
  return host;
}
