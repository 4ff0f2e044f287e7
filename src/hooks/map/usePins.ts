import { useCallback, useMemo } from 'react';
import { isSameCoordinate } from '../../services/groupByCoordinate';
import { findTapped } from '../../services/map/findTapped';
import { onlyPin } from '../../services/map/pins';
import { insideCluster } from '../../services/map/viewpoints';
import { useAppSelector } from '../../store/hooks';
import {
  selectDetailId,
  selectListedIds,
  selectMatches,
  selectPins,
  selectPropertyFinder,
} from '../../store/selectors';
import type { MapTap } from '../../types/map';
import useOpenRentals from '../common/useOpenRentals';
import type { MapCamera } from './useMapCamera';

/** The filtered rentals as pins. A tap opens every rental on a pin's coordinate, or zooms into a cluster. */
export default function usePins({ viewpoint, goTo }: MapCamera) {
  const openRentals = useOpenRentals();
  const matches = useAppSelector(selectMatches);
  const findProperty = useAppSelector(selectPropertyFinder);
  const pins = useAppSelector(selectPins);
  const openId = useAppSelector(
    state => selectDetailId(state) ?? selectListedIds(state)?.[0],
  );

  const onTap = useCallback(
    (tap: MapTap) => {
      const tapped =
        viewpoint.current && findTapped(tap, viewpoint.current.zoom);
      if (tapped?.pinId) {
        const pin = findProperty(tapped.pinId);
        openRentals(matches.filter(unit => isSameCoordinate(unit, pin)));
      } else if (tapped) {
        goTo(insideCluster(tapped));
      }
    },
    [viewpoint, findProperty, matches, openRentals, goTo],
  );

  const selection = useMemo(() => onlyPin(pins, openId), [pins, openId]);
  return { pins, selection, onTap };
}
