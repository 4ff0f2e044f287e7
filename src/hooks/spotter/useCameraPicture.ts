import { useCallback, useState } from 'react';
import type { CameraOptics } from '../../types/sensors';

/** Follows whether the camera is showing a picture. A new `attempt` should remount it. */
export default function useCameraPicture(permitted: boolean) {
  const [state, setState] = useState<CameraOptics | 'starting' | 'failed'>(
    'starting',
  );
  const [attempt, setAttempt] = useState(0);

  return {
    optics: permitted && typeof state === 'object' ? state : null,
    failed: permitted && state === 'failed',
    attempt,
    onPicture: setState,
    onFailure: useCallback(() => setState('failed'), []),
    retry() {
      setState('starting');
      setAttempt(attempt + 1);
    },
  };
}
