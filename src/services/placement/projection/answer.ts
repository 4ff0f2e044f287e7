/** Whether the house aimed at is a rental. It is slow to change its mind. */
import type { Answer } from '../../../types/placement';
import type { Pose } from '../../../types/pose';
import type { Sighting } from '../layout/sighting';
import { isDoubtful } from '../pose/doubt';
import {
  weightOfNeighbors,
  doubtDegAt,
  weighCandidates,
  type Weighed,
} from './likelihood';
import { shortestTurn, type Viewpoint } from './viewpoint';

/** A sure answer is this many times likelier than all the other houses together. */
const SURE_ODDS = { toBecome: 4, toStay: 3 };
/** Another house must be this many times likelier, so that a rocking boat does not flip the answer. */
const LEAD_TO_REPLACE = 1.25;
/** An answer outlasts a disagreement this short, so that a pan does not flash each house passed. */
const HOLD_MS = 250;
/** With no rental to name, the doubt is shown as for a house this far off. */
const USUAL_DISTANCE_M = 500;

export const UNKNOWN: Answer<never> = {
  kind: 'unknown',
  candidates: [],
  turnDeg: null,
  doubtDeg: 0,
  confirmedAt: -Infinity,
};

function judge<P>(
  weighed: readonly Weighed<P>[],
  pose: Pose,
  standing: Weighed<P> | undefined,
  wasSure: boolean,
) {
  let best = standing;
  let toBeat = standing ? standing.weight * LEAD_TO_REPLACE : -1;
  let total = 0;
  for (const each of weighed) {
    total += each.weight;
    if (each.weight > toBeat) {
      best = each;
      toBeat = each.weight;
    }
  }
  if (!best) {
    return { kind: 'none', best } as const;
  }
  const odds =
    best.weight / (total - best.weight + weightOfNeighbors(pose, best.house));
  const enough =
    SURE_ODDS[wasSure && best === standing ? 'toStay' : 'toBecome'];
  return { kind: odds >= enough ? 'sure' : 'maybe', best } as const;
}

/** `inSight` comes nearest first. */
export function findAnswer<P>(
  inSight: readonly Sighting<P>[],
  viewpoint: Viewpoint,
  pose: Pose,
  before: Answer<P>,
): Answer<P> {
  if (isDoubtful(pose)) {
    return UNKNOWN;
  }
  const standingId = before.candidates[0]?.id;
  const weighed = weighCandidates(inSight, viewpoint, pose, standingId);
  const standing = weighed.find(({ id }) => id === standingId);
  const { kind, best } = judge(weighed, pose, standing, before.kind === 'sure');

  const holds =
    (kind !== before.kind || best !== standing) &&
    (standing || before.kind === 'none') &&
    pose.at - before.confirmedAt < HOLD_MS;
  const named = holds ? standing : best;
  return {
    kind: holds ? before.kind : kind,
    candidates: named
      ? [named].concat(weighed.filter(each => each !== named))
      : [],
    turnDeg: named
      ? null
      : shortestTurn(
          viewpoint,
          inSight.filter(({ matchCount }) => matchCount > 0),
        ),
    doubtDeg: named?.doubtDeg ?? doubtDegAt(pose, USUAL_DISTANCE_M),
    confirmedAt: holds ? before.confirmedAt : pose.at,
  };
}
