/** How likely each house in sight is to be the one aimed at, given how far off the compass and the GPS may be. */
import { RANGE_M } from '../../../constants/spotter';
import type { Candidate } from '../../../types/placement';
import type { Pose } from '../../../types/pose';
import { RADIANS } from '../../geometry';
import type { Sighting } from '../layout/sighting';
import type { Site } from '../layout/sites';
import { cull } from './culling';
import type { Viewpoint } from './viewpoint';

const HALF_HOUSE_M = 9;
/** An unlisted neighbor stands about this far to either side of a rental. */
const LOT_M = 40;
/** A house that the aim misses by more deviations than this is not the one. */
const DEVIATIONS = 1.8;
/** The house that is named keeps this much wider a doubt, so that a rocking boat does not drop it. */
const STANDING_ALLOWANCE = 1.1;
/** How much of a house shows past a nearer one that is in line with it. */
const BEHIND_SHARE = 0.1;
const WIDEST_DOUBT_DEG = 80;

export interface Weighed<P> extends Candidate<P> {
  site: Site<P>;
  weight: number;
}

/** How far aside the aim may be at a distance, as a deviation in meters. */
const deviationM = ({ position, attitude }: Pose, distanceM: number) =>
  Math.sqrt(
    (distanceM * attitude.deviationDeg * RADIANS) ** 2 +
      (position.accuracyM / 2) ** 2,
  );

/** How far from the center line a house can be marked, and yet be the one aimed at. */
export const doubtDegAt = (pose: Pose, distanceM: number) =>
  Math.min(
    WIDEST_DOUBT_DEG,
    (HALF_HOUSE_M + DEVIATIONS * deviationM(pose, distanceM)) /
      distanceM /
      RADIANS,
  );

/** Within 1% of the normal distribution. */
const chanceBelow = (deviations: number) =>
  1 / (1 + Math.exp(-1.7 * deviations));

/**
 * For a house that stands `shiftM` to the right of a candidate. A far house is
 * seldom hit by chance, but people aim at one on purpose, which half makes up for it.
 */
function weightOf(
  pose: Pose,
  distanceM: number,
  offDeg: number,
  shiftM: number,
): number {
  const asideM = distanceM * offDeg * RADIANS + shiftM;
  const deviation = deviationM(pose, distanceM);
  const chanceOfHit =
    chanceBelow((asideM + HALF_HOUSE_M) / deviation) -
    chanceBelow((asideM - HALF_HOUSE_M) / deviation);
  return chanceOfHit * distanceM ** 0.5;
}

/** For the houses next door. Seen along the shore, neighbors crowd together until they overlap. */
export function weightOfNeighbors(
  pose: Pose,
  { site, distanceM, offDeg }: Weighed<unknown>,
): number {
  const bearingDeg = pose.attitude.headingDeg + offDeg;
  const slantDeg = (site.frontage?.facingDeg ?? bearingDeg) - bearingDeg;
  const apartM = Math.max(
    2 * HALF_HOUSE_M,
    LOT_M * Math.abs(Math.cos(slantDeg * RADIANS)),
  );
  return (
    weightOf(pose, distanceM, offDeg, -apartM) +
    weightOf(pose, distanceM, offDeg, apartM)
  );
}

/** The houses within the doubt. They come nearest first. */
export function weighCandidates<P>(
  inSight: readonly Sighting<P>[],
  viewpoint: Viewpoint,
  pose: Pose,
  standingId: string | undefined,
): Weighed<P>[] {
  const { kept } = cull(
    inSight,
    viewpoint,
    STANDING_ALLOWANCE * doubtDegAt(pose, RANGE_M),
    2 * (HALF_HOUSE_M + pose.position.accuracyM),
  );
  const weighed: Weighed<P>[] = [];
  for (const { site, distanceM, offDeg } of kept) {
    const { id, matches } = site;
    if (
      Math.abs(offDeg) <=
      doubtDegAt(pose, distanceM) * (id === standingId ? STANDING_ALLOWANCE : 1)
    ) {
      const isBehind = weighed.some(
        nearer =>
          nearer.distanceM * Math.abs(nearer.offDeg - offDeg) * RADIANS <
          HALF_HOUSE_M,
      );
      const weight =
        weightOf(pose, distanceM, offDeg, 0) * (isBehind ? BEHIND_SHARE : 1);
      weighed.push({ id, matches, distanceM, offDeg, site, weight });
    }
  }
  return weighed;
}
