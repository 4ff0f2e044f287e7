/** A placement engine on its own clock, in a view 390 points and 38° wide. */
import { REFRESH_MS } from '../../src/constants/spotter';
import { PlacementEngine } from '../../src/services/placement/engine';
import { buildStage } from '../../src/services/placement/projection/stage';
import { BOAT, fixAt } from './fixtures';

export function rig(properties, { shoreline, ...view } = {}) {
  const engine = new PlacementEngine({ properties, shoreline });
  const stage = buildStage({
    width: 390,
    height: 700,
    hfovDeg: 38,
    ...view,
  });

  const self = {
    engine,
    stage,
    now: 0,
    face(headingDeg, facts = {}) {
      engine.pose.addCompassReading(
        {
          headingDeg,
          accuracyDeg: 10,
          pitchDeg: 0,
          rollDeg: 0,
          takenAt: self.now,
          ...facts,
        },
        self.now,
      );
      return self;
    },
    fix(place = BOAT, facts = {}) {
      engine.pose.gps.add(fixAt(place, self.now, facts), self.now);
      return self;
    },
    /** Returns the frames of the next `ms`. `each` is called every millisecond, to send readings. */
    run(ms, each = () => {}) {
      const frames = [];
      for (let t = 0; t < ms; t++) {
        each(t);
        if (++self.now % REFRESH_MS === 0) {
          frames.push(engine.refresh(stage, self.now));
        }
      }
      return frames;
    },
    after: ms => self.run(ms).at(-1),
    next: () => self.after(REFRESH_MS),
  };
  return self;
}

export const xs = frames => frames.map(frame => frame.markers[0].foot.x);
export const mean = values => values.reduce((a, b) => a + b) / values.length;
export const changes = values =>
  values.filter((value, i) => i > 0 && value !== values[i - 1]).length;
export const spread = values => Math.max(...values) - Math.min(...values);
export const largestStep = values =>
  Math.max(...values.slice(1).map((value, i) => Math.abs(value - values[i])));
export const counted = ({ markers }) =>
  markers.length + markers.flatMap(({ folded }) => folded).length;

export function expectWithin(value, wanted, tolerance) {
  expect(value).toBeGreaterThanOrEqual(wanted - tolerance);
  expect(value).toBeLessThanOrEqual(wanted + tolerance);
}
