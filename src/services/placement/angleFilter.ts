/** A circular low-pass filter that steps by time and makes up its own lag. */
import { clamp, signedDeg } from '../geometry';
import { ScatterGauge } from './scatterGauge';
import { SmoothnessGauge, type TurnRates } from './smoothnessGauge';

const ALPHA = 0.2;
const SHORTEST_STEP_MS = 5;
const LONGEST_STEP_MS = 1000 / 15;
const STEP_MS_PER_DEG_OF_SCATTER = 30;
/** How many steps the filter trails a steady turn by. */
const STEPS_OF_LAG = -1 / Math.log(1 - ALPHA);

/** One cycle of a hand's tremor. */
const STEADY_MS = 250;
/** Pans end, so a rate this old is not counted on in full. */
const STEADY_SHARE = 0.8;
/** A turning phone reports at least this often, so a longer silence is rest. */
const SILENCE_MS = 50;
/** A reading is half a sensor period old when it arrives. */
const SENSOR_DELAY_MS = 10;

interface Motion extends TurnRates {
  /** How far the filtered angle trails the newest reading. */
  lag: number;
}

/** Runs the filter for `ms` on an input that turns evenly by `turn` degrees. */
function advance(
  from: Motion,
  turn: number,
  ms: number,
  lagMs: number,
): Motion {
  // Equal to (1 − α) raised to the number of steps in `ms`.
  const kept = Math.exp(-ms / lagMs);
  const settledLag = (turn / ms) * lagMs;
  const lag = settledLag + (from.lag - settledLag) * kept;
  const rate = (turn + from.lag - lag) / ms;
  return {
    lag,
    quick: rate + (from.quick - rate) * kept,
    steady: rate + (from.steady - rate) * Math.exp(-ms / STEADY_MS),
  };
}

export class AngleFilter {
  readonly scatter = new ScatterGauge();
  private readonly smoothness = new SmoothnessGauge();
  private motion: Motion = { lag: 0, quick: 0, steady: 0 };

  constructor(
    private newestDeg: number,
    private newestAt: number,
  ) {}

  add(deg: number, at: number): void {
    // A busy thread can deliver several readings within one millisecond.
    const ms = Math.max(1, at - this.newestAt);
    const turn = signedDeg(deg - this.newestDeg);
    this.scatter.add(turn, ms);
    const motion = advance(this.motion, turn, ms, this.lagMs());
    this.smoothness.add(turn + this.motion.lag - motion.lag, ms, motion);
    this.motion = motion;
    this.newestDeg = deg;
    this.newestAt = at;
  }

  /** The angle expected `aheadMs` after `now`. */
  read(now: number, aheadMs: number): number {
    const lagMs = this.lagMs();
    const age = now - this.newestAt;
    const { lag, quick, steady } =
      age > SILENCE_MS
        ? advance(this.motion, 0, age - SILENCE_MS, lagMs)
        : this.motion;
    const { trust } = this.smoothness;
    const rate = quick * trust + steady * STEADY_SHARE * (1 - trust);

    // A rate that scatter alone could explain is mostly left out.
    const doubt = 2 * (this.scatter.deg / STEADY_MS) ** 2;
    const belief = rate ** 2 / (rate ** 2 + doubt + Number.MIN_VALUE);
    const leadMs =
      lagMs + clamp(age, 0, SILENCE_MS) + SENSOR_DELAY_MS + aheadMs;
    return this.newestDeg - lag + rate * belief * leadMs;
  }

  private lagMs(): number {
    const stepMs = this.scatter.deg * STEP_MS_PER_DEG_OF_SCATTER;
    return clamp(stepMs, SHORTEST_STEP_MS, LONGEST_STEP_MS) * STEPS_OF_LAG;
  }
}
