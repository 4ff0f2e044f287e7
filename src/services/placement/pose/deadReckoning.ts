/** Where the boat is between fixes, and how far off that may be. */
import {
  WEAK_FIX_ACCURACY_M,
  WEAK_FIX_AGE_MS,
} from '../../../constants/spotter';
import type { LatLon } from '../../../types/geo';
import type { Position } from '../../../types/pose';
import {
  directionOf,
  lengthOf,
  shifted,
  toPlane,
  type EastNorth,
} from '../../geometry';
import { bestEstimate, type Track } from './track';

/** Long enough to pass under a bridge. After that the course is a guess. */
export const COAST_MS = 5000;
/** A fix each second, with its delay. An older one leaves the boat unwatched. */
const DUE_MS = 1500;
/** How a boat gathers way, taken gently. */
const GAIN = { mps2: 0.5, mostMps: 10 };
/** Most of a correction is eased in before the next fix brings another. */
const EASE_MS = 300;
/** Easing in more than this would sweep labels across other houses. */
const LARGEST_EASE_M = 50;
/** Below this, a receiver's noise swings the course. */
const UNDER_WAY_MPS = 2;

export interface Reckoning {
  track: Track;
  place: LatLon;
  velocity: EastNorth;
  coastMs: number;
  /** From the track to the place that was showing at `adoptedAt`. */
  offset: EastNorth;
  adoptedAt: number;
  startedAt: number;
}

/** Takes up a track, easing over to it from the position that is showing. */
export function reckonFrom(
  track: Track,
  shown: Position | null,
  now: number,
): Reckoning {
  const fresh: Reckoning = {
    track,
    ...bestEstimate(track),
    // A cached fix says nothing about the boat's present motion.
    coastMs: now - track.fix.takenAt > COAST_MS ? 0 : COAST_MS,
    offset: { east: 0, north: 0 },
    adoptedAt: now,
    startedAt: now,
  };
  const offset = shown && toPlane(positionAt(fresh, now), shown);
  return offset && lengthOf(offset) <= LARGEST_EASE_M
    ? { ...fresh, offset, startedAt: shown.startedAt }
    : fresh;
}

/** At worst, an unwatched boat turned back while its position coasted on, and sped up. */
function driftM(
  speedMps: number,
  unwatchedMs: number,
  coastMs: number,
): number {
  const seconds = Math.max(0, unwatchedMs) / 1000;
  const gainedMps = Math.min(GAIN.mostMps, (GAIN.mps2 * seconds) / 2);
  return (
    speedMps * Math.min(seconds, coastMs / 1000) +
    (speedMps + gainedMps) * seconds
  );
}

export function positionAt(reckoning: Reckoning, at: number): Position {
  const { track, velocity, coastMs, adoptedAt } = reckoning;
  const ageMs = at - track.fix.takenAt;
  const { lat, lon } = shifted(
    shifted(reckoning.place, velocity, Math.min(ageMs, coastMs) / 1000),
    reckoning.offset,
    Math.exp(Math.min(0, adoptedAt - at) / EASE_MS),
  );

  const speedMps = lengthOf(velocity);
  const stale = ageMs > WEAK_FIX_AGE_MS;
  return {
    lat,
    lon,
    accuracyM: track.fix.accuracyM + driftM(speedMps, ageMs - DUE_MS, coastMs),
    stale,
    weak: stale || track.fix.accuracyM > WEAK_FIX_ACCURACY_M,
    courseDeg: speedMps < UNDER_WAY_MPS ? null : directionOf(velocity),
    startedAt: reckoning.startedAt,
  };
}
