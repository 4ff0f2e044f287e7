/** Picks the rental that the phone is aimed at, and is slow to change its mind. */
import type { Seen } from './lookout';
import type { Site } from './neighborhood';

/** A site twice as far must be this much closer to the center line to tie. */
const DEG_PER_DOUBLING = 1;
/** A challenger must lead by this much, for this long. */
const LEAD_DEG = 0.5;
const LEAD_MS = 400;

const miss = <H>({ offDeg, distanceM }: Seen<H>) =>
  Math.abs(offDeg) + DEG_PER_DOUBLING * Math.log2(1 + distanceM);

export class FocusPicker<H> {
  private held: Site<H> | undefined;
  private unbeatenAt = 0;

  pick(inView: readonly Seen<H>[], now: number): Seen<H> | undefined {
    let holder: Seen<H> | undefined;
    let best: Seen<H> | undefined;
    let bestMiss = Infinity;
    for (const seen of inView) {
      const holds = seen.site === this.held;
      const isOutdone =
        best &&
        seen.distanceM >= best.distanceM &&
        Math.abs(seen.offDeg) >= Math.abs(best.offDeg);
      if (isOutdone && !holds) {
        continue;
      }
      const seenMiss = miss(seen) - (holds ? LEAD_DEG : 0);
      if (holds) {
        holder = seen;
      }
      if (seenMiss < bestMiss) {
        best = seen;
        bestMiss = seenMiss;
      }
    }
    if (holder && holder !== best && now - this.unbeatenAt < LEAD_MS) {
      return holder;
    }
    this.held = best?.site;
    this.unbeatenAt = now;
    return best;
  }
}
