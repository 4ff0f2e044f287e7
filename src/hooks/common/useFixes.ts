import { useEffect } from 'react';
import { useAppSelector } from '../../store/hooks';
import type { Fix } from '../../types/sensors';
import useDevices from './useDevices';
import useSignal from './useSignal';

/** Runs the GPS while it is wanted, permitted and in the foreground, and says whether it is running. */
export default function useFixes(
  wanted: boolean,
  onFix: (fix: Fix) => void,
): boolean {
  const { location, foreground } = useDevices();
  const permitted = useAppSelector(
    state => state.launch.permissions.location === 'granted',
  );
  const running = useSignal(foreground) && permitted && wanted;
  useEffect(
    () => (running ? location.watch(onFix) : undefined),
    [running, location, onFix],
  );
  return running;
}
