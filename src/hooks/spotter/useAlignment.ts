/** Align's controls. The correction itself is the pose's, and is never saved, because the error changes. */
import { useCallback, useEffect, useState } from 'react';
import useDevices from '../common/useDevices';
import type { Engine } from './useEngine';

export default function useAlignment(engine: Engine) {
  const { clock } = useDevices();
  const [editing, setEditing] = useState(false);
  useEffect(() => engine.showLandmarks(editing), [engine, editing]);

  return {
    editing,
    begin: () => setEditing(true),
    finish: () => setEditing(false),
    reset: () => engine.pose.resetAlignment(),
    /** Markers move right when the heading moves left. */
    shiftMarkers: useCallback(
      (rightDeg: number) => {
        const now = clock.now();
        const { attitude } = engine.pose.read(now);
        if (attitude) {
          engine.pose.alignTo(attitude.headingDeg - rightDeg, now);
        }
      },
      [engine, clock],
    ),
  };
}

export type AlignControls = ReturnType<typeof useAlignment>;
