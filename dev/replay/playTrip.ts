/** Runs a trip through a placement engine, on the trip's own clock. */
import { REFRESH_MS } from '../../src/constants/spotter';
import { PlacementEngine } from '../../src/services/placement/engine';
import { buildStage } from '../../src/services/placement/projection/stage';
import type { Frame, Placeable, Stage } from '../../src/types/placement';
import type { Reading, Trip } from './trip';

export type Drawing = Pick<
  Frame<Placeable>,
  'markers' | 'counts' | 'answer' | 'glideMs'
>;

/** The engine, or something to compare it with. */
export interface Placer {
  add(reading: Reading): void;
  refresh(stage: Stage, now: number): Drawing;
}

export function enginePlacer({
  houses,
  shoreline,
}: Trip): Placer & { engine: PlacementEngine<Placeable> } {
  const engine = new PlacementEngine({ properties: houses, shoreline });
  return {
    engine,
    add(reading) {
      if (reading.kind === 'fix') {
        engine.pose.gps.add(reading, reading.t);
      } else if (reading.kind === 'heading') {
        engine.pose.addCompassReading(reading, reading.t);
      } else {
        engine.pose.alignTo(reading.headingDeg, reading.t);
      }
    },
    refresh: (stage, now) => engine.refresh(stage, now),
  };
}

export function* playTrip(
  { view, durationMs, readings }: Trip,
  placer: Placer,
) {
  const stage = buildStage(view);
  let next = 0;
  for (let t = 0; t < durationMs; t += REFRESH_MS) {
    for (let due = readings[next]; due && due.t <= t; due = readings[++next]) {
      placer.add(due);
    }
    yield { t, frame: placer.refresh(stage, t) };
  }
}
