/** Measures how noisy a stream of angles is, whatever the phone's real motion. */

const MEMORY_MS = 1000;

export class ScatterGauge {
  /** The readings' standard deviation around a smooth path. */
  deg = 0;
  private previousTurn = 0;
  private previousMs = 0;
  private heardMs = 0;

  /** Counts how far the last reading lay from the line between its neighbors. */
  add(turn: number, ms: number): void {
    if (this.previousMs > 0) {
      const share = this.previousMs / (this.previousMs + ms);
      const miss = this.previousTurn - (this.previousTurn + turn) * share;
      const variance = miss ** 2 / (1 + share ** 2 + (1 - share) ** 2);
      this.heardMs = Math.min(this.heardMs, MEMORY_MS) + ms;
      const weight = ms / this.heardMs;
      this.deg = Math.sqrt(this.deg ** 2 * (1 - weight) + variance * weight);
    }
    this.previousTurn = turn;
    this.previousMs = ms;
  }
}
