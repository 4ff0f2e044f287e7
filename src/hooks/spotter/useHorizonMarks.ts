/** The horizon and what glides along it: the brackets, the answer's ring and Align's marks. */
import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { createSignal } from '../../services/signal';
import type { Frame, Mark } from '../../types/placement';
import type { ShownMark } from '../../types/spotter';
import { glide } from './glide';

/** The doubt changes by steps, which would twitch at the pace of a refresh. */
const BRACKETS_GLIDE_MS = 250;

function useMarks() {
  const [shown] = useState(() => createSignal<ShownMark[]>([], shallowEqual));
  function show(marks: readonly Mark[], glideMs: number) {
    shown.set(
      marks.map(({ id, x, y }) => {
        const old = shown.get().find(mark => mark.id === id);
        const foot = glide(old?.foot, { x, y }, glideMs);
        return old ?? { id, foot };
      }),
    );
  }
  return [shown, show] as const;
}

export default function useHorizonMarks() {
  const horizon = useSharedValue({ drop: 0, rollDeg: 0 });
  const doubt = useSharedValue({ deg: 0 });
  const [rings, showRings] = useMarks();
  const [landmarks, showLandmarks] = useMarks();

  function show(frame: Frame<unknown>) {
    glide(horizon, { ...frame.horizon }, frame.glideMs);
    glide(
      doubt,
      { deg: frame.answer.doubtDeg },
      frame.answer.doubtDeg && BRACKETS_GLIDE_MS,
    );
    showRings(frame.ring ? [frame.ring] : [], frame.glideMs);
    showLandmarks(frame.landmarks.feet, frame.glideMs);
  }

  return { horizon, doubt, rings, landmarks, show };
}
