import type { Devices, Unsubscribe } from '../types/devices';
import { PositionTracker } from './placement/pose/positionTracker';

/** One watch and one position for every screen. */
export function shareGps({ location, clock, foreground }: Devices) {
  const tracker = new PositionTracker();
  const listeners = new Set<() => void>();
  let stop: Unsubscribe | null = null;
  let heard = false;

  // The clock stops while the phone sleeps, so an old fix would wake up looking new.
  foreground.subscribe(() => foreground.get() || tracker.forget());

  return {
    tracker,
    /** Null unless the GPS has spoken since it was last started, and lately. */
    currentPosition() {
      const position = heard ? tracker.read(clock.now()) : null;
      return position?.stale ? null : position;
    },
    /** The GPS runs while anyone is watching. */
    watch(onFix: () => void): Unsubscribe {
      listeners.add(onFix);
      stop ??= location.watch(fix => {
        const now = clock.now();
        const ageMs = clock.wallTime() - fix.takenAt;
        tracker.add({ ...fix, takenAt: now - ageMs }, now);
        heard = true;
        listeners.forEach(listener => listener());
      });
      return () => {
        listeners.delete(onFix);
        if (listeners.size === 0) {
          stop?.();
          stop = null;
          heard = false;
        }
      };
    },
  };
}

export type SharedGps = ReturnType<typeof shareGps>;
