/** Runs a trip through a placement engine, on the trip's own clock. */
import { REFRESH_MS } from '../../src/constants/spotter';
import type { PlacementEngine } from '../../src/services/placement/engine';
import { buildStage, CONTROLS } from '../../src/services/placement/stage';
import type { Frame, House, Stage } from '../../src/types/placement';
import type { Trip } from './trip';

type Drawing = Pick<Frame<House>, 'markers' | 'left' | 'right' | 'glideMs'>;

export interface Placer extends Pick<
  PlacementEngine<House>,
  'setHouses' | 'addFix' | 'addCompassReading'
> {
  refresh(stage: Stage, now: number): Drawing;
}

export function* playTrip(
  { view, durationMs, houses, readings }: Trip,
  placer: Placer,
) {
  const stage = buildStage({ ...view, textScale: 1, controls: CONTROLS });
  placer.setHouses(houses);
  let next = 0;
  for (let t = 0; t < durationMs; t += REFRESH_MS) {
    for (let due = readings[next]; due && due.t <= t; due = readings[++next]) {
      if (due.kind === 'fix') {
        placer.addFix(due, due.t);
      } else {
        const { headingDeg, accuracyDeg } = due;
        placer.addCompassReading(
          { headingDeg, accuracyDeg, pitchDeg: 0, rollDeg: 0 },
          due.t,
        );
      }
    }
    yield { t, stage, frame: placer.refresh(stage, t) };
  }
}
