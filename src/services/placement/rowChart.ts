/** Which rows are taken at each bearing, all the way around the boat. */
/* eslint-disable no-bitwise -- A set of rows is a bit mask, lowest row first. */
import type { Site } from './neighborhood';

type RowSet = number;
export const ANY_ROW: RowSet = -1;

/** What a pill asks of its neighbors. */
export interface Demand {
  /** Pills closer in bearing than this need different rows. */
  spanDeg: number;
  /** A neighbor this many times nearer must be lower, and one as much farther, higher. */
  orderRatio: number;
}

interface Seat {
  site: Site;
  row: number;
}

export const hasRow = (rows: RowSet, row: number) =>
  row >= 0 && (rows & (1 << row)) !== 0;

export function closestRow(rows: RowSet, wanted: number): number | null {
  for (let away = 0; rows !== 0; away++) {
    if (hasRow(rows, wanted - away)) {
      return wanted - away;
    }
    if (hasRow(rows, wanted + away)) {
      return wanted + away;
    }
  }
  return null;
}

export class RowChart {
  /** Each sector lists the seats in it and in the two beside it. */
  private readonly sectors: Seat[][];

  constructor(
    private readonly rowCount: number,
    widestSpanDeg: number,
  ) {
    const length = Math.max(1, Math.floor(360 / widestSpanDeg));
    this.sectors = Array.from({ length }, () => []);
  }

  take(site: Site): void {
    if (site.row !== null) {
      const seat = { site, row: site.row };
      for (let side = -1; side <= 1; side++) {
        this.sector(site, side).push(seat);
      }
    }
  }

  openRows(
    site: Site,
    { spanDeg, orderRatio }: Demand,
    among = ANY_ROW,
  ): RowSet {
    let open = among & ((1 << this.rowCount) - 1);
    for (const { site: other, row } of this.sector(site, 0)) {
      const apart = Math.abs(other.bearingDeg - site.bearingDeg);
      if (other === site || Math.min(apart, 360 - apart) >= spanDeg) {
        continue;
      }
      const below =
        other.distanceM * orderRatio < site.distanceM ? 0 : (1 << row) - 1;
      const above =
        site.distanceM * orderRatio < other.distanceM
          ? 0
          : ANY_ROW << (row + 1);
      open &= below | above;
      if (open === 0) {
        break;
      }
    }
    return open;
  }

  private sector({ bearingDeg }: Site, side: number): Seat[] {
    const { length } = this.sectors;
    return (
      this.sectors[
        (Math.floor((bearingDeg / 360 + 2) * length) + side) % length
      ] ?? []
    );
  }
}
