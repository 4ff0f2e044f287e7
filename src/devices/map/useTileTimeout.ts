import { useCallback, useEffect, useRef } from 'react';
import { IMAGERY_TIMEOUT_MS } from '../../constants/map';

/** Tiles that hang raise no error: the map just never becomes idle. */
export default function useTileTimeout(onTimeout: () => void) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const tilesArrived = useCallback(() => clearTimeout(timer.current), []);
  const expectTiles = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(onTimeout, IMAGERY_TIMEOUT_MS);
  }, [onTimeout]);

  useEffect(() => tilesArrived, [tilesArrived]);
  return { expectTiles, tilesArrived };
}
