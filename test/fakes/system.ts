/** The fakes that need only a few lines each. */
import type { Clock } from '../../src/types/devices';

export function fakeLinks() {
  const fake = {
    opened: [] as string[],
    broken: false,
    async open(url: string) {
      if (fake.broken) {
        throw new Error(`Unable to open URL: ${url}`);
      }
      fake.opened.push(url);
    },
  };
  return fake;
}

export function fakeFiles(bundle: Record<string, string>) {
  return {
    bundle,
    async readBundled(name: string) {
      const text = bundle[name];
      if (text === undefined) {
        throw new Error(`ENOENT: no such file, open '${name}'`);
      }
      return text;
    },
  };
}

/** Follows the test runner's timers, and its date can be set wrong like a phone's. */
export function fakeClock(): Clock & { offsetMs: number } {
  const fake = {
    offsetMs: 0,
    now: () => performance.now(),
    wallTime: () => Date.now() + fake.offsetMs,
    after(delayMs: number, run: () => void) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  };
  return fake;
}

export function fakeScreen() {
  let holds = 0;
  return {
    keepAwake() {
      holds++;
      return () => {
        holds--;
      };
    },
    isAwake: () => holds > 0,
  };
}

export function fakeBackButton() {
  const listeners = new Set<() => void>();
  return {
    intercept(onPress: () => void) {
      listeners.add(onPress);
      return () => {
        listeners.delete(onPress);
      };
    },
    press: () => [...listeners].pop()?.(),
    isIntercepted: () => listeners.size > 0,
  };
}
