/** Decides which sites in view show a pill, and folds every other rental into one. */
import { MAX_MARKERS } from '../../constants/spotter';
import type { Stage } from '../../types/placement';
import type { Seen } from './lookout';
import { pillSpanDeg } from './stage';

/** A pill more than this many widths away would not be taken for a site's own. */
const ALONE_SPANS = 1.5;

export interface Pill<H> {
  seen: Seen<H>;
  row: number;
  folded: H[];
}

const apartDeg = <H>(pill: Pill<H>, seen: Seen<H>) =>
  Math.abs(pill.seen.offDeg - seen.offDeg);

/** The highest pill over the site's spot or, with none over it, the closest. */
function hostFor<H>(pills: readonly Pill<H>[], seen: Seen<H>, spanDeg: number) {
  let host: Pill<H> | undefined;
  let best = Infinity;
  for (const pill of pills) {
    const apart = apartDeg(pill, seen);
    const rank = apart < spanDeg / 2 ? -pill.row : apart;
    if (rank < best) {
      best = rank;
      host = pill;
    }
  }
  return host;
}

/** `inView` comes nearest first. */
export function foldIntoPills<H>(
  inView: readonly Seen<H>[],
  stage: Stage,
): Pill<H>[] {
  const spanDeg = pillSpanDeg(stage);
  const topRow = stage.rowTops.length - 1;
  const pills: Pill<H>[] = [];
  const show = (seen: Seen<H>, row: number | null) => {
    const fits = row !== null && row >= 0 && pills.length < MAX_MARKERS;
    if (fits) {
      pills.push({ seen, row, folded: seen.site.units.slice(1) });
    }
    return fits;
  };

  for (const seen of inView.filter(each => !show(each, each.site.row))) {
    const host = hostFor(pills, seen, spanDeg);
    // A site crowded out only by pills beyond the edge borrows the top row.
    const isAlone = !host || apartDeg(host, seen) > spanDeg * ALONE_SPANS;
    if (!(isAlone && show(seen, topRow))) {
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
      b => a !== b && a.row === b.row && apartDeg(a, b.seen) < spanDeg,
    ),
  );
}
