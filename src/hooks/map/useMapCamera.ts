/** Where the map looks. It outlives the map itself, in memory only. */
import { useCallback, useEffect, useRef, useState } from 'react';
import { closeAround, wholeLake } from '../../services/map/viewpoints';
import { useAppDispatch } from '../../store/hooks';
import { toastSet } from '../../store/overlaySlice';
import type { LatLon } from '../../types/geo';
import type { MapHandle, Viewpoint } from '../../types/map';
import type { Size } from '../../types/placement';
import useDevices from '../common/useDevices';

const FIX_PATIENCE_MS = 10_000;

export default function useMapCamera(
  size: Size | null,
  userPlace: LatLon | null,
  showing: boolean,
) {
  const { clock } = useDevices();
  const dispatch = useAppDispatch();
  const map = useRef<MapHandle>(null);
  const lastSeen = useRef<Viewpoint>(null);
  const [locating, setLocating] = useState(false);

  useEffect(() => () => setLocating(false), [showing]);

  useEffect(() => {
    if (locating && userPlace) {
      map.current?.goTo(closeAround(userPlace));
      setLocating(false);
    } else if (locating) {
      return clock.after(FIX_PATIENCE_MS, () => {
        dispatch(toastSet('No GPS position yet'));
        setLocating(false);
      });
    }
  }, [locating, userPlace, clock, dispatch]);

  return {
    map,
    start: lastSeen.current ?? (size && wholeLake(size)),
    onMove: useCallback((viewpoint: Viewpoint) => {
      lastSeen.current = viewpoint;
    }, []),
    locating,
    locate: () => setLocating(true),
    showLake() {
      setLocating(false);
      if (size) {
        map.current?.goTo(wholeLake(size));
      }
    },
  };
}
