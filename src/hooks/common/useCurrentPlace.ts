import { useEffect, useReducer, useState } from 'react';
import type { Position } from '../../types/pose';
import useDevices from './useDevices';
import useGps from './useGps';

/** While the GPS is silent, its position's accuracy keeps worsening. */
const RECHECK_MS = 2000;

/** Where the phone is, or null while the GPS is off or has nothing recent. */
export default function useCurrentPlace(wanted: boolean): Position | null {
  const { clock } = useDevices();
  const [checks, recheck] = useReducer((count: number) => count + 1, 0);
  const { gps, running } = useGps(wanted, recheck);
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    setPosition(running ? gps.currentPosition() : null);
    return running ? clock.after(RECHECK_MS, recheck) : undefined;
  }, [running, checks, gps, clock]);

  return running ? position : null;
}
