/** A circular low-pass filter that steps by time and makes up its own lag. docs/placement.md has its equations. */
import { clamp, signedDeg } from '../../geometry';
import { NoiseEstimate } from './noiseEstimate';

const ALPHA = 0.2;
/** How many steps the filter trails a steady turn by. */
const STEPS_OF_LAG = -1 / Math.log(1 - ALPHA);
/** A gyro needs almost no smoothing, and a bare magnetometer all there is. */
const STEP_MS = { shortest: 5, perDegOfNoise: 30, longest: 1000 / 15 };
/** Pans end and hands tremble, so a turn rate is not counted on in full. */
const RATE_SHARE = 0.85;
/** A rate that turns by only the noise in this time is half believed. */
const CREDIBLE_TURN_MS = 160;
/** A turning phone keeps its cadence to within this, so a longer silence is rest. */
const LATE = { share: 1.3, ms: 20 };
/** A change that comes later than this is a new movement, with no rate yet. */
const SLOWEST_CADENCE_MS = 600;
/** A hand can stop at any moment, so no label runs further past the readings than this, or than one step of them. */
const OVERSHOOT_DEG = 2.5;
/** A repeated reading can hide a turn of this much. */
const ROUNDING_DEG = 1.25;
const SAME_DEG = 1e-9;

interface Motion {
  /** How far the filtered angle trails the newest reading. */
  lag: number;
  /** Degrees a millisecond. */
  rate: number;
}

const AT_REST: Motion = { lag: 0, rate: 0 };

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
  return { lag, rate: rate + (from.rate - rate) * kept };
}

export class AngleFilter {
  readonly noise = new NoiseEstimate();
  private motion = AT_REST;
  private cadenceMs = 0;
  private repeatedMs = 0;

  constructor(
    private newestDeg: number,
    private newestAt: number,
  ) {}

  add(deg: number, at: number): void {
    const turn = signedDeg(deg - this.newestDeg);
    const ms = Math.max(1, at - this.newestAt);
    const isRounded =
      Math.abs(turn) < SAME_DEG &&
      Math.abs(this.motion.rate * ms) < ROUNDING_DEG;
    // Leaving such repeats out turns a rounding compass's steps back into a slope.
    if (isRounded && ms <= SLOWEST_CADENCE_MS) {
      this.repeatedMs = ms;
      return;
    }
    if (ms > SLOWEST_CADENCE_MS) {
      this.motion = AT_REST;
    } else {
      this.noise.add(turn, ms);
      this.motion = advance(this.motion, turn, ms, this.lagMs());
      this.cadenceMs = (this.cadenceMs + ms) / 2;
    }
    this.newestDeg += turn;
    this.newestAt = at;
    this.repeatedMs = 0;
  }

  /** The angle expected `aheadMs` after `now`, counting whole turns. */
  read(now: number, aheadMs: number): number {
    const lagMs = this.lagMs();
    const age = now - this.newestAt;
    const dueMs = this.repeatedMs + this.cadenceMs * LATE.share + LATE.ms;
    const { lag, rate } =
      age > dueMs ? advance(this.motion, 0, age - dueMs, lagMs) : this.motion;

    const doubt = (this.noise.deg / CREDIBLE_TURN_MS) ** 2;
    const belief = rate ** 2 / (rate ** 2 + doubt + Number.MIN_VALUE);
    const leadMs = lagMs + clamp(age, 0, dueMs) + aheadMs;
    const mostDeg =
      Math.abs(lag) +
      Math.max(OVERSHOOT_DEG, Math.abs(rate) * this.cadenceMs * LATE.share);
    return (
      this.newestDeg -
      lag +
      clamp(RATE_SHARE * belief * rate * leadMs, -mostDeg, mostDeg)
    );
  }

  private lagMs(): number {
    const { shortest, perDegOfNoise, longest } = STEP_MS;
    const stepMs = this.noise.deg * Math.max(perDegOfNoise, this.cadenceMs);
    return clamp(stepMs, shortest, longest) * STEPS_OF_LAG;
  }
}
