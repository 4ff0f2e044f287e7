/** How likely each house in sight is to be the one aimed at, given how far off the compass and the GPS may be. */
import { RANGE_M } from '../../../constants/spotter';
import type { Candidate } from '../../../types/placement';
import type { Pose } from '../../../types/pose';
import { RADIANS } from '../../geometry';
import type { Sighting } from '../layout/sighting';
import { cull, type Ahead } from './culling';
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
/** No part of a house further round than this is in the picture. */
const WIDEST_DOUBT_DEG = 45;
/** Houses are weighed this far outside the compass's doubt, for the GPS's and their own. */
const SEARCH_MARGIN_M = 120;

export interface Weighed<P> extends Candidate<P> {
  house: Ahead<P>;
  weight: number;
  doubtDeg: number;
}

/** The angle between the line of sight and the way that a house faces the water. */
function slantOf({ attitude }: Pose, { site, offDeg }: Ahead<unknown>): number {
  const bearingDeg = attitude.headingDeg + offDeg;
  return ((site.frontage?.facingDeg ?? bearingDeg) - bearingDeg) * RADIANS;
}

/** Seen at a slant, a coordinate that lies well back may be this far aside from its house. */
const misplacedM = (pose: Pose, house: Ahead<unknown>) =>
  (house.site.frontage?.depthM ?? 0) * Math.abs(Math.sin(slantOf(pose, house)));

/** How far aside the aim may be at a distance, as a deviation in meters. */
const deviationM = (
  { position, attitude }: Pose,
  distanceM: number,
  misplaced: number,
) =>
  Math.sqrt(
    (distanceM * attitude.deviationDeg * RADIANS) ** 2 +
      (position.accuracyM / 2) ** 2 +
      misplaced ** 2,
  );

/** How far from the center line a house can be marked, and yet be the one aimed at. */
export const doubtDegAt = (pose: Pose, distanceM: number, misplaced = 0) =>
  Math.min(
    WIDEST_DOUBT_DEG,
    (HALF_HOUSE_M + DEVIATIONS * deviationM(pose, distanceM, misplaced)) /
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
function weightOf(pose: Pose, house: Ahead<unknown>, shiftM: number): number {
  const { distanceM, offDeg } = house;
  const asideM = distanceM * offDeg * RADIANS + shiftM;
  const deviation = deviationM(pose, distanceM, misplacedM(pose, house));
  const chanceOfHit =
    chanceBelow((asideM + HALF_HOUSE_M) / deviation) -
    chanceBelow((asideM - HALF_HOUSE_M) / deviation);
  return chanceOfHit * Math.sqrt(distanceM);
}

/** For the houses next door. Seen along the shore, neighbors crowd together until they overlap. */
export function weightOfNeighbors(pose: Pose, house: Ahead<unknown>): number {
  const apartM = Math.max(
    2 * HALF_HOUSE_M,
    LOT_M * Math.abs(Math.cos(slantOf(pose, house))),
  );
  return weightOf(pose, house, -apartM) + weightOf(pose, house, apartM);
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
    SEARCH_MARGIN_M,
  );
  const weighed: Weighed<P>[] = [];
  for (const house of kept) {
    const { site, distanceM, offDeg } = house;
    const doubtDeg = doubtDegAt(pose, distanceM, misplacedM(pose, house));
    if (
      Math.abs(offDeg) <=
      doubtDeg * (site.id === standingId ? STANDING_ALLOWANCE : 1)
    ) {
      const isBehind = weighed.some(
        nearer =>
          nearer.distanceM * Math.abs(nearer.offDeg - offDeg) * RADIANS <
          HALF_HOUSE_M,
      );
      const weight = weightOf(pose, house, 0) * (isBehind ? BEHIND_SHARE : 1);
      weighed.push({
        id: site.id,
        matches: site.matches,
        distanceM,
        offDeg,
        house,
        weight,
        doubtDeg,
      });
    }
  }
  return weighed;
}
