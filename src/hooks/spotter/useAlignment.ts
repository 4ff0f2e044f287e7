/** The user's correction to the compass. It is never saved, because the error changes. */
import { useCallback, useState } from 'react';
import { clamp } from '../../services/geometry';

const LARGEST_DEG = 45;

export default function useAlignment() {
  const [deg, setDeg] = useState(0);
  const [editing, setEditing] = useState(false);

  return {
    deg,
    editing,
    begin: useCallback(() => setEditing(true), []),
    finish: () => setEditing(false),
    reset: () => setDeg(0),
    /** Markers move right when the heading moves left. */
    shiftMarkers: useCallback(
      (rightDeg: number) =>
        setDeg(old => clamp(old - rightDeg, -LARGEST_DEG, LARGEST_DEG)),
      [],
    ),
  };
}

export type Alignment = ReturnType<typeof useAlignment>;
