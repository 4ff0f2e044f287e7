/** The truth: where the boat really is, and where a passenger's phone really points. */
import { LAKE_CENTER, PREVIEW_POINT } from '../../src/constants/lake';
import { clamp, compassDeg, fromPlane } from '../../src/services/geometry';
import type { LatLon } from '../../src/types/geo';
import type { Route } from './route';

const FIXED_PLACES = {
  cruising: null,
  preview: PREVIEW_POINT,
  farAway: { lat: 39.29, lon: -76.61 },
};
const ACCELERATION_MPS2 = 2;

export interface Sailing {
  place: keyof typeof FIXED_PLACES;
  speedMps: number;
  /** 0 is glass, and 1 a busy afternoon. */
  waves: number;
}

export interface TruePose extends LatLon {
  speedMps: number;
  courseDeg: number;
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

export class Boat {
  /** Where the passenger aims the phone: clockwise from the bow, and up from level. */
  aim = { turnDeg: 62, tiltDeg: 0 };
  private seconds = 0;
  private traveledM = 0;
  private speedMps: number | undefined;

  constructor(private readonly route: Route) {}

  sail(ms: number, { place, speedMps: throttle, waves }: Sailing): TruePose {
    const step = ms / 1000;
    const fixedPlace = FIXED_PLACES[place];
    const reach = ACCELERATION_MPS2 * step;
    this.speedMps ??= throttle;
    this.speedMps = fixedPlace
      ? 0
      : clamp(throttle, this.speedMps - reach, this.speedMps + reach);
    this.traveledM += this.speedMps * step;
    this.seconds += step;

    const { point, courseDeg } = this.route(this.traveledM);
    const { lat, lon } = fixedPlace ?? fromPlane(LAKE_CENTER, point);
    const swell = (deg: number, period: number) =>
      waves * deg * Math.sin((2 * Math.PI * this.seconds) / period);
    // The rougher the water, the less steady the hand.
    const tremor = (period: number) =>
      swell(0.15, 2.6 * period) + swell(0.08, period);
    return {
      lat,
      lon,
      speedMps: this.speedMps,
      courseDeg,
      headingDeg: compassDeg(
        courseDeg +
          this.aim.turnDeg +
          swell(1.6, 3.7) +
          swell(0.6, 1.6) +
          tremor(0.11),
      ),
      pitchDeg:
        this.aim.tiltDeg + swell(1.4, 2.9) + swell(0.4, 1.3) + tremor(0.13),
      rollDeg: swell(3, 3.3) + swell(0.8, 1.9) + tremor(0.12),
    };
  }
}
