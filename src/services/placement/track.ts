/** A Kalman estimate of a boat's place and velocity, improved one fix at a time. */
import type { LatLon } from '../../types/geo';
import type { Fix } from '../../types/sensors';
import { along, fromPlane, toPlane, type EastNorth } from '../geometry';

/** How much a boat's velocity may change in a second, as a deviation in m/s. */
const MANEUVER_MPS = 1;
/** How far off a receiver's own speed and course are, likewise. */
const DOPPLER_MPS = 0.2;
/** Slower than this is a receiver's noise, and the boat lies still. */
const STILL_MPS = 0.5;
const FASTEST_MPS = 40;
/** A fix's stated accuracy is a radius of about two deviations. */
const DEVIATIONS_IN_ACCURACY = 2;
/** No boat leaves its track by this much: it would take nearly 1 g. */
const OUTLIER_DEVIATIONS = 8;

const AT_REST: EastNorth = { east: 0, north: 0 };

export interface Track {
  at: number;
  place: LatLon;
  velocity: EastNorth;
  /** The estimate's covariance, which is the same for both axes. */
  placeVariance: number;
  velocityVariance: number;
  covariance: number;
}

const plus = (a: EastNorth, b: EastNorth, times: number): EastNorth => ({
  east: a.east + b.east * times,
  north: a.north + b.north * times,
});

const squared = ({ east, north }: EastNorth) => east ** 2 + north ** 2;

export const shifted = (place: LatLon, by: EastNorth, times: number): LatLon =>
  fromPlane(place, plus(AT_REST, by, times));

const deviationOf = (fix: Fix) => fix.accuracyM / DEVIATIONS_IN_ACCURACY;

function velocityOf({ speedMps, courseDeg }: Fix): EastNorth | null {
  if (speedMps === null || !(speedMps >= 0 && speedMps <= FASTEST_MPS)) {
    return null;
  }
  if (speedMps < STILL_MPS) {
    return AT_REST;
  }
  const hasCourse = courseDeg !== null && courseDeg >= 0 && courseDeg <= 360;
  return hasCourse ? along(courseDeg, speedMps) : null;
}

function predict(track: Track, at: number): Track {
  const seconds = (at - track.at) / 1000;
  const drift = MANEUVER_MPS ** 2 * seconds;
  const { velocity, velocityVariance, covariance } = track;
  return {
    at,
    place: shifted(track.place, velocity, seconds),
    velocity,
    placeVariance:
      track.placeVariance +
      2 * covariance * seconds +
      (velocityVariance + drift / 3) * seconds ** 2,
    covariance: covariance + (velocityVariance + drift / 2) * seconds,
    velocityVariance: velocityVariance + drift,
  };
}

/** Weighs in one measurement that missed the track by `miss`, unless it is an outlier. */
function correct(
  track: Track,
  measured: 'place' | 'velocity',
  miss: EastNorth,
  deviation: number,
): Track | null {
  const ofPlace = measured === 'place';
  const withPlace = ofPlace ? track.placeVariance : track.covariance;
  const withVelocity = ofPlace ? track.covariance : track.velocityVariance;
  const spread = (ofPlace ? withPlace : withVelocity) + deviation ** 2;
  if (squared(miss) > OUTLIER_DEVIATIONS ** 2 * spread) {
    return null;
  }
  return {
    at: track.at,
    place: shifted(track.place, miss, withPlace / spread),
    velocity: plus(track.velocity, miss, withVelocity / spread),
    placeVariance: track.placeVariance - withPlace ** 2 / spread,
    covariance: track.covariance - (withPlace * withVelocity) / spread,
    velocityVariance: track.velocityVariance - withVelocity ** 2 / spread,
  };
}

export function startTrack(fix: Fix): Track {
  const velocity = velocityOf(fix);
  return {
    at: fix.takenAt,
    place: { lat: fix.lat, lon: fix.lon },
    velocity: velocity ?? AT_REST,
    placeVariance: deviationOf(fix) ** 2,
    velocityVariance:
      (velocity ? DOPPLER_MPS : FASTEST_MPS / OUTLIER_DEVIATIONS) ** 2,
    covariance: 0,
  };
}

/** The track after a later fix, or null when no boat could have made that move. */
export function extendTrack(track: Track, fix: Fix): Track | null {
  const expected = predict(track, fix.takenAt);
  const velocity = velocityOf(fix);
  const steered = velocity
    ? correct(
        expected,
        'velocity',
        plus(velocity, expected.velocity, -1),
        DOPPLER_MPS,
      )
    : expected;
  return (
    steered &&
    correct(steered, 'place', toPlane(steered.place, fix), deviationOf(fix))
  );
}

/** Where the track leads in `ms`. A boat that lies still is not carried. */
export function carryForward({ place, velocity }: Track, ms: number): LatLon {
  return squared(velocity) < STILL_MPS ** 2
    ? place
    : shifted(place, velocity, ms / 1000);
}
