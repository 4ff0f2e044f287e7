/** Draws its children centered on each of some points that glide along the horizon. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useSignal from '../../hooks/common/useSignal';
import type { Signal } from '../../types/devices';
import type { ShownMark } from '../../types/spotter';

/** Room for the largest mark. */
const SIZE = 160;

function Mark({
  foot,
  children,
}: Pick<ShownMark, 'foot'> & { children: ReactNode }) {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: foot.get().x }, { translateY: foot.get().y }],
  }));
  return (
    <Animated.View style={[styles.mark, position]}>{children}</Animated.View>
  );
}

export default function Marks({
  at,
  children,
}: {
  at: Signal<ShownMark[]>;
  children: ReactNode;
}) {
  return useSignal(at).map(({ id, foot }) => (
    <Mark key={id} foot={foot}>
      {children}
    </Mark>
  ));
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: -SIZE / 2,
    left: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
