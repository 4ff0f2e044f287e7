/**
 * Learns whether a change in turn rate tends to last. In a smooth pan it does.
 * In a trembling hand it reverses at once, and to predict from it adds shake.
 */
import { clamp } from '../geometry';

/** About two refreshes: the stretch over which a slip is seen. */
const TRIAL_MS = 150;
const MEMORY_MS = 5000;

export interface TurnRates {
  /** Degrees a millisecond, over the last few steps. */
  quick: number;
  /** The same, over long enough for a tremor to cancel itself. */
  steady: number;
}

export class SmoothnessGauge {
  /** From 0, trust the steady rate, to 1, trust the quick one. */
  trust = 0;
  private trial = { quick: 0, steady: 0, turn: 0, ms: 0 };
  private promised = 0;
  private delivered = 0;

  add(turn: number, ms: number, { quick, steady }: TurnRates): void {
    const { trial } = this;
    trial.turn += turn;
    trial.ms += ms;
    if (trial.ms < TRIAL_MS) {
      return;
    }
    // A running least-squares fit of what followed against what was foretold.
    const foretold = trial.quick - trial.steady;
    const followed = trial.turn / trial.ms - trial.steady;
    const kept = Math.exp(-trial.ms / MEMORY_MS);
    this.promised = this.promised * kept + foretold * foretold;
    this.delivered = this.delivered * kept + foretold * followed;
    // Squared, because an overshoot is seen twice: going out and coming back.
    this.trust =
      this.promised && clamp(this.delivered / this.promised, 0, 1) ** 2;
    this.trial = { quick, steady, turn: 0, ms: 0 };
  }
}
