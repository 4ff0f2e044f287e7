/** The Spotter's measurements: how large pills are, where rows lie, where an angle falls. */
import { MAX_MARKERS } from '../../constants/spotter';
import type { Horizon, Point, Size, Stage } from '../../types/placement';
import { clamp, RADIANS } from '../geometry';

/** A pill at the default text size. With the gap, its target is 44 points high. */
export const PILL: Size = { width: 120, height: 40 };
export const PILL_GAP = 4;

/** What the controls take at the default text size, with no banner or notch. */
export const CONTROLS = { top: 52, bottom: 150 } as const;

/** Left clear above a level horizon, so that the houses show. */
const SHORE_HEIGHT = { least: 32, most: 80 };
/** Room beyond this many rows goes to the shore first. */
const AMPLE_ROWS = 6;
const ARROWS_HEIGHT = 40;
/** When fewer rows than this fit above the shore, they move down over it. */
const FEWEST_ROWS = 3;
const STEEPEST_PITCH_DEG = 60;

export interface StageOptions extends Size {
  hfovDeg: number;
  textScale: number;
  /** The heights that the controls and any banner take. */
  controls: { top: number; bottom: number };
}

export function buildStage({
  width,
  height,
  hfovDeg,
  textScale,
  controls,
}: StageOptions): Stage {
  const pill = {
    width: PILL.width * textScale,
    height: PILL.height * textScale,
  };
  const pitch = pill.height + PILL_GAP;
  const arrowsHeight = ARROWS_HEIGHT * textScale;
  const aboveShore = clamp(
    controls.top + AMPLE_ROWS * pitch,
    height / 2 - SHORE_HEIGHT.most,
    height / 2 - SHORE_HEIGHT.least,
  );
  const floor = Math.min(
    Math.max(aboveShore, controls.top + FEWEST_ROWS * pitch),
    height - controls.bottom - arrowsHeight,
  );
  // Half a point of slack keeps rounding from costing a row.
  const length = clamp(
    Math.floor((floor - controls.top + 0.5) / pitch),
    0,
    MAX_MARKERS,
  );
  const rowTops = Array.from(
    { length },
    (_, row) => floor - pill.height - row * pitch,
  );
  const arrowsTop = clamp(
    height / 2 + SHORE_HEIGHT.least,
    floor,
    height - controls.bottom - arrowsHeight,
  );
  return { width, height, hfovDeg, pill, rowTops, arrowsTop };
}

/** The angle that a pill and its gap cover. */
export function pillSpanDeg({ pill, width, hfovDeg }: Stage): number {
  return ((pill.width + PILL_GAP) / width) * hfovDeg;
}

export function screenX({ width, hfovDeg }: Stage, offDeg: number): number {
  return width / 2 + (offDeg / hfovDeg) * width;
}

function focalLength({ width, hfovDeg }: Stage): number {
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

/** Where a level phone's `x` falls on the horizon, which tilts against the phone's roll. */
export function spotOnHorizon(
  stage: Stage,
  { drop, rollDeg }: Horizon,
  x: number,
): Point {
  // Away from the middle of the picture, a lens spreads directions apart.
  const spread = Math.sqrt(1 + (drop / focalLength(stage)) ** 2);
  const across = (x - stage.width / 2) * spread;
  const sin = Math.sin(rollDeg * RADIANS);
  const cos = Math.cos(rollDeg * RADIANS);
  return {
    x: stage.width / 2 + across * cos + drop * sin,
    y: stage.height / 2 - across * sin + drop * cos,
  };
}
