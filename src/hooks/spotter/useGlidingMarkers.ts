/**
 * Splits each frame in two: positions go to shared values, which glide on the
 * UI thread, and only a change of words reaches React.
 */
import { useRef, useState } from 'react';
import {
  Easing,
  makeMutable,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';
import { distanceText } from '../../services/wording';
import type { Property } from '../../types/catalog';
import type { Frame } from '../../types/placement';
import type { ShownMarker } from '../../types/spotter';

function glide<T extends Record<string, number>>(
  value: SharedValue<T>,
  to: T,
  duration: number,
) {
  // This motion tracks the world, so stilling it would make it jerk.
  const timing = {
    duration,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  };
  value.set(duration > 0 ? withTiming(to, timing) : to);
}

export default function useGlidingMarkers() {
  const [markers, setMarkers] = useState<ShownMarker[]>([]);
  const shown = useRef(markers);
  const horizon = useSharedValue({ drop: 0, rollDeg: 0 });
  const focusSpot = useSharedValue({ x: 0, y: 0 });
  const focused = useRef<Property>(null);

  function show(frame: Frame<Property>) {
    glide(horizon, { ...frame.horizon }, frame.glideMs);
    const { focus } = frame;
    if (focus) {
      glide(
        focusSpot,
        { ...focus.spot },
        focus.house === focused.current ? frame.glideMs : 0,
      );
    }
    focused.current = focus && focus.house;

    const next = frame.markers.map(
      ({ house, distanceM, folded, x, left, top, spot }) => {
        const old = shown.current.find(marker => marker.property === house);
        const target = { x, left, top, spotX: spot.x, spotY: spot.y };
        if (old) {
          glide(old.place, target, frame.glideMs);
        }
        const marker: ShownMarker = {
          property: house,
          distance: distanceText(distanceM),
          more: folded.length,
          focused: house === focus?.house,
          place: old?.place ?? makeMutable(target),
        };
        return old && shallowEqual(old, marker) ? old : marker;
      },
    );
    if (!shallowEqual(shown.current, next)) {
      shown.current = next;
      setMarkers(next);
    }
  }

  return { markers, horizon, focusSpot, show };
}
