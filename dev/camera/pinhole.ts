/** The stand-in camera's own projection, which shares no code with the app's placement. */
import { LAKE_CENTER } from '../../src/constants/lake';
import { RADIANS, toPlane } from '../../src/services/geometry';
import type { Size } from '../../src/types/placement';
import { FAKE_OPTICS } from '../../test/fakes/camera';
import type { TruePose } from '../sim/boat';
import type { Prop } from './scenery';

const EYE_HEIGHT_M = 2;
/** Owners keep their view: no tree this close in front of a house hides it. */
const SIGHT_LINE_M = 55;
const SEEN_FROM_M = 12;
const SEEN_TO_M = 3200;

/** Positions are for a level phone, from the middle of the view. `tilt` takes them to the screen. */
export function project(
  props: readonly Prop[],
  pose: TruePose,
  { width, height }: Size,
) {
  const longSide = Math.max(height, width / FAKE_OPTICS.streamRatio);
  const focal =
    longSide / 2 / Math.tan((FAKE_OPTICS.lensAngleDeg / 2) * RADIANS);
  const eye = toPlane(LAKE_CENTER, pose);
  const [sin, cos] = [
    Math.sin(pose.headingDeg * RADIANS),
    Math.cos(pose.headingDeg * RADIANS),
  ];

  const seen = [];
  for (const prop of props) {
    const east = prop.east - eye.east;
    const north = prop.north - eye.north;
    const depthM = east * sin + north * cos;
    const scale = focal / depthM;
    const x = (east * cos - north * sin) * scale;
    if (
      depthM > SEEN_FROM_M &&
      depthM < SEEN_TO_M &&
      Math.abs(x) < width * 0.55 + prop.widthM * scale
    ) {
      const order =
        depthM -
        (prop.kind === 'house' || prop.kind === 'dock' ? SIGHT_LINE_M : 0);
      seen.push({
        prop,
        depthM,
        order,
        scale,
        x,
        waterY: EYE_HEIGHT_M * scale,
      });
    }
  }
  const tilt = new DOMMatrix()
    .translate(width / 2, height / 2)
    .rotate(-pose.rollDeg)
    .translate(0, focal * Math.tan(pose.pitchDeg * RADIANS))
    .scale(1 / Math.cos(pose.pitchDeg * RADIANS));
  return {
    focal,
    tilt,
    width,
    headingDeg: pose.headingDeg,
    seen: seen.sort((a, b) => b.order - a.order),
  };
}

export type Projection = ReturnType<typeof project>;
