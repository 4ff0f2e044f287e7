/** How far off the heading may be: what the compass claims, and more for as long as it is silent. */
import type { CompassReading } from '../../../types/sensors';
import { clamp, signedDeg } from '../../geometry';

/** A compass that reports only changes never sends a run of steps this fine. */
const STREAMING = { stepDeg: 0.4, steps: 8 };
/** A stream survives a stall this long. */
const STALL_MS = 1500;
/** How fast an unwatched phone is taken to turn. */
const DRIFT_DEG_PER_MS = 0.01;

export class CompassAccuracy {
  private claimedDeg = Infinity;
  private headingDeg = NaN;
  private heardAt = -Infinity;
  private fineSteps = 0;
  /** The boat's course when the compass was last heard. */
  private courseDeg: number | null = null;

  add({ headingDeg, accuracyDeg }: CompassReading, at: number): void {
    const stepDeg = Math.abs(signedDeg(headingDeg - this.headingDeg));
    // One late reading may be a stream's last. Several show a compass that rests.
    const evidence =
      at - this.heardAt > STALL_MS
        ? -STREAMING.steps / 2
        : Number(stepDeg < STREAMING.stepDeg);
    this.fineSteps = clamp(this.fineSteps + evidence, 0, 2 * STREAMING.steps);
    this.claimedDeg = accuracyDeg ?? Infinity;
    this.headingDeg = headingDeg;
    this.heardAt = at;
    this.courseDeg = null;
  }

  /** Nothing vouches for the heading until the next reading. */
  revoke(): void {
    this.claimedDeg = Infinity;
  }

  /** Silence is a fault in a compass that was streaming, or on a boat that has turned. */
  read(now: number, courseDeg: number | null): number {
    this.courseDeg ??= courseDeg;
    const turnedDeg = signedDeg((courseDeg ?? NaN) - (this.courseDeg ?? NaN));
    const silentMs =
      this.fineSteps < STREAMING.steps ? 0 : now - this.heardAt - STALL_MS;
    return (
      this.claimedDeg +
      Math.max(Math.abs(turnedDeg) || 0, silentMs * DRIFT_DEG_PER_MS)
    );
  }
}
