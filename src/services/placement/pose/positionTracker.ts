/** Decides which fixes to believe, of those that come late, wrong or from two sources. */
import type { Position } from '../../../types/pose';
import type { Fix } from '../../../types/sensors';
import {
  COAST_MS,
  positionAt,
  reckonFrom,
  type Reckoning,
} from './deadReckoning';
import { FixClock } from './fixClock';
import { outranks } from './outranks';
import { extendTrack, startTrack, type Track } from './track';

/** After this long, the old track says nothing about a new fix. */
const LONG_GAP_MS = 10_000;
/** This many outliers that agree with one another replace the track. */
const FIXES_TO_OVERRULE = 3;
/** Two sources can arrive this far out of order. */
const DISORDER_MS = 1000;
/** No phone does better, whatever it claims. */
const BEST_ACCURACY_M = 3;

function isUsable({ lat, lon, accuracyM, takenAt }: Fix): boolean {
  return (
    [lat, lon, accuracyM, takenAt].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    accuracyM >= 0 &&
    // A receiver with nothing to say reports zeros.
    (lat !== 0 || lon !== 0)
  );
}

export class PositionTracker {
  private readonly clock = new FixClock();
  private reckoning: Reckoning | null = null;
  /** The track of the latest run of outliers. */
  private rival: Track | null = null;
  private previous: Fix | null = null;
  /** When a better source last spoke after a worse one. */
  private outrankedAt = -Infinity;

  add(reported: Fix, now: number): void {
    if (!isUsable(reported)) {
      return;
    }
    const fix = {
      ...reported,
      takenAt: this.clock.takenAt(reported, now),
      accuracyM: Math.max(reported.accuracyM, BEST_ACCURACY_M),
    };
    if (this.previous && outranks(fix, this.previous)) {
      this.outrankedAt = fix.takenAt;
    }
    this.previous = fix;

    const track = this.reckoning
      ? this.judge(this.reckoning.track, fix)
      : startTrack(fix);
    if (track) {
      this.reckoning = reckonFrom(track, this.read(now), now);
      // Only a more accurate source's run outlasts an interruption.
      if (this.rival && this.rival.fix.accuracyM >= fix.accuracyM) {
        this.rival = null;
      }
    }
  }

  read(at: number): Position | null {
    return this.reckoning && positionAt(this.reckoning, at);
  }

  forget(): void {
    this.reckoning = null;
    this.rival = null;
    this.previous = null;
  }

  /** The track to follow after `fix`, or null if it is not believed. */
  private judge(track: Track, fix: Fix): Track | null {
    const gapMs = fix.takenAt - track.fix.takenAt;
    const isBetterSource = outranks(fix, track.fix) && gapMs > -DISORDER_MS;
    if (gapMs > LONG_GAP_MS || isBetterSource) {
      return startTrack(fix);
    }
    const isWorseSource =
      outranks(track.fix, fix) && fix.takenAt - this.outrankedAt < COAST_MS;
    if (gapMs <= 0 || isWorseSource) {
      return null;
    }
    return extendTrack(track, fix) ?? this.overrule(fix);
  }

  private overrule(outlier: Fix): Track | null {
    const { rival } = this;
    const gapMs = outlier.takenAt - (rival?.fix.takenAt ?? -Infinity);
    const continues = rival && gapMs > 0 && gapMs <= COAST_MS;
    this.rival =
      (continues && extendTrack(rival, outlier)) || startTrack(outlier);
    return this.rival.fixCount >= FIXES_TO_OVERRULE ? this.rival : null;
  }
}
