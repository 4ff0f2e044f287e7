/** Drops the map's imagery when it fails, and tries again when that could help. */
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { toastSetOnce } from '../../store/overlaySlice';
import type { MapStyle } from '../../types/settings';
import useDevices from '../common/useDevices';
import useSignal from '../common/useSignal';

const RETRY_MS = 30_000;

export default function useImagery(style: MapStyle, showing: boolean) {
  const devices = useDevices();
  const dispatch = useAppDispatch();
  const online = useSignal(devices.online);
  const [failed, setFailed] = useState(false);

  // Even offline the imagery is tried once, since its tiles may be cached.
  useEffect(() => () => setFailed(false), [online, style, showing]);

  useEffect(() => {
    if (showing && (failed || !online)) {
      dispatch(toastSetOnce('Offline – map imagery unavailable'));
    }
    if (failed && online) {
      return devices.clock.after(RETRY_MS, () => setFailed(false));
    }
  }, [showing, failed, online, devices, dispatch]);

  return {
    imagery: failed ? null : style,
    onImageryFailure: useCallback(() => setFailed(true), []),
  };
}
