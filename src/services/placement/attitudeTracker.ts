/** Where the phone points, from compass readings that may be noisy, wild or absent. */
import type { CompassReading } from '../../types/sensors';
import { clamp, compassDeg, signedDeg } from '../geometry';
import { AngleFilter } from './angleFilter';

/** A hand cannot leave its path by this much between two readings. */
const WILD_DEG = 15;
const WILD_SCATTERS = 4;
/** A leap that no reading takes back within this time is real. */
const CONFIRM_MS = 200;

export interface Attitude extends CompassReading {
  /** Changes whenever the tracker begins afresh. */
  startedAt: number;
}

function startFilters(reading: CompassReading, startedAt: number) {
  return {
    startedAt,
    heading: new AngleFilter(reading.headingDeg, startedAt),
    pitch: new AngleFilter(reading.pitchDeg, startedAt),
    roll: new AngleFilter(reading.rollDeg, startedAt),
  };
}

function isWild(filter: AngleFilter, deg: number, at: number): boolean {
  const surprise = Math.abs(signedDeg(deg - filter.read(at, 0)));
  return surprise > WILD_DEG + WILD_SCATTERS * filter.scatter.deg;
}

export class AttitudeTracker {
  private filters: ReturnType<typeof startFilters> | null = null;
  private leap: { reading: CompassReading; since: number } | null = null;
  private accuracyDeg: number | null = null;
  private heardAt = -Infinity;

  add(reading: CompassReading, at: number): void {
    const { headingDeg, pitchDeg, rollDeg, accuracyDeg } = reading;
    const valid = [headingDeg, pitchDeg, rollDeg].every(Number.isFinite);
    if (!valid || at < this.heardAt) {
      return;
    }
    this.heardAt = at;
    this.accuracyDeg =
      accuracyDeg !== null && accuracyDeg >= 0 ? accuracyDeg : null;
    this.filters ??= startFilters(reading, at);

    const { heading, pitch, roll } = this.filters;
    if (
      isWild(heading, headingDeg, at) ||
      isWild(pitch, pitchDeg, at) ||
      isWild(roll, rollDeg, at)
    ) {
      this.leap = { reading, since: this.leap?.since ?? at };
      return;
    }
    this.leap = null;
    heading.add(headingDeg, at);
    pitch.add(pitchDeg, at);
    roll.add(rollDeg, at);
  }

  /** The attitude expected `aheadMs` after `now`, or null before any reading. */
  read(now: number, aheadMs: number): Attitude | null {
    if (this.leap && now - this.leap.since >= CONFIRM_MS) {
      this.filters = startFilters(this.leap.reading, this.heardAt);
      this.leap = null;
    }
    if (!this.filters) {
      return null;
    }
    const { heading, pitch, roll, startedAt } = this.filters;
    return {
      headingDeg: compassDeg(heading.read(now, aheadMs)),
      pitchDeg: clamp(pitch.read(now, aheadMs), -90, 90),
      rollDeg: signedDeg(roll.read(now, aheadMs)),
      accuracyDeg: this.accuracyDeg,
      startedAt,
    };
  }
}
