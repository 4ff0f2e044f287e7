/** Shows each pill in view whole, and folds every other rental into one. */
import { MAX_MARKERS } from '../../../constants/spotter';
import type { Marker, Scene, Stage } from '../../../types/placement';
import type { Rows } from '../layout/stacking';
import type { Ahead } from './culling';
import { hostFor } from './folding';
import type { Framing } from './framing';
import { rowScale } from './rows';
import { findLeft } from './sliding';
import { horizonScale, PILL_GAP } from './stage';

/** A pill more than this many widths away would not be taken for a site's own. */
const ALONE_WIDTHS = 1.5;

/** A pill that was squeezed out comes back only with this much room to spare, so that waves do not blink it. */
const SPARE_TO_RETURN = 32;

type Placed<P> = Pick<Scene<P>, 'markers' | 'squeezedOut'>;

class MarkerList<P> {
  readonly markers: Marker<P>[] = [];
  readonly squeezedOut: P[] = [];
  private readonly footAt;
  private readonly topOf;

  constructor(
    private readonly stage: Stage,
    private readonly framing: Framing,
    private readonly before: Placed<P>,
  ) {
    this.footAt = horizonScale(stage, framing.horizon);
    this.topOf = rowScale(stage, framing.horizon, framing.rowCount);
  }

  /** Gives a sighting its pill, and says whether there was room. */
  place({ site, distanceM, inSight, offDeg }: Ahead<P>, row = -1): boolean {
    const property = row >= 0 && site.matches[0];
    if (!property || this.markers.length === MAX_MARKERS) {
      return false;
    }
    const foot = this.footAt(offDeg);
    const marker = {
      property,
      distanceM,
      inSight,
      foot,
      row,
      left: foot.x - this.stage.pill.width / 2,
      top: this.topOf(row),
      folded: site.matches.slice(1),
    };
    const left = findLeft(marker, this.markers, this.stage, PILL_GAP);
    if (left !== null && this.mayReturn(marker, left)) {
      marker.left = left;
      this.markers.push(marker);
      return true;
    }
    const { markers, squeezedOut } = this.before;
    if (
      squeezedOut.includes(property) ||
      markers.some(old => old.property === property)
    ) {
      this.squeezedOut.push(property);
    }
    return false;
  }

  private mayReturn(marker: Marker<P>, left: number): boolean {
    return (
      Math.abs(left - marker.left) <= 2 * PILL_GAP ||
      !this.before.squeezedOut.includes(marker.property) ||
      findLeft(marker, this.markers, this.stage, SPARE_TO_RETURN) !== null
    );
  }

  fold(each: Ahead<P>, hasRow: boolean): void {
    const { x } = this.footAt(each.offDeg);
    const host = hostFor(this.markers, x, each.inSight, this.stage);
    const isAlone =
      !host ||
      (each.inSight && !host.inSight) ||
      Math.abs(host.foot.x - x) > this.stage.pill.width * ALONE_WIDTHS;
    // Pills beyond the edge can crowd out a lone one, which then borrows the top row.
    if (hasRow || !isAlone || !this.place(each, this.framing.rowCount - 1)) {
      for (const property of each.site.matches) {
        host?.folded.push(property);
      }
    }
  }
}

/** `inView` comes by priority. */
export function placeMarkers<P>(
  inView: readonly Ahead<P>[],
  rows: Rows,
  framing: Framing,
  before: Placed<P>,
): Placed<P> {
  const { stage } = framing;
  const list = new MarkerList<P>(stage, framing, before);
  const innerDeg = (stage.hfovDeg / 2) * (1 - stage.pill.width / stage.width);
  for (const inSight of [true, false]) {
    // A pill at an edge goes second, so that it slides into free room and pushes no other aside.
    const atEdge: Ahead<P>[] = [];
    const crowdedOut: Ahead<P>[] = [];
    for (const each of inView) {
      if (each.inSight !== inSight) {
        continue;
      }
      const row = rows.get(each.site);
      if (row !== undefined && Math.abs(each.offDeg) > innerDeg) {
        atEdge.push(each);
      } else if (!list.place(each, row)) {
        crowdedOut.push(each);
      }
    }
    for (const each of atEdge) {
      if (!list.place(each, rows.get(each.site))) {
        crowdedOut.push(each);
      }
    }
    crowdedOut.forEach(each => list.fold(each, rows.has(each.site)));
  }
  return list;
}
