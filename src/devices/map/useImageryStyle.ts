/**
 * Mapbox draws no pin until a style has loaded. So the map starts on a local
 * grey style, and a hidden scout map loads the real one into the cache first.
 */
import { useEffect, useState } from 'react';
import type { MapViewProps } from '../../types/map';
import { MAPBOX_TOKEN } from './token';

const STYLE_URLS = {
  standard: 'mapbox://styles/mapbox/standard',
  satellite: 'mapbox://styles/mapbox/standard-satellite',
};

/** An error can come with a load that still succeeds, so it counts only if none follows. */
const ERROR_GRACE_MS = 2000;

export default function useImageryStyle({
  imagery,
  onImageryFailure,
}: Pick<MapViewProps, 'imagery' | 'onImageryFailure'>) {
  const wanted = imagery && MAPBOX_TOKEN ? STYLE_URLS[imagery] : undefined;
  const [cached, setCached] = useState<string>();
  const [troubled, setTroubled] = useState(false);
  const failing = troubled || (imagery !== null && !MAPBOX_TOKEN);

  useEffect(
    () => () => {
      setCached(undefined);
      setTroubled(false);
    },
    [wanted],
  );

  useEffect(() => {
    if (failing) {
      const timer = setTimeout(onImageryFailure, ERROR_GRACE_MS);
      return () => clearTimeout(timer);
    }
  }, [failing, onImageryFailure]);

  return {
    shownUrl: cached === wanted ? wanted : undefined,
    scoutUrl: cached === wanted ? undefined : wanted,
    onScouted() {
      setCached(wanted);
      setTroubled(false);
    },
    onLoaded: () => cached && setTroubled(false),
    onError: () => setTroubled(true),
  };
}
