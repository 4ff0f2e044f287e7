/** The first stage: readings in, and out comes where the phone is and where it points. */
import { POOR_COMPASS_DEG, REFRESH_MS } from '../../../constants/spotter';
import type { LatLon } from '../../../types/geo';
import type { Attitude, Position } from '../../../types/pose';
import type { CompassReading } from '../../../types/sensors';
import { clamp, compassDeg, signedDeg } from '../../geometry';
import { Alignment } from './alignment';
import { AttitudeTracker } from './attitudeTracker';
import { CompassAccuracy } from './compassAccuracy';
import { PositionTracker } from './positionTracker';

/** Labels belong on the camera's picture, which is this old when it shows. */
const PICTURE_DELAY_MS = 40;
/** What the picture will show when a refresh's glide ends. */
const LEAD_MS = REFRESH_MS - PICTURE_DELAY_MS;
/** A reading describes the middle of its sensor's period. */
const SENSOR_DELAY_MS = 10;
/** A reading that claims to be older was stamped by some other clock. */
const OLDEST_READING_MS = 2000;
const LARGEST_CORRECTION_DEG = 45;
/** An unknown accuracy counts as this. */
const WORST_ACCURACY_DEG = 45;
/** What iOS reports in place of a heading. */
const NO_HEADING = -1;

/** Phones that claim 10° are off by about 4°. */
const deviationOf = (accuracyDeg: number) =>
  0.4 * Math.min(accuracyDeg, WORST_ACCURACY_DEG);

export class PoseTracker {
  private angles: AttitudeTracker | null = null;
  private interrupted = false;
  private readonly accuracy = new CompassAccuracy();
  private alignment = new Alignment();
  private fixedPosition: Position | null = null;

  /** Fixes go straight to `gps`, which other screens may share. */
  constructor(readonly gps = new PositionTracker()) {}

  /** Holds the position at one place or, with null, follows the GPS. An Align does not carry over. */
  setFixedPosition(place: LatLon | null): void {
    this.fixedPosition = place && {
      lat: place.lat,
      lon: place.lon,
      accuracyM: 0,
      stale: false,
      weak: false,
      courseDeg: null,
      startedAt: -Infinity,
    };
    this.resetAlignment();
  }

  addCompassReading(reading: CompassReading, now: number): void {
    const { headingDeg, pitchDeg, rollDeg, accuracyDeg, takenAt } = reading;
    if (!((accuracyDeg ?? 0) >= 0)) {
      this.accuracy.revoke();
      return;
    }
    if (
      headingDeg === NO_HEADING ||
      !Number.isFinite(headingDeg + pitchDeg + rollDeg)
    ) {
      return;
    }
    const at =
      takenAt <= now && now - takenAt <= OLDEST_READING_MS ? takenAt : now;
    this.accuracy.add(reading, at);
    if (this.angles && !this.interrupted) {
      this.angles.add(reading, at);
    } else {
      this.angles = new AttitudeTracker(reading, at);
      this.interrupted = false;
    }
  }

  /** The compass was switched off. Its last heading stands, in doubt, until it reports again. */
  interruptCompass(): void {
    this.interrupted = true;
    this.accuracy.revoke();
  }

  /** The user says that the camera truly points at `headingDeg`. */
  alignTo(headingDeg: number, now: number): void {
    const sensed = this.sense(now);
    if (sensed) {
      this.alignment = this.alignment.with({
        headingDeg: sensed.headingDeg,
        correctionDeg: clamp(
          signedDeg(headingDeg - sensed.headingDeg),
          -LARGEST_CORRECTION_DEG,
          LARGEST_CORRECTION_DEG,
        ),
        deviationDeg: deviationOf(this.accuracy.read(now, null)),
        at: now,
      });
    }
  }

  resetAlignment(): void {
    this.alignment = new Alignment();
  }

  read(now: number): { position: Position | null; attitude: Attitude | null } {
    const position = this.fixedPosition ?? this.gps.read(now + LEAD_MS);
    const sensed = this.sense(now);
    if (!sensed) {
      return { position, attitude: null };
    }
    const accuracyDeg = this.accuracy.read(now, position && position.courseDeg);
    const { correctionDeg, deviationDeg } = this.alignment.read(
      sensed.headingDeg,
      deviationOf(accuracyDeg),
      now,
    );
    return {
      position,
      attitude: {
        headingDeg: compassDeg(sensed.headingDeg + correctionDeg),
        pitchDeg: sensed.pitchDeg,
        rollDeg: sensed.rollDeg,
        correctionDeg,
        deviationDeg,
        poor: accuracyDeg > POOR_COMPASS_DEG,
        stale: this.interrupted,
        startedAt: sensed.startedAt,
      },
    };
  }

  private sense(now: number) {
    return this.angles?.read(now, LEAD_MS + SENSOR_DELAY_MS);
  }
}
