/** The running Spotter: the compass in, and out come markers, readouts and ways to open a rental. */
import { useCallback, useEffect, useRef } from 'react';
import type { Property } from '../../types/catalog';
import type { Candidate, Stage } from '../../types/placement';
import type { CompassReading } from '../../types/sensors';
import useDevices from '../common/useDevices';
import useOpenRentals from '../common/useOpenRentals';
import type { Engine } from './useEngine';
import useHorizonMarks from './useHorizonMarks';
import useMarkers from './useMarkers';
import useReadouts from './useReadouts';
import useRefresh from './useRefresh';

export default function useSpotter(
  engine: Engine,
  stage: Stage,
  preview: boolean,
) {
  const { clock } = useDevices();
  const openRentals = useOpenRentals();
  const open = useCallback(
    (rentals: readonly Property[]) => {
      const hidden = rentals.filter(rental => !engine.isInSight(rental));
      openRentals(rentals, { preview, hiddenIds: hidden.map(({ id }) => id) });
    },
    [engine, openRentals, preview],
  );

  const markers = useMarkers(open);
  const marks = useHorizonMarks();
  const readouts = useReadouts(preview);
  const candidates = useRef<Candidate<Property>[]>([]);
  useRefresh(now => {
    const frame = engine.refresh(stage, now);
    candidates.current = frame.answer.candidates;
    [markers, marks, readouts].forEach(({ show }) => show(frame));
  });

  useEffect(() => () => engine.pose.interruptCompass(), [engine]);
  const onCompassReading = useCallback(
    (reading: CompassReading) =>
      engine.pose.addCompassReading(reading, clock.now()),
    [engine, clock],
  );

  return {
    markers,
    marks,
    readouts,
    open,
    getCandidates: () => candidates.current.flatMap(({ matches }) => matches),
    onCompassReading,
  };
}
