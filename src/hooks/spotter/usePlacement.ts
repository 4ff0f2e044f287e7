/** Feeds the sensors to a placement engine, and refreshes it for as long as it is mounted. */
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { PREVIEW_POINT } from '../../constants/lake';
import { REFRESH_MS } from '../../constants/spotter';
import { clamp } from '../../services/geometry';
import { PlacementEngine } from '../../services/placement/engine';
import { useAppSelector } from '../../store/hooks';
import { selectMatches } from '../../store/selectors';
import type { Property } from '../../types/catalog';
import type { Frame, Stage } from '../../types/placement';
import type { CompassReading, Fix } from '../../types/sensors';
import useDevices from '../common/useDevices';
import useFixes from '../common/useFixes';

/** Timers fire on display frames. This much lateness is made up on the next refresh. */
const DISPLAY_FRAME_MS = 17;

interface PlacementOptions {
  stage: Stage;
  preview: boolean;
  alignmentDeg: number;
  onFrame: (frame: Frame<Property>) => void;
}

/** Returns the listener to give the compass. */
export default function usePlacement({
  stage,
  preview,
  alignmentDeg,
  onFrame,
}: PlacementOptions) {
  const { clock } = useDevices();
  const houses = useAppSelector(selectMatches);
  const [engine] = useState(() => new PlacementEngine<Property>());

  useEffect(() => engine.setHouses(houses), [engine, houses]);
  useEffect(
    () => engine.setFixedPosition(preview ? PREVIEW_POINT : null),
    [engine, preview],
  );
  useFixes(
    !preview,
    useCallback((fix: Fix) => engine.addFix(fix, clock.now()), [engine, clock]),
  );

  const refresh = useEffectEvent((now: number) => {
    engine.alignmentDeg = alignmentDeg;
    onFrame(engine.refresh(stage, now));
  });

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

  return useCallback(
    (reading: CompassReading) => engine.addCompassReading(reading, clock.now()),
    [engine, clock],
  );
}
