/** A frame's words and counts, split by the view that shows them. They change far less often than its positions. */
import type { Property } from '../../types/catalog';
import type { Frame } from '../../types/placement';
import { isAtLake } from '../isAtLake';
import { isDoubtful, isVague } from '../placement/pose/doubt';
import {
  accuracyText,
  distanceText,
  headingText,
  offsetText,
} from '../wording';
import type { SensorStatus } from './notice';

type SpotterFrame = Frame<Property>;

const sideOf = (turnDeg: number | null) =>
  turnDeg === null
    ? null
    : turnDeg < 0
      ? ('left' as const)
      : ('right' as const);

export const readStrip = ({ attitude, position }: SpotterFrame) => ({
  heading: attitude && headingText(attitude.headingDeg),
  poorCompass: attitude?.poor ?? false,
  accuracy: position && accuracyText(position.accuracyM),
  vague: position !== null && isVague(position),
  weak: position?.weak ?? false,
});

export const readArrows = ({ counts: { left, right } }: SpotterFrame) => ({
  left,
  right,
});

function whyUnknown({ posture, attitude }: SpotterFrame) {
  if (posture !== 'level') {
    return 'posture';
  }
  return attitude && !attitude.poor ? 'gps' : 'compass';
}

export function readAnswer(frame: SpotterFrame) {
  const { kind, candidates, turnDeg } = frame.answer;
  const [named, ...others] = candidates;
  if (kind === 'unknown') {
    return { kind, reason: whyUnknown(frame) } as const;
  }
  if (kind === 'none' || !named) {
    return { kind: 'none', turn: sideOf(turnDeg) } as const;
  }
  return {
    kind,
    /** Empty when the filters hide the rental. */
    units: named.matches,
    distance: distanceText(named.distanceM, frame.position?.accuracyM),
    otherCount: others.reduce((sum, { matches }) => sum + matches.length, 0),
  };
}

export const readAlign = ({ attitude, landmarks }: SpotterFrame) => ({
  /** Null while there is none. */
  correction: attitude?.correctionDeg
    ? offsetText(attitude.correctionDeg)
    : null,
  anyLandmark: landmarks.turnDeg !== null,
  /** Toward the nearest landmark, while none is in view. */
  turn: landmarks.feet.length > 0 ? null : sideOf(landmarks.turnDeg),
});

export function readStatus(
  frame: SpotterFrame,
  warmedUp: boolean,
): SensorStatus {
  const { position, attitude, posture, counts } = frame;
  const known = position && (isAtLake(position) ? 'atLake' : 'farAway');
  return {
    warmedUp,
    hasHeading: attitude !== null && !attitude.stale,
    poorCompass: attitude?.poor ?? true,
    doubtful: isDoubtful(frame),
    posture,
    whereabouts: known ?? 'unknown',
    anyInRange: counts.left + counts.inView + counts.right > 0,
  };
}

export type StripReadout = ReturnType<typeof readStrip>;
export type ArrowsReadout = ReturnType<typeof readArrows>;
export type AnswerReadout = ReturnType<typeof readAnswer>;
export type AlignReadout = ReturnType<typeof readAlign>;
