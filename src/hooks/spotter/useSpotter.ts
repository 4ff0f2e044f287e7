/** The running Spotter: sensors in, and out come markers, a readout and taps on pills. */
import { useCallback, useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { readFrame } from '../../services/spotterReadout';
import type { Property } from '../../types/catalog';
import type { Frame, Stage } from '../../types/placement';
import type { ChoosePill } from '../../types/spotter';
import useDevices from '../common/useDevices';
import useGlidingMarkers from './useGlidingMarkers';
import useOpenRentals from '../common/useOpenRentals';
import usePlacement from './usePlacement';

/** A sensor that is silent for less than this is starting, not missing. */
const WARM_UP_MS = 1500;

export default function useSpotter(
  stage: Stage,
  preview: boolean,
  alignmentDeg: number,
) {
  const { clock } = useDevices();
  const openRentals = useOpenRentals();
  const { show, ...gliding } = useGlidingMarkers();
  const [readout, setReadout] = useState(() => readFrame(null, false));
  const newest = useRef<Frame<Property>>(null);
  const warmedUp = useRef(false);

  useEffect(
    () => clock.after(WARM_UP_MS, () => (warmedUp.current = true)),
    [clock],
  );

  const onCompassReading = usePlacement({
    stage,
    preview,
    alignmentDeg,
    onFrame(frame) {
      newest.current = frame;
      show(frame);
      const next = readFrame(frame, warmedUp.current);
      if (!shallowEqual(readout, next)) {
        setReadout(next);
      }
    },
  });

  const choosePill = useCallback<ChoosePill>(
    (property, part) => {
      const marker = newest.current?.markers.find(
        ({ house }) => house === property,
      );
      const behind = part === 'more' && marker ? marker.folded : [];
      return () =>
        openRentals([property, ...behind], { preview, hiddenIds: [] });
    },
    [openRentals, preview],
  );

  return { ...gliding, readout, choosePill, onCompassReading };
}
