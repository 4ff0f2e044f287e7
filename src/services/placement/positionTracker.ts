/** Where the boat is at any moment, from fixes that come late, once a second or not at all. */
import type { LatLon } from '../../types/geo';
import type { Fix } from '../../types/sensors';
import { isUsableFix } from '../fixQuality';
import { toPlane, type EastNorth } from '../geometry';
import {
  carryForward,
  extendTrack,
  shifted,
  startTrack,
  type Track,
} from './track';

/** Long enough to pass under a bridge. After that the course is a guess. */
const COAST_MS = 5000;
/** A fix this old says nothing about the boat's present motion. */
const LONG_GAP_MS = 10_000;
/** Most of a correction is eased in before the next fix brings another. */
const EASE_MS = 500;
/** Easing in more than this would sweep labels across other houses. */
const LARGEST_EASE_M = 50;
/** This many outliers that agree with one another replace the track. */
const FIXES_TO_OVERRULE = 3;
/** No phone does better, whatever it claims. */
const BEST_ACCURACY_M = 3;

export interface Position {
  place: LatLon;
  /** Changes whenever the tracker begins afresh. */
  startedAt: number;
}

interface Course {
  track: Track;
  coastMs: number;
  /** From the track to the place that was showing when it was adopted. */
  offset: EastNorth;
  adoptedAt: number;
  startedAt: number;
}

function placeOn(
  { track, coastMs, offset, adoptedAt }: Course,
  at: number,
): LatLon {
  const carried = carryForward(track, Math.min(at - track.at, coastMs));
  return shifted(
    carried,
    offset,
    Math.exp(Math.min(0, adoptedAt - at) / EASE_MS),
  );
}

export class PositionTracker {
  /** The newest fix that was believed. */
  latest: Fix | null = null;
  private course: Course | null = null;
  private rival: { track: Track; fixes: number } | null = null;

  add(reported: Fix, now: number): void {
    const fix = {
      ...reported,
      takenAt: Math.min(reported.takenAt, now),
      accuracyM: Math.max(reported.accuracyM, BEST_ACCURACY_M),
    };
    const newest = (this.rival ?? this.course)?.track.at ?? -Infinity;
    if (!isUsableFix(reported) || fix.takenAt <= newest) {
      return;
    }
    if (this.course && fix.takenAt - this.course.track.at > LONG_GAP_MS) {
      this.course = null;
    }
    const track = this.course
      ? (extendTrack(this.course.track, fix) ?? this.overrule(fix))
      : startTrack(fix);
    if (track) {
      this.adopt(track, now);
      this.latest = fix;
      this.rival = null;
    }
  }

  read(at: number): Position | null {
    const { course } = this;
    return (
      course && { place: placeOn(course, at), startedAt: course.startedAt }
    );
  }

  private overrule(outlier: Fix): Track | null {
    const { rival } = this;
    const track = rival && extendTrack(rival.track, outlier);
    this.rival = track
      ? { track, fixes: rival.fixes + 1 }
      : { track: startTrack(outlier), fixes: 1 };
    return this.rival.fixes >= FIXES_TO_OVERRULE ? this.rival.track : null;
  }

  private adopt(track: Track, now: number): void {
    const shown = this.read(now);
    this.course = {
      track,
      coastMs: now - track.at > LONG_GAP_MS ? 0 : COAST_MS,
      offset: { east: 0, north: 0 },
      adoptedAt: now,
      startedAt: track.at,
    };
    if (shown) {
      const offset = toPlane(placeOn(this.course, now), shown.place);
      if (Math.hypot(offset.east, offset.north) <= LARGEST_EASE_M) {
        this.course = { ...this.course, offset, startedAt: shown.startedAt };
      }
    }
  }
}
