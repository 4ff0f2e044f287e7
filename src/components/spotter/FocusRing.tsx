/** Circles the spot of the rental on the center card, which may have no pill. */
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { corner, lifted, palette } from '../../theme';
import type { Point } from '../../types/placement';

const SIZE = 18;

function FocusRing({ spot }: { spot: Pick<SharedValue<Point>, 'get'> }) {
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: spot.get().x - SIZE / 2 },
      { translateY: spot.get().y - SIZE / 2 },
    ],
  }));
  return <Animated.View style={[styles.ring, position]} />;
}

export default memo(FocusRing);

const styles = StyleSheet.create({
  ring: {
    ...lifted,
    position: 'absolute',
    top: 0,
    left: 0,
    width: SIZE,
    height: SIZE,
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: palette.action,
    pointerEvents: 'none',
  },
});
