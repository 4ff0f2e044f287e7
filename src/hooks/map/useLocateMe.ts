/** Takes the map to the user, once a position is known. */
import { useEffect, useState } from 'react';
import { closeAround } from '../../services/map/viewpoints';
import { useAppDispatch } from '../../store/hooks';
import { toastSet } from '../../store/overlaySlice';
import type { LatLon } from '../../types/geo';
import type { MapHandle } from '../../types/map';
import useDevices from '../common/useDevices';

const FIX_TIMEOUT_MS = 10_000;

export default function useLocateMe(
  { goTo }: MapHandle,
  userPlace: LatLon | null,
  showing: boolean,
) {
  const { clock } = useDevices();
  const dispatch = useAppDispatch();
  const [locating, setLocating] = useState(false);

  useEffect(() => () => setLocating(false), [showing]);

  useEffect(() => {
    if (locating && userPlace) {
      goTo(closeAround(userPlace));
      setLocating(false);
    } else if (locating) {
      return clock.after(FIX_TIMEOUT_MS, () => {
        dispatch(toastSet('No GPS position yet'));
        setLocating(false);
      });
    }
  }, [locating, userPlace, goTo, clock, dispatch]);

  return [locating, setLocating] as const;
}
