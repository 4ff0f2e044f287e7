import { useEffect, useEffectEvent } from 'react';
import { REFRESH_MS } from '../../constants/spotter';
import { clamp } from '../../services/geometry';
import useDevices from '../common/useDevices';

/** Timers fire on display frames. This much lateness is made up on the next refresh. */
const DISPLAY_FRAME_MS = 17;

/** Calls `onRefresh` every `REFRESH_MS`, for as long as it is mounted. */
export default function useRefresh(onRefresh: (now: number) => void): void {
  const { clock } = useDevices();
  const refresh = useEffectEvent(onRefresh);

  useEffect(() => {
    let dueAt = clock.now() + REFRESH_MS;
    let cancel = clock.after(REFRESH_MS, function tick() {
      const now = clock.now();
      const waitMs = REFRESH_MS - clamp(now - dueAt, 0, DISPLAY_FRAME_MS);
      dueAt = now + waitMs;
      cancel = clock.after(waitMs, tick);
      refresh(now);
    });
    return () => cancel();
  }, [clock]);
}
