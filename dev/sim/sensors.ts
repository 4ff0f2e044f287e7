/** What a phone makes of the truth: readings that are noisy and late. */
import type { Random } from '../../scripts/lib/random';
import { compassDeg, fromPlane } from '../../src/services/geometry';
import type { CompassReading, Fix } from '../../src/types/sensors';
import type { TruePose } from './boat';

export const SAMPLE_MS = 20;
const FIX_EVERY_MS = 1000;
const GPS_WANDER_M = 1.5;
const GPS_WANDER_KEPT = 0.98;

export interface SensorQuality {
  compassNoiseDeg: number;
  compassBiasDeg: number;
  compassAccuracyDeg: number;
  gpsLost: boolean;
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
          quality.compassBiasDeg +
          random.normal(quality.compassNoiseDeg),
      ),
      accuracyDeg: quality.compassAccuracyDeg,
      pitchDeg: pitchDeg + random.normal(0.05),
      rollDeg: rollDeg + random.normal(0.05),
    };

    const fix = inFlight && inFlight.arrivesAt <= now ? inFlight.fix : null;
    if (fix) {
      this.inFlight = null;
    }
    if (now >= this.nextFixAt && !quality.gpsLost) {
      this.nextFixAt = now + FIX_EVERY_MS;
      this.inFlight = {
        fix: this.measure(pose, now),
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
