/**
 * Measures how noisy a stream of angles is, whatever the phone's real motion.
 * Each reading misses the line between its neighbors. Motion bends that miss
 * the same way twice running, while noise makes it alternate.
 */

/** Tens of readings, yet quick to notice a disturbance. */
const MEMORY_MS = 1000;

export class NoiseEstimate {
  /** The readings' standard deviation around a smooth path. */
  deg = 0;
  private variance = 0;
  private previousTurn = 0;
  private previousMs = 0;
  private previousMiss = 0;
  private heardMs = 0;

  add(turn: number, ms: number): void {
    const share = this.previousMs / (this.previousMs + ms);
    const miss = this.previousTurn - (this.previousTurn + turn) * share;
    this.heardMs = Math.min(this.heardMs, MEMORY_MS) + ms;
    this.variance +=
      ((Math.max(0, -miss * this.previousMiss) - this.variance) * ms) /
      this.heardMs;
    this.deg = Math.sqrt(this.variance);
    this.previousTurn = turn;
    this.previousMs = ms;
    this.previousMiss = miss;
  }
}
