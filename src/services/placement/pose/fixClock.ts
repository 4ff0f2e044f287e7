/**
 * Checks each fix's timestamp against its arrival. A receiver keeps its own
 * time, so an odd stamp means either a cached fix or two clocks that disagree.
 */
import type { Fix } from '../../../types/sensors';
import { isSameCoordinate } from '../../groupByCoordinate';
import { outranks } from './outranks';

const DELAY_MS = { usual: 250, longest: 1000 };
/** Cached fixes come all at once or far apart. New ones that keep coming are live. */
const RUN = { shortestMs: 500, longestGapMs: 10_000 };

export class FixClock {
  /** The current run of fixes with odd stamps. */
  private run: { since: number; fix: Fix; heardAt: number } | null = null;

  /** When the fix was really taken. */
  takenAt(fix: Fix, now: number): number {
    const delayMs = now - fix.takenAt;
    if (delayMs >= 0 && delayMs <= DELAY_MS.longest) {
      // A worse source may keep another clock.
      this.run = this.run && outranks(this.run.fix, fix) ? this.run : null;
      return fix.takenAt;
    }
    const { run } = this;
    const continues =
      run &&
      now - run.heardAt <= RUN.longestGapMs &&
      (fix.takenAt === run.fix.takenAt
        ? !isSameCoordinate(fix, run.fix)
        : fix.takenAt > run.fix.takenAt);
    this.run = { since: continues ? run.since : now, fix, heardAt: now };
    const isLive = delayMs < 0 || now - this.run.since >= RUN.shortestMs;
    return isLive ? now - DELAY_MS.usual : fix.takenAt;
  }
}
