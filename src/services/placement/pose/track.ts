/**
 * A boat's track, estimated twice. The smooth estimate believes the receiver's
 * speed and course. The quick one follows the places alone, and takes over
 * whenever it has been predicting them clearly better.
 */
import type { Fix } from '../../../types/sensors';
import { along, lengthOf, plus, toPlane, type EastNorth } from '../../geometry';
import { correct, predict, type Estimate } from './kalman';

/** A stated accuracy is about two deviations, and most of that is slow wander. */
const SMOOTH = { maneuverMps: 1, shareOfAccuracy: 1 / 2 };
const QUICK = { maneuverMps: 5, shareOfAccuracy: 1 / 5 };
/** A receiver measures velocity far better than place. */
const DOPPLER_MPS = 0.2;
/** Slower than this is a receiver's noise, and an anchored boat must not creep. */
const STILL_MPS = 0.5;
const FASTEST_MPS = 40;
/** About 1 g. */
const HARDEST_MPS2 = 10;
/** An estimate's record is mostly its last three misses. */
const RECORD_KEPT = 0.6;
/** "Clearly better", in squared meters. */
const TAKEOVER = { times: 1.5, plus: 0.3 };

const AT_REST: EastNorth = { east: 0, north: 0 };

interface Scored {
  estimate: Estimate;
  /** The running mean square of its misses. */
  record: number;
  /** The share of its speed that it kept at the last fix. */
  speedKept: number;
}

export interface Track {
  /** The newest fix in it. */
  fix: Fix;
  fixCount: number;
  smooth: Scored;
  quick: Scored;
}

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

export function startTrack(fix: Fix): Track {
  const velocity = velocityOf(fix);
  const start = (shareOfAccuracy: number, believed: boolean): Scored => ({
    record: 0,
    speedKept: 1,
    estimate: {
      place: { lat: fix.lat, lon: fix.lon },
      velocity: velocity ?? AT_REST,
      placeVariance: (fix.accuracyM * shareOfAccuracy) ** 2,
      velocityVariance: (believed ? DOPPLER_MPS : FASTEST_MPS) ** 2,
      covariance: 0,
    },
  });
  return {
    fix,
    fixCount: 1,
    smooth: start(SMOOTH.shareOfAccuracy, velocity !== null),
    quick: start(QUICK.shareOfAccuracy, false),
  };
}

/** Predicts with the fix's own velocity, if a boat could have reached it in the time. */
function predictWithVelocity(from: Estimate, fix: Fix, seconds: number) {
  const velocity = velocityOf(fix);
  const change = velocity && plus(velocity, from.velocity, -1);
  const reachMps = HARDEST_MPS2 * seconds + Math.sqrt(from.velocityVariance);
  if (!change || lengthOf(change) > reachMps) {
    return predict(from, seconds, SMOOTH.maneuverMps);
  }
  const maneuverMps = Math.max(SMOOTH.maneuverMps, lengthOf(change));
  return correct(
    predict(from, seconds, maneuverMps),
    'velocity',
    change,
    DOPPLER_MPS,
  );
}

function weighIn(
  before: Scored,
  predicted: Estimate,
  fix: Fix,
  shareOfAccuracy: number,
): Scored {
  const miss = toPlane(predicted.place, fix);
  const estimate = correct(
    predicted,
    'place',
    miss,
    fix.accuracyM * shareOfAccuracy,
  );
  // A miss made before any velocity was known says nothing of the next.
  const missM =
    before.estimate.velocityVariance < FASTEST_MPS ** 2 ? lengthOf(miss) : 0;
  const speedBefore = Math.max(STILL_MPS, lengthOf(before.estimate.velocity));
  return {
    estimate,
    record: before.record * RECORD_KEPT + missM ** 2 * (1 - RECORD_KEPT),
    speedKept: Math.min(1, lengthOf(estimate.velocity) / speedBefore),
  };
}

/** The track after a later fix, or null when no boat could have made that move. */
export function extendTrack(track: Track, fix: Fix): Track | null {
  const seconds = (fix.takenAt - track.fix.takenAt) / 1000;
  const smooth = predictWithVelocity(track.smooth.estimate, fix, seconds);
  const quick = predict(track.quick.estimate, seconds, QUICK.maneuverMps);

  const reachM =
    track.fix.accuracyM +
    fix.accuracyM +
    Math.sqrt(quick.placeVariance + track.quick.record) +
    (HARDEST_MPS2 * seconds ** 2) / 2;
  if (
    [smooth, quick].every(({ place }) => lengthOf(toPlane(place, fix)) > reachM)
  ) {
    return null;
  }

  return {
    fix,
    fixCount: track.fixCount + 1,
    smooth: weighIn(track.smooth, smooth, fix, SMOOTH.shareOfAccuracy),
    quick: weighIn(track.quick, quick, fix, QUICK.shareOfAccuracy),
  };
}

/** The boat's place when the newest fix was taken, and its velocity from then on. */
export function bestEstimate({ smooth, quick }: Track) {
  const { estimate, speedKept } =
    smooth.record > quick.record * TAKEOVER.times + TAKEOVER.plus
      ? quick
      : smooth;
  // A boat that has been slowing goes on slowing.
  const velocity = plus(AT_REST, estimate.velocity, speedKept);
  return {
    place: estimate.place,
    velocity: lengthOf(velocity) < STILL_MPS ? AT_REST : velocity,
  };
}
