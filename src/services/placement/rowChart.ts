/** Which rows are taken at each bearing, all the way around the boat. */
import { signedDeg } from '../geometry';
import type { Site } from './neighborhood';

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

export class RowChart {
  /** Each sector lists the seats in it and in the two beside it. */
  private readonly sectors: Seat[][];

  constructor(widestSpanDeg: number) {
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

  isOpen(site: Site, row: number, { spanDeg, orderRatio }: Demand): boolean {
    for (const { site: other, row: otherRow } of this.sector(site, 0)) {
      const clashes =
        otherRow === row ||
        (otherRow > row
          ? other.distanceM * orderRatio < site.distanceM
          : site.distanceM * orderRatio < other.distanceM);
      if (
        clashes &&
        other !== site &&
        Math.abs(signedDeg(other.bearingDeg - site.bearingDeg)) < spanDeg
      ) {
        return false;
      }
    }
    return true;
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
