/** Which rows are taken at each bearing, all the way around the boat. */
/* eslint-disable no-bitwise -- A set of rows is a bit mask, lowest row first. */
import { fitsBeneath, type Sighting } from './sighting';

type RowSet = number;

/** The rows from `lowest` up to, but without, `count`. */
export const rowsFrom = (lowest: number, count: number): RowSet =>
  ((1 << count) - 1) & (-1 << lowest);

/** What a pill asks of its neighbors. */
export interface Demand {
  /** Pills closer in bearing than this need different rows. */
  spanDeg: number;
  /** A neighbor this many times nearer must be lower, and one as much farther, higher. */
  orderRatio: number;
}

interface Entry {
  sighting: Sighting;
  row: number;
}

export const hasRow = (rows: RowSet, row: number) =>
  row >= 0 && (rows & (1 << row)) !== 0;

export function closestRow(rows: RowSet, wanted: number): number | undefined {
  for (let away = 0; rows !== 0; away++) {
    if (hasRow(rows, wanted - away)) {
      return wanted - away;
    }
    if (hasRow(rows, wanted + away)) {
      return wanted + away;
    }
  }
  return undefined;
}

export class RowChart {
  /** Each sector lists the entries in it and in the two beside it. */
  private readonly sectors: Entry[][];

  constructor(widestSpanDeg: number) {
    const length = Math.max(1, Math.floor(360 / widestSpanDeg));
    this.sectors = Array.from({ length }, () => []);
  }

  take(sighting: Sighting, row: number): void {
    const entry = { sighting, row };
    for (let side = -1; side <= 1; side++) {
      this.sector(sighting, side).push(entry);
    }
  }

  openRows(
    sighting: Sighting,
    { spanDeg, orderRatio }: Demand,
    among: RowSet,
  ): RowSet {
    let open = among;
    for (const { sighting: other, row } of this.sector(sighting, 0)) {
      const apart = Math.abs(other.bearingDeg - sighting.bearingDeg);
      if (other === sighting || (apart >= spanDeg && apart <= 360 - spanDeg)) {
        continue;
      }
      const below = fitsBeneath(sighting, other, orderRatio)
        ? (1 << row) - 1
        : 0;
      const above = fitsBeneath(other, sighting, orderRatio) ? -2 << row : 0;
      open &= below | above;
      if (open === 0) {
        break;
      }
    }
    return open;
  }

  private sector({ bearingDeg }: Sighting, side: number): Entry[] {
    const { length } = this.sectors;
    return (
      this.sectors[
        (Math.floor((bearingDeg / 360 + 2) * length) + side) % length
      ] ?? []
    );
  }
}
