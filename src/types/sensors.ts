/** What the sensors report. All of it stays in memory. */
import type { LatLon } from './geo';

export interface CompassReading {
  /** Where the back camera points, clockwise from true north. */
  headingDeg: number;
  /** Null when the phone cannot vouch for the heading. */
  accuracyDeg: number | null;
  /** The camera's elevation: 0 at the horizon, positive toward the sky. */
  pitchDeg: number;
  /** 0 when upright, positive when the phone's right edge dips. */
  rollDeg: number;
  /** When it was sensed, by `clock.now()`. A busy thread delivers it later. */
  takenAt: number;
}

export interface Fix extends LatLon {
  /** When the receiver says that it was measured. Its clock can be wrong, and a cached fix old. */
  takenAt: number;
  accuracyM: number;
  speedMps: number | null;
  /** The direction of travel over ground, clockwise from true north. */
  courseDeg: number | null;
}

export interface CameraOptics {
  /** The angle that the lens covers along the picture's long side. */
  lensAngleDeg: number;
  /** The stream's short side over its long side, such as 3/4. */
  streamRatio: number;
}
