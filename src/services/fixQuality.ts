import { WEAK_FIX_ACCURACY_M, WEAK_FIX_AGE_MS } from '../constants/spotter';
import type { Fix } from '../types/sensors';

export function isUsableFix({ lat, lon, accuracyM, takenAt }: Fix): boolean {
  return (
    [lat, lon, accuracyM, takenAt].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    accuracyM >= 0 &&
    // A receiver with nothing to say reports zeros.
    (lat !== 0 || lon !== 0)
  );
}

export function isWeakFix({ takenAt, accuracyM }: Fix, now: number): boolean {
  return now - takenAt > WEAK_FIX_AGE_MS || accuracyM > WEAK_FIX_ACCURACY_M;
}
