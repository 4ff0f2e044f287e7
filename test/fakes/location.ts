import type { Fix } from '../../src/types/sensors';

/** As on Android, a watch started without permission stays dead. */
export function fakeLocation(isPermitted: () => boolean) {
  const watches = new Set<{ onFix: (fix: Fix) => void; alive: boolean }>();
  return {
    watch(onFix: (fix: Fix) => void) {
      const watch = { onFix, alive: isPermitted() };
      watches.add(watch);
      return () => {
        watches.delete(watch);
      };
    },
    emit(fix: Fix) {
      for (const watch of [...watches]) {
        if (watch.alive && isPermitted()) {
          watch.onFix(fix);
        }
      }
    },
    running: () => watches.size,
  };
}
