/** Where the phone is, where it points, and how sure both are. */
import type { LatLon } from './geo';

export interface Position extends LatLon {
  /** The radius that the phone is within. It grows while the GPS is silent. */
  accuracyM: number;
  /** The newest fix is too old to pass for the present. */
  stale: boolean;
  /** The newest fix is stale or coarse. */
  weak: boolean;
  /** Null when the boat is too slow to have one. */
  courseDeg: number | null;
  /** Changes whenever the position leaps. */
  startedAt: number;
}

export interface Attitude {
  /** Align's correction is included. */
  headingDeg: number;
  pitchDeg: number;
  /** It counts whole turns, and so never jumps at ±180°. */
  rollDeg: number;
  correctionDeg: number;
  /** The standard deviation of the heading's error. */
  deviationDeg: number;
  /** The compass is too poor to trust, or has stopped. */
  poor: boolean;
  /** It is left from before the compass was last switched off. */
  stale: boolean;
  /** Changes whenever the attitude leaps. */
  startedAt: number;
}

export interface Pose {
  at: number;
  position: Position;
  attitude: Attitude;
}
