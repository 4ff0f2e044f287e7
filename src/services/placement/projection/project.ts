/** The third stage: a layout, seen from a pose, on a screen. */
import type { Answer, Scene } from '../../../types/placement';
import type { Pose } from '../../../types/pose';
import type { Layout } from '../layout/layOut';
import { findAnswer, UNKNOWN } from './answer';
import { cull } from './culling';
import type { Framing } from './framing';
import { placeMarkers } from './markers';
import { horizonScale } from './stage';
import { measureFrom, shortestTurn, viewpointOf } from './viewpoint';

export const EMPTY_SCENE: Scene<never> = {
  markers: [],
  counts: { left: 0, inView: 0, right: 0 },
  answer: UNKNOWN,
  ring: null,
  landmarks: { feet: [], turnDeg: null },
};

/** The answer `before` stands until another is clearly better. */
export function project<P>(
  layout: Layout<P>,
  pose: Pose,
  framing: Framing,
  before: Answer<P>,
): Scene<P> {
  const { sightings, landmarks } = layout;
  const { stage } = framing;
  const viewpoint = viewpointOf(pose, layout.origin);
  const footAt = horizonScale(stage, framing.horizon);
  const { kept, counts } = cull(sightings, viewpoint, stage.hfovDeg / 2);
  const answer = findAnswer(layout.inSight, viewpoint, pose, before);
  const [named] = answer.candidates;
  return {
    markers: placeMarkers(kept, layout.rows, framing),
    counts,
    answer,
    ring: named ? { id: named.id, ...footAt(named.offDeg) } : null,
    landmarks: {
      feet: landmarks.flatMap(landmark => {
        const { offDeg } = measureFrom(viewpoint, landmark);
        return Math.abs(offDeg) <= stage.hfovDeg / 2
          ? { id: landmark.id, ...footAt(offDeg) }
          : [];
      }),
      turnDeg: shortestTurn(viewpoint, landmarks),
    },
  };
}
