/** How the shore sits in the view: the horizon, the phone's posture, and the rows that there is room for. */
import type { Horizon, Posture, Stage } from '../../../types/placement';
import type { Attitude } from '../../../types/pose';
import { signedDeg } from '../../geometry';
import { rowsThatFit } from './rows';
import { findHorizon } from './stage';

/** How far a level phone's horizon may stray, as a share of the view, and how far it may roll. */
const TO_STAY_LEVEL = { drop: 0.35, rollDeg: 45 };
const TO_BECOME_LEVEL = { drop: 0.28, rollDeg: 35 };
/**
 * Rows come back once their spare room, squared and summed over refreshes, reaches
 * this. One more row takes 8 s, which outlasts a wave. Three take under a second.
 */
const SPARE_TO_GROW = { first: 60, more: 120 };

export interface Framing {
  stage: Stage;
  horizon: Horizon;
  posture: Posture;
  rowCount: number;
  spare: number;
}

function postureOf(
  { drop, rollDeg }: Horizon,
  { height }: Stage,
  before: Posture,
): Posture {
  const limit = before === 'level' ? TO_STAY_LEVEL : TO_BECOME_LEVEL;
  if (Math.abs(drop) > height * limit.drop) {
    return drop > 0 ? 'raised' : 'lowered';
  }
  return Math.abs(signedDeg(rollDeg)) > limit.rollDeg ? 'sideways' : 'level';
}

export function findFraming(
  stage: Stage,
  attitude: Attitude | null,
  before: Framing | null,
): Framing {
  const horizon = findHorizon(
    stage,
    attitude?.pitchDeg ?? 0,
    attitude?.rollDeg ?? 0,
  );
  const fit = rowsThatFit(stage, horizon);
  const kept = before?.stage === stage ? Math.min(fit, before.rowCount) : fit;
  const spare = kept < fit ? (before?.spare ?? 0) + (fit - kept) ** 2 : 0;
  return {
    stage,
    horizon,
    posture: postureOf(horizon, stage, before?.posture ?? 'level'),
    rowCount: spare < SPARE_TO_GROW[kept > 0 ? 'more' : 'first'] ? kept : fit,
    spare,
  };
}
