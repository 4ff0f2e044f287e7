import { useEffect, useState } from 'react';
import type { Position } from '../../types/pose';
import useDevices from './useDevices';
import useGps from './useGps';

/** While the GPS is silent, its position's accuracy keeps worsening. */
const RECHECK_MS = 2000;

/** Where the phone is, or null while the GPS is off or has nothing recent. */
export default function useCurrentPlace(wanted: boolean): Position | null {
  const { clock } = useDevices();
  const [position, setPosition] = useState<Position | null>(null);
  const { gps, running } = useGps(wanted, (): void =>
    setPosition(gps.currentPosition()),
  );

  useEffect(
    () => setPosition(running ? gps.currentPosition() : null),
    [running, gps],
  );
  useEffect(() => {
    if (position) {
      return clock.after(RECHECK_MS, () => setPosition(gps.currentPosition()));
    }
  }, [position, gps, clock]);

  return running ? position : null;
}
