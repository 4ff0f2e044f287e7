/** The Spotter's measurements: how large pills are, and where an angle falls. */
import type { Horizon, Point, Size, Stage } from '../../../types/placement';
import { clamp, RADIANS } from '../../geometry';

/** A pill at the default text size. With the gap, its target is 44 points high. */
export const PILL: Size = { width: 126, height: 40 };
export const PILL_GAP = 4;

/** What the controls take at the default text size, with no banner or notch. */
export const CONTROLS = { top: 52, bottom: 200 } as const;

const STEEPEST_PITCH_DEG = 60;

export function buildStage({
  textScale = 1,
  controls = CONTROLS,
  ...view
}: Size &
  Pick<Stage, 'hfovDeg'> & {
    textScale?: number;
    controls?: Stage['controls'];
  }): Stage {
  const pill = {
    width: PILL.width * textScale,
    height: PILL.height * textScale,
  };
  return { ...view, pill, controls };
}

export function focalLength({ width, hfovDeg }: Stage): number {
  return width / 2 / Math.tan((hfovDeg / 2) * RADIANS);
}

export function findHorizon(
  stage: Stage,
  pitchDeg: number,
  rollDeg: number,
): Horizon {
  const pitch = clamp(pitchDeg, -STEEPEST_PITCH_DEG, STEEPEST_PITCH_DEG);
  return { drop: focalLength(stage) * Math.tan(pitch * RADIANS), rollDeg };
}

/** Finds where each angle to the right of the center line falls on the horizon. */
export function horizonScale(
  stage: Stage,
  { drop, rollDeg }: Horizon,
): (offDeg: number) => Point {
  // Away from the middle of the picture, a lens spreads directions apart.
  const spread = Math.sqrt(1 + (drop / focalLength(stage)) ** 2);
  const pointsPerDeg = (spread * stage.width) / stage.hfovDeg;
  const sin = Math.sin(rollDeg * RADIANS);
  const cos = Math.cos(rollDeg * RADIANS);
  return offDeg => ({
    x: stage.width / 2 + offDeg * pointsPerDeg * cos + drop * sin,
    y: stage.height / 2 - offDeg * pointsPerDeg * sin + drop * cos,
  });
}
