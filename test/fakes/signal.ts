import type { Signal } from '../../src/types/devices';

export function fakeSignal<T>(
  initial: T,
): Signal<T> & { set: (next: T) => void } {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    set(next) {
      value = next;
      [...listeners].forEach(listener => listener());
    },
  };
}
