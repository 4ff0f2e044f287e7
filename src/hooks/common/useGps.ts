import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import type { SharedGps } from '../../services/shareGps';
import { useAppSelector } from '../../store/hooks';
import useDevices from './useDevices';
import useSignal from './useSignal';

export const GpsContext = createContext<SharedGps | null>(null);

/** Runs the GPS while it is wanted, permitted and in the foreground. */
export default function useGps(wanted: boolean, onFix?: () => void) {
  const gps = useContext(GpsContext);
  if (!gps) {
    throw new Error('useGps() works only inside <App>.');
  }
  const permitted = useAppSelector(
    state => state.launch.permissions.location === 'granted',
  );
  const running = useSignal(useDevices().foreground) && permitted && wanted;
  const report = useEffectEvent(() => onFix?.());
  useEffect(
    () => (running ? gps.watch(() => report()) : undefined),
    [running, gps],
  );
  return { gps, running };
}
