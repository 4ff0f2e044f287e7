import type { Signal } from '../types/devices';

/** A value that tells its listeners when it changes. */
export function createSignal<T>(
  initial: T,
  isSame: (a: T, b: T) => boolean = Object.is,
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
      if (!isSame(value, next)) {
        value = next;
        [...listeners].forEach(listener => listener());
      }
    },
  };
}
