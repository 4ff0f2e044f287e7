/** Where the rows of pills lie: above the horizon, and clear of the controls. */
import { MAX_MARKERS } from '../../../constants/spotter';
import type { Horizon, Stage } from '../../../types/placement';
import { clamp, RADIANS } from '../../geometry';
import type { Grid } from '../layout/stacking';
import { focalLength, PILL_GAP } from './stage';

/** Left clear above the horizon, so that the houses show. The difference takes up small waves. */
const SHORE_HEIGHT = { least: 32, most: 80 };
const LEVEL: Horizon = { drop: 0, rollDeg: 0 };

const rowSpacing = ({ pill }: Stage) => pill.height + PILL_GAP;

/** The bottom of the lowest row, `shoreHeight` above the horizon's higher end. */
function floorAbove(
  { width, height, controls }: Stage,
  { drop, rollDeg }: Horizon,
  shoreHeight: number,
) {
  const roll = rollDeg * RADIANS;
  const horizonTop =
    height / 2 + drop / Math.cos(roll) - (Math.abs(Math.tan(roll)) * width) / 2;
  return Math.min(horizonTop - shoreHeight, height - controls.bottom);
}

/** Raising the phone makes no more rows than holding it level. */
export function rowsThatFit(stage: Stage, horizon: Horizon): number {
  const floor = Math.min(
    floorAbove(stage, horizon, SHORE_HEIGHT.least),
    floorAbove(stage, LEVEL, SHORE_HEIGHT.least),
  );
  return clamp(
    Math.floor((floor - stage.controls.top) / rowSpacing(stage)),
    0,
    MAX_MARKERS,
  );
}

export function gridFor(stage: Stage, rowCount: number): Grid {
  return {
    rowCount,
    hfovDeg: stage.hfovDeg,
    spanDeg: ((stage.pill.width + PILL_GAP) / stage.width) * stage.hfovDeg,
    rowHeight: rowSpacing(stage) / focalLength(stage),
    shoreHeight: SHORE_HEIGHT.least / focalLength(stage),
  };
}

/** Finds the top edge of each row. */
export function rowScale(
  stage: Stage,
  horizon: Horizon,
  rowCount: number,
): (row: number) => number {
  const floor = Math.max(
    floorAbove(stage, horizon, SHORE_HEIGHT.most),
    stage.controls.top + rowCount * rowSpacing(stage),
  );
  return row => floor - stage.pill.height - row * rowSpacing(stage);
}
