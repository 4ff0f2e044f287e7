import type { Clock } from '../../types/devices';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 60_000;

/** Retries one task at a time, and waits twice as long after each failure. */
export function createRetry(clock: Clock) {
  let delayMs = FIRST_DELAY_MS;
  let endWait = () => {};

  const backOff = () =>
    new Promise<void>(resolve => {
      const cancel = clock.after(delayMs, resolve);
      delayMs = Math.min(2 * delayMs, LONGEST_DELAY_MS);
      endWait = () => {
        cancel();
        resolve();
      };
    });

  async function untilSuccess<T>(task: () => Promise<T>): Promise<T> {
    for (;;) {
      try {
        return await task();
      } catch {
        await backOff();
      }
    }
  }

  /** Also starts the waits from the shortest again. */
  function retryNow() {
    delayMs = FIRST_DELAY_MS;
    endWait();
  }

  return { untilSuccess, retryNow };
}
