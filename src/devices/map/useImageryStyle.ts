/**
 * Mapbox draws no pin until a style has loaded. So the map starts on a local
 * grey style, while a hidden map preloads the real one into the cache.
 *
 * An error does not say whether the style will still load. Each one is
 * reported, but only a style that does not arrive leaves the map grey.
 */
import { useCallback, useEffect, useState } from 'react';
import { IMAGERY_TIMEOUT_MS } from '../../constants/map';
import type { MapViewProps } from '../../types/map';
import { MAPBOX_TOKEN } from './token';

type Stage = 'preloading' | 'switching' | 'shown' | 'failed';

const STYLE_URLS = {
  standard: 'mapbox://styles/mapbox/standard',
  satellite: 'mapbox://styles/mapbox/standard-satellite',
};

/** The pins are gone while the map switches to the cached style, so this wait is short. */
const SWITCH_TIMEOUT_MS = 5000;

const advance = (from: Stage, to: Stage) => (stage: Stage) =>
  stage === from ? to : stage;

export default function useImageryStyle({
  imagery,
  attempt,
  onImageryFailure,
}: Pick<MapViewProps, 'imagery' | 'attempt' | 'onImageryFailure'>) {
  const [stage, setStage] = useState<Stage>('preloading');
  const [url, setUrl] = useState(STYLE_URLS[imagery]);
  if (url !== STYLE_URLS[imagery]) {
    setUrl(STYLE_URLS[imagery]);
    setStage('preloading');
  }

  useEffect(() => setStage(advance('failed', 'preloading')), [attempt]);

  useEffect(() => {
    if (!MAPBOX_TOKEN) {
      onImageryFailure();
    } else if (stage === 'preloading' || stage === 'switching') {
      const timer = setTimeout(
        () => {
          onImageryFailure();
          setStage(advance('switching', 'failed'));
        },
        stage === 'switching' ? SWITCH_TIMEOUT_MS : IMAGERY_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [stage, url, attempt, onImageryFailure]);

  return {
    preloadUrl: MAPBOX_TOKEN && stage === 'preloading' ? url : undefined,
    shownUrl: stage === 'switching' || stage === 'shown' ? url : undefined,
    onPreloaded: useCallback(
      () => setStage(advance('preloading', 'switching')),
      [],
    ),
    onShown: useCallback(() => setStage(advance('switching', 'shown')), []),
  };
}
