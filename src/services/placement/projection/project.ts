/** The third stage: a layout, seen from a pose, on a screen. */
import type { Scene } from '../../../types/placement';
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
  squeezedOut: [],
  counts: { left: 0, inView: 0, right: 0 },
  answer: UNKNOWN,
  ring: null,
  landmarks: { feet: [], turnDeg: null },
};

/** Close calls go the way that they went in the scene `before`. */
export function project<P>(
  layout: Layout<P>,
  pose: Pose,
  framing: Framing,
  before: Scene<P>,
): Scene<P> {
  const { sightings, landmarks } = layout;
  const { stage } = framing;
  const viewpoint = viewpointOf(pose, layout.origin);
  const footAt = horizonScale(stage, framing.horizon);
  const { kept, counts } = cull(sightings, viewpoint, stage.hfovDeg / 2);
  const { markers, squeezedOut } = placeMarkers(
    kept,
    layout.rows,
    framing,
    before,
  );
  const answer = findAnswer(layout.inSight, viewpoint, pose, before.answer);
  const [named] = answer.candidates;
  return {
    markers,
    squeezedOut,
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
