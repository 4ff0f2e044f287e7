/** Where the phone points, from compass readings that may be noisy, wild or bunched together. */
import type { CompassReading } from '../../../types/sensors';
import { clamp, compassDeg, signedDeg } from '../../geometry';
import { AngleFilter } from './angleFilter';

/** A hand cannot leave its path by this much between two readings. */
const WILD = { deg: 15, degPerMs: 0.2, deviations: 4 };
/** A leap that no reading takes back within this time is real. */
const CONFIRM_MS = 200;
/** No sensor reports this fast, so readings that seem to were queued. */
const QUEUED_MS = 2;

function startFilters(reading: CompassReading, startedAt: number) {
  return {
    startedAt,
    heading: new AngleFilter(reading.headingDeg, startedAt),
    pitch: new AngleFilter(reading.pitchDeg, startedAt),
    roll: new AngleFilter(reading.rollDeg, startedAt),
  };
}

function isWild(filter: AngleFilter, deg: number, at: number, ms: number) {
  return (
    Math.abs(signedDeg(deg - filter.read(at, 0))) >
    WILD.deg + WILD.degPerMs * ms + WILD.deviations * filter.noise.deg
  );
}

export class AttitudeTracker {
  private filters: ReturnType<typeof startFilters>;
  private leap: { reading: CompassReading; since: number } | null = null;
  private queue: CompassReading[] = [];
  private queuedAt: number;
  private filteredTo: number;

  constructor(first: CompassReading, at: number) {
    this.filters = startFilters(first, at);
    this.queuedAt = at;
    this.filteredTo = at;
  }

  add(reading: CompassReading, at: number): void {
    if (at < this.queuedAt) {
      return;
    }
    if (at - this.queuedAt >= QUEUED_MS) {
      this.flush();
    }
    this.queue.push(reading);
    this.queuedAt = at;
  }

  /** The angles expected `aheadMs` after `now`. */
  read(now: number, aheadMs: number) {
    this.flush();
    if (this.leap && now - this.leap.since >= CONFIRM_MS) {
      this.filters = startFilters(this.leap.reading, this.filteredTo);
      this.leap = null;
    }
    const { heading, pitch, roll, startedAt } = this.filters;
    return {
      headingDeg: compassDeg(heading.read(now, aheadMs)),
      pitchDeg: clamp(pitch.read(now, aheadMs), -90, 90),
      rollDeg: roll.read(now, aheadMs),
      startedAt,
    };
  }

  /** Readings that claim one moment are spread over the silence before them. */
  private flush(): void {
    const ms = (this.queuedAt - this.filteredTo) / this.queue.length;
    for (const reading of this.queue) {
      this.filteredTo += ms;
      this.filter(reading, this.filteredTo, ms);
    }
    this.queue = [];
  }

  private filter(reading: CompassReading, at: number, ms: number): void {
    const { heading, pitch, roll } = this.filters;
    if (
      isWild(heading, reading.headingDeg, at, ms) ||
      isWild(pitch, reading.pitchDeg, at, ms) ||
      isWild(roll, reading.rollDeg, at, ms)
    ) {
      this.leap = { reading, since: this.leap?.since ?? at };
      return;
    }
    this.leap = null;
    heading.add(reading.headingDeg, at);
    pitch.add(reading.pitchDeg, at);
    roll.add(reading.rollDeg, at);
  }
}
