/** Joins the rotation sensor's quick attitude with the compass library's accuracy and north. */
import { Platform } from 'react-native';
import { DECLINATION_DEG } from '../../constants/lake';
import { clamp, compassDeg, signedDeg } from '../../services/geometry';
import type { CompassReading } from '../../types/sensors';
import { cameraAttitude, type Rotation } from './attitude';

/** As the patched library sends it: magnetic, with degrees on iOS and a status on Android. */
export interface LibraryHeading {
  heading: number;
  accuracy: number;
}

/** Estimates for Android's statuses: unreliable, low, medium and high. */
const ANDROID_ACCURACY_DEG = [null, 40, 20, 10];
/** A source that has been silent this long is taken to be missing. */
const MISSING_MS = 1000;
/** Slow enough that the library's jitter and lag do not show. */
const PULL_MS = 5000;
/** A pull toward a disturbed heading would outlast the disturbance. */
const GOOD_ACCURACY_DEG = 15;
const NEAR_LEVEL_DEG = 20;

function accuracyDegOf({ heading, accuracy }: LibraryHeading): number | null {
  if (Platform.OS === 'android') {
    return ANDROID_ACCURACY_DEG[accuracy] ?? null;
  }
  return accuracy < 0 || heading < 0 ? null : accuracy;
}

const toTrue = (magneticDeg: number) =>
  compassDeg(magneticDeg + DECLINATION_DEG);

export class HeadingFusion {
  private library: {
    magneticDeg: number;
    accuracyDeg: number | null;
    /** What the rotation sensor said at the time. */
    rotationDeg?: number;
  } | null = null;
  private firstRotationAt: number | null = null;
  private lastRotationAt = -Infinity;
  private pullDeg = 0;

  /** Gives a reading only while no rotation sensor is reporting. */
  addHeading(heading: LibraryHeading, now: number): CompassReading | null {
    const accuracyDeg = accuracyDegOf(heading);
    this.library = { magneticDeg: heading.heading, accuracyDeg };
    return now - this.lastRotationAt < MISSING_MS || heading.heading < 0
      ? null
      : {
          headingDeg: toTrue(heading.heading),
          accuracyDeg,
          pitchDeg: 0,
          rollDeg: 0,
          takenAt: now,
        };
  }

  addRotation(rotation: Rotation, now: number): CompassReading | null {
    const attitude = cameraAttitude(rotation);
    if (!attitude) {
      return null;
    }
    const { library } = this;
    const { magneticDeg, pitchDeg, rollDeg } = attitude;
    const elapsedMs = clamp(now - this.lastRotationAt, 0, MISSING_MS);
    this.lastRotationAt = now;
    this.firstRotationAt ??= now;
    if (!library && now - this.firstRotationAt < MISSING_MS) {
      // A reading with no accuracy yet would flash the calibrate banner.
      return null;
    }

    // In a fast vehicle the iOS motion sensor's north drifts, and Core Location's does not.
    const nearLevel =
      Math.max(Math.abs(pitchDeg), Math.abs(rollDeg)) < NEAR_LEVEL_DEG;
    if (
      Platform.OS === 'ios' &&
      nearLevel &&
      library &&
      (library.accuracyDeg ?? Infinity) <= GOOD_ACCURACY_DEG
    ) {
      library.rotationDeg ??= magneticDeg;
      const miss = signedDeg(
        library.magneticDeg - library.rotationDeg - this.pullDeg,
      );
      this.pullDeg += (miss * elapsedMs) / PULL_MS;
    }
    const accuracyDeg = library?.accuracyDeg ?? null;
    return {
      headingDeg: toTrue(magneticDeg + this.pullDeg),
      accuracyDeg,
      pitchDeg,
      rollDeg,
      takenAt: now,
    };
  }
}
