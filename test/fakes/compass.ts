import { useEffect } from 'react';
import type { CompassProps } from '../../src/types/devices';
import type { CompassReading } from '../../src/types/sensors';

/** Silent until told to report, and it repeats nothing to a late listener. */
export function fakeCompass() {
  const mounted = new Set<CompassProps>();

  function Compass({ onReading }: CompassProps) {
    useEffect(() => {
      const entry = { onReading };
      mounted.add(entry);
      return () => {
        mounted.delete(entry);
      };
    }, [onReading]);
    return null;
  }

  return {
    Compass,
    emit(reading: Partial<CompassReading> & { headingDeg: number }) {
      for (const { onReading } of [...mounted]) {
        onReading({
          accuracyDeg: 10,
          pitchDeg: 0,
          rollDeg: 0,
          takenAt: performance.now(),
          ...reading,
        });
      }
    },
    running: () => mounted.size,
  };
}
