/**
 * Gives rows to the sites all around the boat. It goes by bearing and not by
 * screen position, so that turning the phone changes nothing.
 */
import { RANGE_M } from '../../constants/spotter';
import type { Stage } from '../../types/placement';
import { RADIANS, type EastNorth } from '../geometry';
import { findForemost, FOREMOST } from './foremost';
import type { Site } from './neighborhood';
import { ANY_ROW, closestRow, hasRow, RowChart, type Demand } from './rowChart';
import { pillSpanDeg } from './stage';

/** A new pill asks for a little more room than it needs, so that it lasts. */
const CLEARANCE = 1.1;
/** Distances this close count as equal when a stack has no other room. */
const TIE_RATIO = 1.15;
/** A showing pill gives up its row once it is this far out of order. */
export const REORDER_RATIO = 1.25;
/** The middle of the view, where people put what they are asking about. */
const ATTENDED_SHARE = 0.8;

/** Where a lone pill sits: higher with distance, leaving room for a stack above. */
function homeRow({ distanceM }: Site, rows: number): number {
  const bands = Math.max(rows - FOREMOST, Math.min(rows, 2));
  return Math.min(
    bands - 1,
    Math.floor(Math.sqrt(distanceM / RANGE_M) * bands),
  );
}

/** Measures `sites`, sorts them nearest first and sets their rows. Those `showing` stay put if they can. */
export function stackSites(
  sites: Site[],
  boat: EastNorth,
  stage: Stage,
  showing: ReadonlySet<Site>,
): void {
  const rows = stage.rowTops.length;
  const spanDeg = pillSpanDeg(stage);
  const toStay: Demand = { spanDeg, orderRatio: REORDER_RATIO };
  const inOrder: Demand = { spanDeg: spanDeg * CLEARANCE, orderRatio: 1 };
  const asTie: Demand = { ...inOrder, orderRatio: TIE_RATIO };
  const before = new RowChart(rows, inOrder.spanDeg);
  const chart = new RowChart(rows, inOrder.spanDeg);

  function findRow(site: Site, among = ANY_ROW) {
    const tied = chart.openRows(site, asTie, among);
    return tied === 0
      ? null
      : closestRow(
          chart.openRows(site, inOrder, tied) || tied,
          site.row ?? homeRow(site, rows),
        );
  }

  function seat(queue: Site[], otherwise: (site: Site) => number | null) {
    for (const site of queue) {
      if (
        site.row === null ||
        !hasRow(chart.openRows(site, toStay), site.row)
      ) {
        site.row = otherwise(site);
      }
      chart.take(site);
    }
  }

  for (const site of sites) {
    const east = site.east - boat.east;
    const north = site.north - boat.north;
    site.distanceM = Math.sqrt(east * east + north * north);
    site.bearingDeg = Math.atan2(east, north) / RADIANS;
    if (site.row !== null && (site.row >= rows || !showing.has(site))) {
      site.row = null;
    }
    before.take(site);
  }
  sites.sort((a, b) => a.distanceM - b.distanceM);

  const foremost = findForemost(sites, stage.hfovDeg * ATTENDED_SHARE);
  const others = sites.filter(site => !foremost.has(site));
  const settled = others.filter(site => site.row !== null);
  const waiting = others.filter(site => site.row === null);

  // The foremost take a showing pill's row only when no other is free.
  seat(
    [...foremost],
    site => findRow(site, before.openRows(site, toStay)) ?? findRow(site),
  );
  // A lesser pill that loses its row folds away, and starts no chain of moves.
  seat(settled, () => null);
  seat(waiting, findRow);
}
