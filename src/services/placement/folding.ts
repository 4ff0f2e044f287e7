/** Decides which sites in view show a pill, and folds every other rental into one. */
import { MAX_MARKERS } from '../../constants/spotter';
import type { Stage } from '../../types/placement';
import type { Seen } from './lookout';
import { pillSpanDeg } from './stage';

/** A pill more than this many widths away would not be taken for a site's own. */
const ALONE_SPANS = 1.5;

export interface Pill<H> extends Seen<H> {
  row: number;
  folded: H[];
}

/** The highest pill over a direction or, with none over it, the closest. */
function hostFor<H>(
  pills: readonly Pill<H>[],
  offDeg: number,
  spanDeg: number,
) {
  let host: Pill<H> | undefined;
  let best = Infinity;
  for (const pill of pills) {
    const apart = Math.abs(pill.offDeg - offDeg);
    const rank = apart < spanDeg / 2 ? -pill.row : apart;
    if (rank < best) {
      best = rank;
      host = pill;
    }
  }
  return host;
}

function toPill<H>({ site, distanceM, offDeg }: Seen<H>, row: number): Pill<H> {
  return { site, distanceM, offDeg, row, folded: site.units.slice(1) };
}

/** `inView` comes nearest first. */
export function foldIntoPills<H>(
  inView: readonly Seen<H>[],
  stage: Stage,
): Pill<H>[] {
  const spanDeg = pillSpanDeg(stage);
  const rows = stage.rowTops.length;
  const pills: Pill<H>[] = [];
  const crowdedOut: Seen<H>[] = [];
  for (const seen of inView) {
    if (seen.site.row !== null && pills.length < MAX_MARKERS) {
      pills.push(toPill(seen, seen.site.row));
    } else {
      crowdedOut.push(seen);
    }
  }

  for (const seen of crowdedOut) {
    const host = hostFor(pills, seen.offDeg, spanDeg);
    const isAlone =
      !host || Math.abs(host.offDeg - seen.offDeg) > spanDeg * ALONE_SPANS;
    if (isAlone && rows > 0 && pills.length < MAX_MARKERS) {
      // Only pills beyond the edge crowd it out, so it borrows the top row.
      pills.push(toPill(seen, rows - 1));
    } else {
      for (const unit of seen.site.units) {
        host?.folded.push(unit);
      }
    }
  }
  return pills;
}

export function anyPillsTouch<H>(
  pills: readonly Pill<H>[],
  stage: Stage,
): boolean {
  const spanDeg = pillSpanDeg(stage);
  return pills.some(a =>
    pills.some(
      b =>
        a !== b && a.row === b.row && Math.abs(a.offDeg - b.offDeg) < spanDeg,
    ),
  );
}
