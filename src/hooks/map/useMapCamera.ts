/** Where the map looks. It outlives the map itself, in memory only. */
import { useCallback, useEffect, useRef } from 'react';
import { bringIntoView, wholeLake } from '../../services/map/viewpoints';
import { useAppSelector } from '../../store/hooks';
import { selectIsSheetOpen, selectMatches } from '../../store/selectors';
import type { MapHandle, Viewpoint } from '../../types/map';
import type { Size } from '../../types/placement';

export type MapCamera = ReturnType<typeof useMapCamera>;

export default function useMapCamera(size: Size | null) {
  const matches = useAppSelector(selectMatches);
  const sheetOpen = useAppSelector(selectIsSheetOpen);
  const map = useRef<MapHandle>(null);
  const shownMatches = useRef(matches);
  const viewpoint = useRef<Viewpoint>(null);
  viewpoint.current ??= size && bringIntoView(matches, wholeLake(size), size);

  const onMove = useCallback((next: Viewpoint) => {
    viewpoint.current = next;
  }, []);

  const goTo = useCallback(
    (next: Viewpoint) => (map.current ? map.current.goTo(next) : onMove(next)),
    [onMove],
  );

  // Waiting for the sheet to close keeps the map still while filters are tried.
  useEffect(() => {
    if (!sheetOpen && matches !== shownMatches.current) {
      shownMatches.current = matches;
      const now = viewpoint.current;
      const next = now && size && bringIntoView(matches, now, size);
      if (next && next !== now) {
        goTo(next);
      }
    }
  }, [matches, sheetOpen, size, goTo]);

  return { map, viewpoint, onMove, goTo };
}
