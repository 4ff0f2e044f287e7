import {
  Easing,
  makeMutable,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Moves a value at a steady speed on the UI thread. With none yet, it makes one that is already there. */
export function glide<T extends Record<string, number>>(
  value: SharedValue<T> | undefined,
  to: T,
  duration: number,
): SharedValue<T> {
  // This motion tracks the world, so stilling it would make it jerk.
  const timing = {
    duration,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  };
  value?.set(duration > 0 ? withTiming(to, timing) : to);
  return value ?? makeMutable(to);
}
