/**
 * Gives rows to the sightings all around the boat. It goes by bearing and not by
 * screen position, so that turning the phone changes nothing.
 */
import { RANGE_M } from '../../../constants/spotter';
import { clamp } from '../../geometry';
import { findNearestInView, NEAREST_COUNT } from './nearestInView';
import {
  closestRow,
  hasRow,
  RowChart,
  rowsFrom,
  type Demand,
} from './rowChart';
import { REORDER_RATIO, type Sighting } from './sighting';
import type { Site } from './sites';

/** A new pill asks for a little more room than it needs, so that it lasts. */
const CLEARANCE = 1.1;
/** Distances this close count as equal when a stack has no other room. */
const TIE_RATIO = 1.15;
/** The middle of the view, where people put what they are asking about. */
const ATTENDED_SHARE = 0.8;
/** How far a lake house's roof rises above a boater's eye. */
const ROOF_M = 9;

/** The room for pills, in angles. Heights are slopes: meters of rise for each meter of distance. */
export interface Grid {
  rowCount: number;
  hfovDeg: number;
  /** What a pill and its gap cover. */
  spanDeg: number;
  rowHeight: number;
  /** What is always left clear beneath the lowest row. */
  shoreHeight: number;
}

/** Each site's row, counted from the lowest. A site with no room has none. */
export type Rows = ReadonlyMap<Site, number>;

/** A pill clears its own roof, and a hidden one keeps away from other people's. */
function lowestRow({ inSight, distanceM }: Sighting, grid: Grid): number {
  const row = inSight
    ? Math.ceil((ROOF_M / distanceM - grid.shoreHeight) / grid.rowHeight)
    : Math.floor(grid.rowCount / 2);
  return clamp(row, 0, grid.rowCount - 1);
}

/** Where a lone pill sits: higher with distance, leaving room for a stack above. */
function homeRow({ distanceM }: Sighting, { rowCount }: Grid): number {
  const bands = Math.max(rowCount - NEAREST_COUNT, Math.min(rowCount, 2));
  return Math.min(
    bands - 1,
    Math.floor(Math.sqrt(distanceM / RANGE_M) * bands),
  );
}

/** `sightings` come by priority. Each keeps its row from `before` if it can. */
export function stack(
  sightings: readonly Sighting[],
  grid: Grid,
  before: Rows,
): Rows {
  const toStay: Demand = {
    spanDeg: grid.spanDeg,
    orderRatio: REORDER_RATIO,
  };
  const inOrder: Demand = { spanDeg: grid.spanDeg * CLEARANCE, orderRatio: 1 };
  const asTie: Demand = { ...inOrder, orderRatio: TIE_RATIO };
  const chart = new RowChart(inOrder.spanDeg);
  const rows = new Map<Site, number>();
  const allowed = (sighting: Sighting) =>
    rowsFrom(lowestRow(sighting, grid), grid.rowCount);

  function keptRow(sighting: Sighting) {
    const row = before.get(sighting.site);
    return row !== undefined &&
      hasRow(chart.openRows(sighting, toStay, allowed(sighting)), row)
      ? row
      : undefined;
  }

  function newRow(sighting: Sighting, among = allowed(sighting)) {
    const tied = chart.openRows(sighting, asTie, among);
    return tied === 0
      ? undefined
      : closestRow(
          chart.openRows(sighting, inOrder, tied) || tied,
          before.get(sighting.site) ?? homeRow(sighting, grid),
        );
  }

  function assign(
    queue: Iterable<Sighting>,
    rowFor: (sighting: Sighting) => number | undefined,
  ) {
    for (const sighting of queue) {
      const row = rowFor(sighting);
      if (row !== undefined) {
        rows.set(sighting.site, row);
        chart.take(sighting, row);
      }
    }
  }

  // A lesser pill that loses its row folds away, and starts no chain of moves.
  function assignLesser(queue: Sighting[]) {
    const settled: Sighting[] = [];
    const waiting: Sighting[] = [];
    queue.forEach(each =>
      (before.has(each.site) ? settled : waiting).push(each),
    );
    assign(settled, keptRow);
    assign(waiting, newRow);
  }

  const inSight = sightings.filter(each => each.inSight);
  const standing = new RowChart(inOrder.spanDeg);
  for (const each of inSight) {
    const row = before.get(each.site);
    if (row !== undefined) {
      standing.take(each, row);
    }
  }

  // The nearest take a standing pill's row only when no other is free.
  const nearest = findNearestInView(inSight, grid.hfovDeg * ATTENDED_SHARE);
  assign(
    nearest,
    each =>
      keptRow(each) ??
      newRow(each, standing.openRows(each, toStay, allowed(each))) ??
      newRow(each),
  );
  assignLesser(inSight.filter(each => !nearest.has(each)));
  assignLesser(sightings.slice(inSight.length));
  return rows;
}
