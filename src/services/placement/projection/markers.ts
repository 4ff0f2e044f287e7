/** Shows each pill in view whole, and folds every other rental into one. */
import { MAX_MARKERS } from '../../../constants/spotter';
import type { Marker, Scene, Stage } from '../../../types/placement';
import { clamp } from '../../geometry';
import { fitsBeneath, REORDER_RATIO } from '../layout/sighting';
import type { Rows } from '../layout/stacking';
import type { Ahead } from './culling';
import type { Framing } from './framing';
import { rowScale } from './rows';
import { horizonScale, PILL_GAP } from './stage';

/** A pill more than this many widths away would not be taken for a site's own. */
const ALONE_WIDTHS = 1.5;

/** A pill that was squeezed out comes back only with this much room to spare, so that waves do not blink it. */
const SPARE_TO_RETURN = 32;

type Placed<P> = Pick<Scene<P>, 'markers' | 'squeezedOut'>;

/** Where a pill can stand over its foot, on screen and `gap` clear of those `placed`. */
function findLeft(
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

/** The highest pill over `x` or, with none over it, the closest. One of its own kind comes first. */
function hostFor<P>(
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
    inView
      .filter(
        each =>
          each.inSight === inSight &&
          (Math.abs(each.offDeg) > innerDeg ||
            !list.place(each, rows.get(each.site))),
      )
      .filter(
        each =>
          Math.abs(each.offDeg) <= innerDeg ||
          !list.place(each, rows.get(each.site)),
      )
      .forEach(each => list.fold(each, rows.has(each.site)));
  }
  return list;
}
