/** One signal for each of the Spotter's views, so that each renders only when its own words change. */
import { useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { BLANK_FRAME } from '../../services/placement/engine';
import {
  readAlign,
  readAnswer,
  readArrows,
  readStatus,
  readStrip,
} from '../../services/spotter/readouts';
import { createSignal } from '../../services/signal';
import type { Property } from '../../types/catalog';
import type { Frame } from '../../types/placement';
import useDevices from '../common/useDevices';

/** A sensor that is silent for less than this is starting, not missing. */
const WARM_UP_MS = 2000;

function readoutOf<T>(read: (frame: Frame<Property>, warmedUp: boolean) => T) {
  const { get, subscribe, set } = createSignal(
    read(BLANK_FRAME, false),
    shallowEqual,
  );
  const show = (frame: Frame<Property>, warmedUp: boolean) =>
    set(read(frame, warmedUp));
  return { get, subscribe, show };
}

export default function useReadouts(preview: boolean) {
  const { clock } = useDevices();
  const [readouts] = useState(() => ({
    strip: readoutOf(readStrip),
    arrows: readoutOf(readArrows),
    answer: readoutOf(readAnswer),
    align: readoutOf(readAlign),
    status: readoutOf(readStatus),
  }));

  // Leaving Preview starts the GPS afresh.
  const warmedUp = useRef(false);
  useEffect(() => {
    warmedUp.current = false;
    return clock.after(WARM_UP_MS, () => (warmedUp.current = true));
  }, [clock, preview]);

  function show(frame: Frame<Property>) {
    for (const readout of Object.values(readouts)) {
      readout.show(frame, warmedUp.current);
    }
  }
  return { ...readouts, show };
}
