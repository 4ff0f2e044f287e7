/** The placement engine, with its catalog, filters and position. */
import { useEffect, useState } from 'react';
import { PREVIEW_POINT } from '../../constants/lake';
import { PlacementEngine } from '../../services/placement/engine';
import { PoseTracker } from '../../services/placement/pose/poseTracker';
import { useAppSelector } from '../../store/hooks';
import {
  selectCatalog,
  selectMatches,
  selectPrefs,
} from '../../store/selectors';
import useGps from '../common/useGps';

export default function useEngine(showing: boolean) {
  const catalog = useAppSelector(selectCatalog);
  const matches = useAppSelector(selectMatches);
  const { previewEnabled } = useAppSelector(selectPrefs);
  const { gps } = useGps(showing && !previewEnabled);
  const [engine] = useState(
    () => new PlacementEngine(catalog, new PoseTracker(gps.tracker)),
  );

  useEffect(() => engine.setMatches(matches), [engine, matches]);
  useEffect(
    () => engine.pose.setFixedPosition(previewEnabled ? PREVIEW_POINT : null),
    [engine, previewEnabled],
  );
  return engine;
}

export type Engine = ReturnType<typeof useEngine>;
