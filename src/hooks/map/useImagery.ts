/** Says when the map's imagery fails, and tries again when that could help. */
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { toastSetOnce } from '../../store/overlaySlice';
import type { MapStyle } from '../../types/settings';
import useDevices from '../common/useDevices';
import useSignal from '../common/useSignal';

const RETRY_MS = 30_000;

export default function useImagery(imagery: MapStyle, showing: boolean) {
  const devices = useDevices();
  const dispatch = useAppDispatch();
  const online = useSignal(devices.online);
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const retry = useCallback(() => setAttempt(last => last + 1), []);

  useEffect(() => () => setFailed(false), [attempt, imagery, showing]);

  // This cleanup runs as the connection returns.
  useEffect(() => (online ? undefined : retry), [online, retry]);

  useEffect(() => {
    if (showing && (failed || !online)) {
      dispatch(toastSetOnce('Offline – map imagery unavailable'));
    }
    if (failed && online) {
      return devices.clock.after(RETRY_MS, retry);
    }
  }, [showing, failed, online, devices, dispatch, retry]);

  return {
    imagery,
    attempt,
    onImageryFailure: useCallback(() => setFailed(true), []),
  };
}
