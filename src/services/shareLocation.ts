import type { LocationDevice, Unsubscribe } from '../types/devices';
import type { Fix } from '../types/sensors';

/** Serves every listener from one watch. A late one gets the newest fix at once. */
export function shareLocation(device: LocationDevice): LocationDevice {
  const listeners = new Set<(fix: Fix) => void>();
  let stop: Unsubscribe | null = null;
  let newest: Fix | null = null;

  return {
    watch(onFix) {
      listeners.add(onFix);
      if (newest) {
        onFix(newest);
      }
      stop ??= device.watch(fix => {
        newest = fix;
        listeners.forEach(listener => listener(fix));
      });
      return () => {
        listeners.delete(onFix);
        if (listeners.size === 0) {
          stop?.();
          stop = null;
          newest = null;
        }
      };
    },
  };
}
