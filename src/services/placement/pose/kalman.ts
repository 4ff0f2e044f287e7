/** A Kalman filter's two steps, for a place and a velocity. */
import type { LatLon } from '../../../types/geo';
import { plus, shifted, type EastNorth } from '../../geometry';

export interface Estimate {
  place: LatLon;
  velocity: EastNorth;
  /** The estimate's covariance, which is the same for both axes. */
  placeVariance: number;
  velocityVariance: number;
  covariance: number;
}

/** `maneuverMps` is how much the velocity may change in a second, as a deviation. */
export function predict(
  estimate: Estimate,
  seconds: number,
  maneuverMps: number,
): Estimate {
  const drift = maneuverMps ** 2 * seconds;
  const { velocity, velocityVariance, covariance } = estimate;
  return {
    place: shifted(estimate.place, velocity, seconds),
    velocity,
    placeVariance:
      estimate.placeVariance +
      2 * covariance * seconds +
      (velocityVariance + drift / 3) * seconds ** 2,
    covariance: covariance + (velocityVariance + drift / 2) * seconds,
    velocityVariance: velocityVariance + drift,
  };
}

/** Weighs in one measurement that missed the estimate by `miss`. */
export function correct(
  estimate: Estimate,
  measured: 'place' | 'velocity',
  miss: EastNorth,
  deviation: number,
): Estimate {
  const { placeVariance, velocityVariance, covariance } = estimate;
  const ofPlace = measured === 'place';
  const withPlace = ofPlace ? placeVariance : covariance;
  const withVelocity = ofPlace ? covariance : velocityVariance;
  const spread = (ofPlace ? withPlace : withVelocity) + deviation ** 2;
  return {
    place: shifted(estimate.place, miss, withPlace / spread),
    velocity: plus(estimate.velocity, miss, withVelocity / spread),
    placeVariance: placeVariance - withPlace ** 2 / spread,
    covariance: covariance - (withPlace * withVelocity) / spread,
    velocityVariance: velocityVariance - withVelocity ** 2 / spread,
  };
}
