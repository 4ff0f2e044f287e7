/** What a phone makes of the truth: readings that are noisy and late. */
import type { Random } from '../../scripts/lib/random';
import { compassDeg, fromPlane } from '../../src/services/geometry';
import type { CompassReading, Fix } from '../../src/types/sensors';
import type { TruePose } from './boat';
import { compassErrorDeg, type CompassBias } from './compassError';

export const SAMPLE_MS = 20;
/** The camera's picture is this old when it shows. */
export const PICTURE_AGE_MS = 40;
const FIX_EVERY_MS = 1000;
const GPS_WANDER_M = 1.5;
const GPS_WANDER_KEPT = 0.98;

export interface SensorQuality {
  compassNoiseDeg: number;
  compassBias: CompassBias;
  compassAccuracyDeg: number;
  gpsLost: boolean;
  /** Precise location is off. */
  approximate: boolean;
}

/** As Android gives it: the nearest corner of a grid, with no motion. */
function coarseFix({ lat, lon }: TruePose, takenAt: number): Fix {
  const onGrid = (deg: number) => Math.round(deg * 50) / 50;
  return {
    lat: onGrid(lat),
    lon: onGrid(lon),
    takenAt,
    accuracyM: 2000,
    speedMps: null,
    courseDeg: null,
  };
}

export class Sensors {
  private previous: TruePose | null = null;
  private inFlight: { fix: Fix; arrivesAt: number } | null = null;
  private nextFixAt = -Infinity;
  private wander = { east: 0, north: 0 };

  constructor(private readonly random: Random) {}

  /** Call it every `SAMPLE_MS`. The compass runs one sample behind. */
  sample(pose: TruePose, now: number, quality: SensorQuality) {
    const { random, inFlight } = this;
    const { headingDeg, pitchDeg, rollDeg } = this.previous ?? pose;
    this.previous = pose;
    const compass: CompassReading = {
      headingDeg: compassDeg(
        headingDeg +
          compassErrorDeg(quality.compassBias, headingDeg) +
          random.normal(quality.compassNoiseDeg),
      ),
      accuracyDeg: quality.compassAccuracyDeg,
      pitchDeg: pitchDeg + random.normal(0.05),
      rollDeg: rollDeg + random.normal(0.05),
      takenAt: now,
    };

    const fix = inFlight && inFlight.arrivesAt <= now ? inFlight.fix : null;
    if (fix) {
      this.inFlight = null;
    }
    if (now >= this.nextFixAt && !quality.gpsLost) {
      this.nextFixAt = now + FIX_EVERY_MS;
      this.inFlight = {
        fix: quality.approximate
          ? coarseFix(pose, now)
          : this.measure(pose, now),
        arrivesAt: now + random.between(150, 450),
      };
    }
    return { compass, fix };
  }

  private measure(pose: TruePose, takenAt: number): Fix {
    const { normal } = this.random;
    const drift = (meters: number) =>
      meters * GPS_WANDER_KEPT +
      normal(GPS_WANDER_M * Math.sqrt(1 - GPS_WANDER_KEPT ** 2));
    this.wander = {
      east: drift(this.wander.east),
      north: drift(this.wander.north),
    };
    return {
      ...fromPlane(pose, {
        east: this.wander.east + normal(0.5),
        north: this.wander.north + normal(0.5),
      }),
      takenAt,
      accuracyM: 5,
      speedMps: Math.abs(pose.speedMps + normal(0.12)),
      courseDeg:
        pose.speedMps < 0.5
          ? null
          : compassDeg(pose.courseDeg + normal(7 / pose.speedMps)),
    };
  }
}
