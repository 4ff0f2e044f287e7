import { useCallback, useEffect, useState } from 'react';
import { PositionTracker } from '../../services/placement/positionTracker';
import type { Fix } from '../../types/sensors';
import useDevices from './useDevices';
import useFixes from './useFixes';

/** The newest believable fix, or null while the GPS is off or has nothing yet. */
export default function useCurrentPlace(wanted: boolean): Fix | null {
  const { clock } = useDevices();
  const [tracker] = useState(() => new PositionTracker());
  const [latest, setLatest] = useState<Fix | null>(null);
  const onFix = useCallback(
    (fix: Fix) => {
      tracker.add(fix, clock.now());
      setLatest(tracker.latest);
    },
    [tracker, clock],
  );
  const running = useFixes(wanted, onFix);
  useEffect(() => () => setLatest(null), [running]);
  return running ? latest : null;
}
